import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'browser',
    globalSetup: './global-setup.ts',
    // One browser at a time, after the other projects: gestures are timed by the real clock.
    fileParallelism: false,
    sequence: { groupOrder: 1 },
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
