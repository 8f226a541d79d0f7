import { runInNewContext } from 'node:vm';
import { crc32 } from 'node:zlib';
import fc from 'fast-check';
import { expect, vi } from 'vitest';

/** `PROPERTY_SCALE=20 PROPERTY_SEED=7 npx vitest run test/properties` runs 20 times the cases. */
export const SCALE = Number(process.env.PROPERTY_SCALE ?? 1);
const SEED = Number(process.env.PROPERTY_SEED ?? 1);

const HANG_TIMEOUT_MS = 30_000;

vi.setConfig({ testTimeout: 300_000 * Math.max(1, SCALE) });

export function assertProperty<Values>(runCount: number, property: fc.IProperty<Values>): void {
  fc.assert(property, {
    // Tests that share arbitraries still get different cases.
    seed: crc32(`${SEED} ${expect.getState().currentTestName}`),
    numRuns: Math.ceil(runCount * SCALE),
    includeErrorInReport: true,
  });
}

/** Throws if `run` hangs. The test runner's own timeout cannot interrupt synchronous code. */
export function runWithTimeout<Result>(run: () => Result): Result {
  return runInNewContext('run()', { run }, { timeout: HANG_TIMEOUT_MS });
}
