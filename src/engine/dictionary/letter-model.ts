/*
 * A letter trigram model of word keys. It tells an unknown name or loan, which looks like a word,
 * from a typo, which often does not. The table holds −ln P(letter | two letters), quantized.
 */

const SYMBOL_COUNT = 27;
const CONTEXT_COUNT = SYMBOL_COUNT ** 2;
const BOUNDARY_SYMBOL = 0;
const STEPS_PER_NAT = 16;
const SMOOTHING_COUNT = 0.2;

export function buildLetterModel(keys: Iterable<string>): Uint8Array {
  const counts = new Float64Array(CONTEXT_COUNT * SYMBOL_COUNT).fill(SMOOTHING_COUNT);
  const contextTotals = new Float64Array(CONTEXT_COUNT).fill(SMOOTHING_COUNT * SYMBOL_COUNT);
  for (const key of keys) {
    for (const trigram of listTrigrams(key)) {
      counts[trigram]++;
      contextTotals[Math.floor(trigram / SYMBOL_COUNT)]++;
    }
  }
  return Uint8Array.from(counts, (count, trigram) => {
    const cost = Math.log(contextTotals[Math.floor(trigram / SYMBOL_COUNT)] / count);
    return Math.min(255, Math.round(cost * STEPS_PER_NAT));
  });
}

/** The probability that a new word is spelled `key`, which holds the letters a to z only. */
export function getKeyProbability(letterCosts: Uint8Array, key: string): number {
  let cost = 0;
  for (const trigram of listTrigrams(key)) cost += letterCosts[trigram];
  return Math.exp(-cost / STEPS_PER_NAT);
}

function listTrigrams(key: string): number[] {
  const trigrams: number[] = [];
  let trigram = 0;
  for (let index = 0; index <= key.length; index++) {
    // The low five bits of an ASCII letter are its position in the alphabet.
    const symbol = index < key.length ? key.charCodeAt(index) & 0x1f : BOUNDARY_SYMBOL;
    trigram = (trigram % CONTEXT_COUNT) * SYMBOL_COUNT + symbol;
    trigrams.push(trigram);
  }
  return trigrams;
}
