/**
 * `CheckedHost` asserts after every event that nothing threw, that no text changed outside the
 * words at the cursor, and that the output is well formed and has no cedilla.
 */

import fc from 'fast-check';
import { it } from 'vitest';
import { assertProperty } from './support/assert-property';
import { CheckedHost } from './support/checked-host';
import { steps, stepsWithSilentEdits } from './support/step-arbitraries';
import { runSteps } from './support/steps';
import { proxyFaults } from './support/text-proxy';

it('keeps the invariants in a host that reports its text exactly', () => {
  assertProperty(
    100,
    fc.property(steps, (history) => runSteps(new CheckedHost(), history)),
  );
});

it('keeps the invariants in a host that edits its text without a callback', () => {
  assertProperty(
    100,
    fc.property(stepsWithSilentEdits, (history) => runSteps(new CheckedHost(), history)),
  );
});

it('keeps the invariants in a host whose snapshots are truncated, nil or late', () => {
  assertProperty(
    150,
    fc.property(proxyFaults, steps, (faults, history) =>
      runSteps(new CheckedHost(faults), history),
    ),
  );
});
