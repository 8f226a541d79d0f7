import type { Word } from '../dictionary/lexicon';
import type { EntryRange } from '../dictionary/word-graph';
import type { SentenceContext } from '../model/sentence-context';
import { keepsTypedHyphens, type TypedWord } from '../typed-word';
import type { Candidate } from './candidate';
import type { PrefixMatch } from './prefix-search';

const COMPLETION_COUNT = 6;
const PREDICTION_COUNT = 8;
/** The lexicon is ordered by plain letters, so typed marks filter a wider selection. */
const MARKED_PREFIX_COMPLETION_COUNT = 32;
/** A bound from the start lets the search skip nearly all blocks of a long list. */
const MIN_PREDICTION_PROBABILITY = 2e-3;
const MAX_UNSEEN_COMPLETION_COUNT = 12;

interface RankedEntry {
  readonly entry: number;
  readonly likelihood: number;
  readonly distance: number;
  readonly estimate: number;
}

/** Longer words that start with the typed letters, or with one of them mistyped. */
export function findCompletionCandidates(
  context: SentenceContext,
  typed: TypedWord,
  matches: readonly PrefixMatch[],
  userWords: readonly Word[],
): Candidate[] {
  const count =
    typed.lowerCaseText === typed.key ? COMPLETION_COUNT : MARKED_PREFIX_COMPLETION_COUNT;
  let best: RankedEntry[] = [];
  for (const { position, wordPosition, likelihood, distance, isCompletable } of matches) {
    if (!isCompletable) continue;
    const range = { start: wordPosition?.end ?? position.start, end: position.end };
    const minProbability = (best[count - 1]?.estimate ?? 0) / likelihood;
    if (distance > 0 && context.ngrams.getRangeProbability(range) <= minProbability) continue;
    const entries = context.ngrams.findLikelyEntries(range, count, minProbability);
    if (distance === 0 && entries.length < COMPLETION_COUNT) addUnseenEntries(entries, range);
    best = selectBest([...best, ...estimateEntries(context, entries, likelihood, distance)], count);
  }

  const userCompletions = userWords.map((word): Candidate => ({
    kind: 'completion',
    spellings: [word],
    likelihood: 1,
    distance: 0,
  }));
  return [...createCandidates(context, 'completion', best), ...userCompletions].filter(
    ({ spellings }) => keepsTypedHyphens(typed, spellings[0].form),
  );
}

export function findPredictionCandidates(context: SentenceContext): Candidate[] {
  const entries = context.ngrams.findLikelyEntries(
    context.model.lexicon.graph.root,
    PREDICTION_COUNT,
    MIN_PREDICTION_PROBABILITY,
  );
  return createCandidates(
    context,
    'prediction',
    selectBest(estimateEntries(context, entries, 1, 0), PREDICTION_COUNT),
  );
}

/** Forms without statistics are all equally probable, so the first few will do. */
function addUnseenEntries(entries: number[], range: EntryRange): void {
  const end = Math.min(range.end, range.start + MAX_UNSEEN_COMPLETION_COUNT);
  for (let entry = range.start; entry < end; entry++) {
    if (!entries.includes(entry)) entries.push(entry);
  }
}

function estimateEntries(
  context: SentenceContext,
  entries: readonly number[],
  likelihood: number,
  distance: number,
): RankedEntry[] {
  return entries.map((entry) => ({
    entry,
    likelihood,
    distance,
    estimate: likelihood * context.ngrams.getProbability(entry),
  }));
}

function selectBest(entries: RankedEntry[], count: number): RankedEntry[] {
  return entries.sort((a, b) => b.estimate - a.estimate).slice(0, count);
}

function createCandidates(
  context: SentenceContext,
  kind: Candidate['kind'],
  entries: readonly RankedEntry[],
): Candidate[] {
  return entries
    .map(({ entry, likelihood, distance }) => ({
      kind,
      spellings: [context.model.lexicon.getWord(entry)],
      likelihood,
      distance,
    }))
    .filter(({ spellings }) => !spellings[0].isOffensive);
}
