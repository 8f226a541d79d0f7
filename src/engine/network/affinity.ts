import { CANDIDATE_SLOTS, defineTables, type Architecture } from './features';
import { CLASS_COUNT, FREQUENCY_BUCKET_COUNT, TAG_COUNT } from './vocabulary';
import { LEFT_SLOTS } from './window';

const [LEFT_1, LEFT_2, LEFT_3, ...FAR_LEFT] = LEFT_SLOTS;

const MORPHOLOGY = { LeftClass: CLASS_COUNT, RightClass: CLASS_COUNT, Tag: TAG_COUNT };

/** The model of ln P(word | preceding tokens) − ln P(word). */
export const AFFINITY: Architecture = {
  hiddenSize: 160,
  outputSize: 64,
  contextTables: [
    ...defineTables([LEFT_1], { ...MORPHOLOGY, Rank: 6000, Ending2: 256 }),
    ...defineTables([LEFT_2], { ...MORPHOLOGY, Rank: 2500 }),
    ...defineTables([LEFT_3], { ...MORPHOLOGY, Rank: 500 }),
    ...defineTables([LEFT_3, ...FAR_LEFT], { Rank: 2000 }),
    ...defineTables(FAR_LEFT, { LeftClass: CLASS_COUNT }),
  ],
  candidateTables: defineTables(CANDIDATE_SLOTS, {
    ...MORPHOLOGY,
    Rank: 18000,
    Frequency: FREQUENCY_BUCKET_COUNT,
    UntaggedEnding: 2048,
  }),
  conjunctions: [],
  conjunctionWeightCount: 0,
};
