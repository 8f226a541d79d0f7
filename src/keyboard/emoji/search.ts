import type { EmojiCatalog } from './catalog';
import { NAME_TERMS_END, splitSearchTerms, type Emoji } from './emoji-table';

const MAX_RESULT_COUNT = 48;

// Among equal matches, the emoji that people send most come first: "inima" leads with ❤️, not 💘.
const POPULAR_EMOJI: ReadonlySet<string> = new Set(
  '😂 ❤️ 🤣 👍 😭 🙏 😘 🥰 😍 😊 🎉 😁 🔥 🤗 😉 🎂 🌹 🇷🇴'.split(' '),
);

const PREFIX_SCORE = 1;
const WHOLE_TERM_SCORE = 4;
const NAME_BONUS = 1;
const POPULARITY_BONUS = 1.5;

/** Returns the emoji that have, for each term of `query`, a keyword that starts with it. */
export function searchEmoji(catalog: EmojiCatalog, query: string): Emoji[] {
  const terms = splitSearchTerms(query);
  if (terms.length === 0) return [];

  let matches = catalog.all;
  for (const term of terms) {
    const termStart = ` ${term}`;
    matches = matches.filter(({ keywords }) => keywords.includes(termStart));
  }
  return matches
    .map((emoji) => ({ emoji, score: scoreMatch(emoji, terms) }))
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ emoji }) => emoji);
}

function scoreMatch({ text, keywords }: Emoji, terms: readonly string[]): number {
  const nameLength = keywords.indexOf(NAME_TERMS_END);
  let score = POPULAR_EMOJI.has(text) ? POPULARITY_BONUS : 0;
  for (const term of terms) {
    const wholeIndex = keywords.indexOf(` ${term} `);
    const index = wholeIndex >= 0 ? wholeIndex : keywords.indexOf(` ${term}`);
    score += wholeIndex >= 0 ? WHOLE_TERM_SCORE : PREFIX_SCORE;
    // The shorter the name, the more of it the term covers: "pisica" leads with 🐈, not 😹.
    if (index < nameLength) score += NAME_BONUS + 1 / nameLength;
  }
  return score;
}
