import fc from 'fast-check';
import type { KeyboardInput } from '../../../src/keyboard';
import { TOUCH_IDS } from './checked-host';
import { environment, field, lexiconEntries, settings } from './host-arbitraries';
import type { HostEdit, Step } from './steps';
import { fieldText, phrase, separator } from './text-arbitraries';

/** Returns fractions in steps of 0.01, which shrink and print better than arbitrary doubles. */
function createFraction(min: number, max: number): fc.Arbitrary<number> {
  return fc
    .integer({ min: Math.round(100 * min), max: Math.round(100 * max) })
    .map((value) => value / 100);
}

const offset = fc.tuple(createFraction(-0.7, 0.7), createFraction(-0.5, 0.5));

const elementId = fc.constantFrom(
  ...['key-space', 'key-backspace', 'suggestion-middle', 'suggestion-left', 'suggestion-right'],
  ...['key-shift', 'key-a', 'key-s', 'key-.', 'key-return', 'key-numbers', 'key-letters'],
  ...['key-emoji', 'key-search', 'category-people', 'tab-learnedWords', 'key-done'],
);

const typedText = fc.oneof(
  { weight: 3, arbitrary: phrase },
  { weight: 4, arbitrary: fc.tuple(phrase, separator).map((parts) => parts.join('')) },
  { weight: 2, arbitrary: separator },
  { weight: 2, arbitrary: fc.constantFrom('\b', '\b\b', '  ', '-', '\u015f', '😀') },
);

const hostEdit: fc.Arbitrary<HostEdit> = fc.oneof(
  fc.record({ type: fc.constant('select'), distance: fc.nat(12), length: fc.constant(0) }),
  fc.record({ type: fc.constant('select'), distance: fc.nat(30), length: fc.nat(8) }),
  fc.record({ type: fc.constant('paste'), text: fieldText }),
  fc.record({ type: fc.constant('clear') }),
);

export const hostInput: fc.Arbitrary<KeyboardInput> = fc.oneof(
  fc.record({ type: fc.constantFrom('textChanged', 'wake') }),
  fc.record({ type: fc.constant('environment'), environment }),
  fc.record({ type: fc.constant('settings'), settings }),
  fc.record({ type: fc.constant('lexicon'), entries: lexiconEntries }),
);

function createActionStep(...actions: string[]): fc.Arbitrary<Step> {
  return fc
    .constantFrom(...actions)
    .map((action) => ({ kind: 'send', input: { type: 'action', action } }));
}

const typeStep: fc.Arbitrary<Step> = fc.record({
  kind: fc.constant('type'),
  text: typedText,
  offsets: fc.oneof(fc.constant([]), fc.array(offset)),
});

const touchStep: fc.Arbitrary<Step> = fc.record({
  kind: fc.constant('touch'),
  type: fc.constantFrom('touchDown', 'touchDown', 'touchMove', 'touchUp', 'touchCancel'),
  id: fc.constantFrom(...TOUCH_IDS),
  x: createFraction(-0.1, 1.1),
  y: createFraction(-0.3, 1.1),
  elementId: fc.oneof(elementId, fc.constant('')),
});

const waitStep: fc.Arbitrary<Step> = fc.record({
  kind: fc.constant('wait'),
  milliseconds: fc.oneof(fc.nat(700), fc.constantFrom(300, 600, 1500, 6000)),
});

const editStep: fc.Arbitrary<Step> = fc.record({
  kind: fc.constant('edit'),
  edit: hostEdit,
  isReported: fc.constant(true),
});

export const focusStep = fc.record({
  kind: fc.constant('focus'),
  type: fc.constantFrom('focus', 'textChanged'),
  field,
  before: fieldText,
  after: fc.oneof(fc.constant(''), fieldText),
});

/** One finger goes down, rests, slides and lifts: a long press, a popup choice or a trackpad drag. */
const dragSteps = fc
  .tuple(touchStep, waitStep, fc.array(touchStep, { minLength: 1, maxLength: 3 }))
  .map(
    ([start, wait, moves]) =>
      [
        { ...start, type: 'touchDown', id: TOUCH_IDS[0] },
        wait,
        ...moves.map((move) => ({ ...move, type: 'touchMove', id: TOUCH_IDS[0] })),
        { ...moves[moves.length - 1], type: 'touchUp', id: TOUCH_IDS[0] },
      ] as Step[],
  );

/** Steps that enter or edit text, and change neither the field nor a setting. */
export const textStep = fc.oneof(
  { weight: 10, arbitrary: typeStep },
  { weight: 4, arbitrary: fc.record({ kind: fc.constant('tap'), elementId }) },
  { weight: 3, arbitrary: editStep },
  {
    weight: 2,
    arbitrary: createActionStep(
      'closePanel:',
      'insertEmoji:👍🏽',
      'moveCursor:left',
      'moveCursor:up',
    ),
  },
);

const step = fc.oneof(
  { weight: 19, arbitrary: textStep },
  { weight: 6, arbitrary: touchStep },
  { weight: 2, arbitrary: waitStep },
  { weight: 2, arbitrary: fc.record({ kind: fc.constant('activate'), actionIndex: fc.nat(90) }) },
  { weight: 2, arbitrary: fc.record({ kind: fc.constant('send'), input: hostInput }) },
  { weight: 1, arbitrary: focusStep },
  { weight: 1, arbitrary: fc.constant<Step>({ kind: 'reopen' }) },
);

function createSteps(singleStep: fc.Arbitrary<Step>): fc.Arbitrary<Step[]> {
  const group = fc.oneof(
    { weight: 15, arbitrary: singleStep },
    { weight: 1, arbitrary: dragSteps },
  );
  return fc.array(group, { maxLength: 40, size: 'max' }).map((groups) => groups.flat());
}

export const steps = createSteps(step);

/** Includes edits for which the host sends no callback. */
export const stepsWithSilentEdits = createSteps(
  fc.oneof(
    { weight: 15, arbitrary: step },
    { weight: 1, arbitrary: editStep.map((edit) => ({ ...edit, isReported: false })) },
  ),
);
