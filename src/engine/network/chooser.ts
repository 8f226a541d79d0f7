import { capitalize } from '../../romanian/casing';
import { CANDIDATE_SLOTS, defineTables, type Architecture, type Conjunction } from './features';
import {
  Attribute,
  CLASS_COUNT,
  FREQUENCY_BUCKET_COUNT,
  TAG_COUNT,
  type Token,
  type Vocabulary,
} from './vocabulary';
import { LEFT_SLOT_COUNT, LEFT_SLOTS, type Window } from './window';

const [LEFT_1, LEFT_2, LEFT_3, LEFT_4, ...FAR_LEFT] = LEFT_SLOTS;
const TYPED = LEFT_SLOT_COUNT;
const TYPED_SECOND_READING = LEFT_SLOT_COUNT + 1;
const NEXT = LEFT_SLOT_COUNT + 2;
const NEXT_SECOND_READING = LEFT_SLOT_COUNT + 3;
const AFTER_NEXT = LEFT_SLOT_COUNT + 4;

const { Hash, Tag, Ending1, LeftClass, RightClass } = Attribute;
const CLASSES = { LeftClass: CLASS_COUNT, RightClass: CLASS_COUNT };
const MORPHOLOGY = { ...CLASSES, Tag: TAG_COUNT, IsCapitalized: 2 };

function defineConjunction(
  candidateAttribute: Attribute,
  ...context: [slot: number, attribute: Attribute][]
): Conjunction {
  return { candidateAttribute, context: context.map(([slot, attribute]) => ({ slot, attribute })) };
}

/** The model that chooses among the forms of a typed word. */
export const CHOOSER: Architecture = {
  hiddenSize: 192,
  outputSize: 32,
  contextTables: [
    ...defineTables([LEFT_1], { ...MORPHOLOGY, Rank: 4000, Ending2: 256, Ending3: 1024 }),
    ...defineTables([LEFT_2], { ...MORPHOLOGY, Rank: 1500, Ending2: 256 }),
    ...defineTables([LEFT_3], { ...MORPHOLOGY, Rank: 300 }),
    ...defineTables([LEFT_4], { ...CLASSES, Rank: 200 }),
    ...defineTables(FAR_LEFT, { LeftClass: CLASS_COUNT, Rank: 200 }),
    ...defineTables([TYPED], { ...MORPHOLOGY, Rank: 2000, Ending1: 64, Ending3: 512 }),
    ...defineTables([TYPED_SECOND_READING], { ...CLASSES, Tag: TAG_COUNT }),
    ...defineTables([NEXT], { ...MORPHOLOGY, Rank: 4000, Ending2: 256, Ending3: 1024 }),
    ...defineTables([NEXT_SECOND_READING], { LeftClass: CLASS_COUNT, Tag: TAG_COUNT }),
    ...defineTables([AFTER_NEXT], { Rank: 64 }),
  ],
  candidateTables: defineTables(CANDIDATE_SLOTS, {
    ...CLASSES,
    Tag: TAG_COUNT,
    Rank: 16000,
    Frequency: FREQUENCY_BUCKET_COUNT,
    Ending1: 256,
    Ending3: 1024,
  }),
  conjunctions: [
    defineConjunction(Hash),
    ...[Hash, Tag, Ending1].flatMap((attribute) => [
      defineConjunction(attribute, [LEFT_1, Hash]),
      defineConjunction(attribute, [NEXT, Hash]),
      defineConjunction(attribute, [LEFT_1, Hash], [LEFT_2, Hash]),
      defineConjunction(attribute, [LEFT_1, Hash], [NEXT, Hash]),
    ]),
    defineConjunction(Hash, [LEFT_1, RightClass]),
    defineConjunction(Hash, [LEFT_2, Hash]),
    defineConjunction(Hash, [LEFT_3, Hash]),
    defineConjunction(Hash, [NEXT, LeftClass]),
    defineConjunction(Hash, [NEXT, Tag]),
    defineConjunction(Hash, [NEXT, Hash], [AFTER_NEXT, Hash]),
    defineConjunction(Hash, [LEFT_1, Hash], [NEXT, LeftClass]),
    defineConjunction(Ending1, [LEFT_1, Hash], [NEXT, LeftClass]),
    defineConjunction(Ending1, [LEFT_1, Hash], [LEFT_2, Hash], [LEFT_3, Hash]),
  ],
  conjunctionWeightCount: 900_000,
};

export function createChooserWindow(
  leftWindow: Window,
  typedReadings: readonly Token[],
  nextReadings: readonly Token[] = [],
  afterNextReadings: readonly Token[] = [],
): Window {
  const window = leftWindow.slice();
  window[TYPED] = typedReadings[0];
  window[TYPED_SECOND_READING] = typedReadings[1];
  window[NEXT] = nextReadings[0];
  window[NEXT_SECOND_READING] = nextReadings[1];
  window[AFTER_NEXT] = afterNextReadings[0];
  return window;
}

/** Describes only the letters that `form` shares with its siblings, so any subset scores alike. */
export function describeTypedWord(
  vocabulary: Vocabulary,
  form: string,
  isCapitalized: boolean,
): readonly Token[] {
  const letters = form.replaceAll('-', '');
  return vocabulary.describeReadings(isCapitalized ? capitalize(letters) : letters);
}
