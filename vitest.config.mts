import { defineConfig } from 'vitest/config';

// Vitest runs *.test.ts. Jest runs *.test.tsx, because React Native's presets exist for Jest only.
export default defineConfig({
  test: {
    include: ['{src,tools,test,modules}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 300_000,
  },
});
