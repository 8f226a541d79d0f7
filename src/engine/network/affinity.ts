import {
  CANDIDATE_SLOTS,
  createLeftWindow,
  defineTables,
  type Architecture,
  type Window,
} from './features';
import { CLASS_COUNT, FREQUENCY_BUCKET_COUNT, TAG_COUNT, type Vocabulary } from './vocabulary';

const LEFT_SLOT_COUNT = 8;
const [LEFT_1, LEFT_2, LEFT_3, ...FAR_LEFT] = Array(LEFT_SLOT_COUNT).keys();

const MORPHOLOGY = { LeftClass: CLASS_COUNT, RightClass: CLASS_COUNT, Tag: TAG_COUNT };

/** The model of ln P(word | preceding tokens) − ln P(word). */
export const AFFINITY: Architecture = {
  hiddenSize: 96,
  outputSize: 48,
  contextTables: [
    ...defineTables([LEFT_1], { ...MORPHOLOGY, Rank: 6000, Ending2: 256 }),
    ...defineTables([LEFT_2], { ...MORPHOLOGY, Rank: 2500 }),
    ...defineTables([LEFT_3], { ...MORPHOLOGY, Rank: 500 }),
    ...defineTables([LEFT_3, ...FAR_LEFT], { Rank: 2000 }),
    ...defineTables(FAR_LEFT, { LeftClass: CLASS_COUNT }),
  ],
  candidateTables: defineTables(CANDIDATE_SLOTS, {
    ...MORPHOLOGY,
    Rank: 14000,
    Frequency: FREQUENCY_BUCKET_COUNT,
    Ending3: 1024,
  }),
  conjunctions: [],
  conjunctionWeightCount: 0,
};

export function createAffinityWindow(
  vocabulary: Vocabulary,
  precedingTokens: readonly string[],
): Window {
  return createLeftWindow(vocabulary, precedingTokens, LEFT_SLOT_COUNT);
}
