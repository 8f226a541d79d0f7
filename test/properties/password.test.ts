import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getSuggestedWords, TEXT_FIELD } from '../../tools/simulator';
import { assertProperty } from './support/assert-property';
import { CheckedHost } from './support/checked-host';
import { focusStep, steps, textStep } from './support/step-arbitraries';
import { runSteps, type Step } from './support/steps';

const PASSWORD_DURATION_MS = 3_600_000;

const passwordFocus = focusStep.map((step): Step => ({
  ...step,
  field: { ...TEXT_FIELD, kind: 'password' },
}));
const textFocus = focusStep.map((step): Step => ({ ...step, field: TEXT_FIELD }));
const stepsInOneField = steps.map((history) =>
  history.filter(({ kind }) => kind !== 'focus' && kind !== 'reopen'),
);

it('suggests and announces nothing in a password field', () => {
  assertProperty(
    30,
    fc.property(steps, passwordFocus, stepsInOneField, (history, focus, secretSteps) => {
      const host = new CheckedHost();
      runSteps(host, history);
      const startIndex = host.outputs.length;
      runSteps(host, [focus, ...secretSteps]);

      const outputs = host.outputs.slice(startIndex);
      const effectTypes = outputs.flatMap(({ effects }) => effects.map(({ type }) => type));
      expect(outputs.flatMap(({ scene }) => getSuggestedWords(scene))).toEqual([]);
      expect(effectTypes).not.toContain('announce');
    }),
  );
});

/** Returns all that is observable after a password field: storage, and the next field's outputs. */
function observeAfterPassword(earlierSteps: Step[], secretSteps: Step[], laterSteps: Step[]) {
  const host = new CheckedHost();
  const { simulator } = host;
  runSteps(host, earlierSteps);
  const endTime = simulator.time + PASSWORD_DURATION_MS;
  runSteps(host, secretSteps);
  simulator.advanceTime(endTime - simulator.time);

  const startIndex = host.outputs.length;
  runSteps(host, laterSteps);
  simulator.sendEvent({ type: 'hide' });
  return {
    saves: host.outputs.flatMap(({ effects }) => effects.filter(({ type }) => type === 'save')),
    outputs: host.outputs
      .slice(startIndex)
      .map(({ scene, effects }) => JSON.stringify([scene.bar, scene.overlay, effects])),
  };
}

it('stores and later shows the same whatever was entered in a password field', () => {
  assertProperty(
    20,
    fc.property(
      steps,
      passwordFocus,
      fc.array(textStep, { minLength: 1 }),
      textFocus,
      (history, focus, secretSteps, nextFocus) => {
        // Entered twice, a word would be learned. Typed again later, it would then be suggested.
        const earlierSteps = [...history, focus];
        const laterSteps = [nextFocus, ...secretSteps];
        expect(
          observeAfterPassword(earlierSteps, [...secretSteps, ...secretSteps], laterSteps),
        ).toEqual(observeAfterPassword(earlierSteps, [], laterSteps));
      },
    ),
  );
});
