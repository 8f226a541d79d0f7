import { getWordKey } from '../../romanian/word-key';
import type { Candidate } from '../candidates/candidate';
import { SentenceContext } from '../model/sentence-context';
import type { TypedWord } from '../typed-word';
import { rankSpellings } from './spelling-choice';
import type { SpellingQuery } from './spelling-evidence';

/** The text that a candidate inserts: its best spelling, in the typed letter case. */
export function spellCandidate(
  { spellings, leadingSpellings }: Candidate,
  query: SpellingQuery,
): string {
  if (!leadingSpellings) return rankSpellings(spellings, query)[0].text;

  const { context, typed } = query;
  const createPart = (form: string, casing: TypedWord['casing']): TypedWord => {
    const key = getWordKey(form);
    return { text: key, lowerCaseText: key, key, casing, nearbyKeys: [] };
  };
  const [first] = rankSpellings(leadingSpellings, {
    ...query,
    typed: createPart(leadingSpellings[0].form, typed.casing),
    followingTokens: [spellings[0].form, ...query.followingTokens],
  });
  const [second] = rankSpellings(spellings, {
    ...query,
    context: new SentenceContext(context.model, [...context.tokens, first.text]),
    typed: createPart(spellings[0].form, typed.casing === 'upper' ? 'upper' : 'lower'),
  });
  return `${first.text} ${second.text}`;
}
