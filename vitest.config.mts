import { defineConfig } from 'vitest/config';

// Vitest runs *.test.ts. Jest runs *.test.tsx, because React Native's presets exist for Jest only.
export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{src,tools,test}/**/*.test.ts'],
          exclude: ['test/browser/**'],
          testTimeout: 60_000,
          hookTimeout: 300_000,
        },
      },
      'test/browser/*.config.mts',
    ],
  },
});
