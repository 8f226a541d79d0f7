import type { Suggestion } from '../contract/engine';
import { findCompletionCandidates, findPredictionCandidates } from './candidates/completions';
import type { Interpretation } from './interpretation';
import type { SentenceContext } from './model/sentence-context';
import {
  compareByProbability,
  rankCandidates,
  rerankCandidates,
  type RankedCandidate,
} from './ranking/rank-candidates';
import { spellCandidate } from './ranking/spell-candidate';
import { SCORE_TEMPERATURE } from './ranking/spelling-choice';

const SLOT_COUNT = 3;
const RERANKED_COUNT = 6;

// A candidate below either share of a slot's probability is not worth a call to the network.
const MIN_SHARE_OF_FIRST_SLOT = 0.01;
const MIN_SHARE_OF_LAST_SLOT = 0.3;

export function listPredictions(context: SentenceContext): Suggestion[] {
  const ranked = rankCandidates(context, findPredictionCandidates(context));
  return rerankContenders(context, ranked, ranked.length)
    .slice(0, SLOT_COUNT)
    .map(({ candidate }) => ({ text: candidate.spellings[0].form, kind: 'prediction' }));
}

/** Fills the bar for a typed word. A pending `replacement` comes first. */
export function listSuggestions(
  interpretation: Interpretation,
  replacement: Suggestion | undefined,
  isLocked: boolean,
): Suggestion[] {
  const { request } = interpretation;
  const { context, typed, userWords } = request;
  const items: Suggestion[] = replacement ? [replacement] : [];
  if (replacement?.kind === 'typo') items.push({ text: typed.text, kind: 'typed' });

  const spellings = listSpellingCandidates(interpretation);
  const completions = rankCandidates(
    context,
    findCompletionCandidates(
      context,
      typed,
      interpretation.getPrefixMatches(),
      userWords.completions,
    ),
    typed,
  );
  const alternatives = [...completions, ...interpretation.getCorrections()].sort(
    compareByProbability,
  );
  const ranked = [...spellings, ...rerankContenders(context, alternatives, RERANKED_COUNT)].sort(
    compareByProbability,
  );

  const otherForms = isLocked
    ? spellings.filter(({ likeliestWord }) => !likeliestWord.isProperNoun)
    : [];
  for (const { candidate } of [...otherForms, ...ranked]) {
    const text = spellCandidate(candidate, request);
    const isAsTyped = text === typed.text;
    if ((isLocked && isAsTyped) || items.some((item) => item.text === text)) continue;
    if (items.push({ text, kind: isAsTyped ? 'typed' : candidate.kind }) === SLOT_COUNT) break;
  }
  return items;
}

function rerankContenders(
  context: SentenceContext,
  ranked: readonly RankedCandidate[],
  maxCount: number,
): RankedCandidate[] {
  const minProbability = Math.max(
    MIN_SHARE_OF_FIRST_SLOT * (ranked[0]?.probability ?? 0),
    MIN_SHARE_OF_LAST_SLOT * (ranked[SLOT_COUNT - 1]?.probability ?? 0),
  );
  let count = 0;
  while (count < maxCount && ranked[count]?.probability >= minProbability) count++;
  return rerankCandidates(context, ranked, count).concat(ranked.slice(count, maxCount));
}

/** Divides the probability of the typed letters among their spellings, by score. */
function listSpellingCandidates(interpretation: Interpretation): RankedCandidate[] {
  const { spellings } = interpretation;
  const weights = spellings.map(({ score }) =>
    Math.exp((score - spellings[0].score) / SCORE_TEMPERATURE),
  );
  const scale =
    interpretation.getExactProbability() / weights.reduce((total, weight) => total + weight, 0);
  return spellings.map(({ word }, index) => ({
    candidate: { kind: 'diacritic', spellings: [word], likelihood: 1, distance: 0 },
    probability: scale * weights[index],
    likeliestWord: word,
  }));
}
