/** A word divided into its host and the clitics that hyphens attach to it. */
export interface CliticSplit {
  /** Empty, or ends with a hyphen: "n-". */
  readonly prefix: string;
  readonly host: string;
  /** Empty, or starts with a hyphen: "-mi-l". */
  readonly suffix: string;
}

const DATIVE_PRONOUNS = ['mi', 'ți', 'și', 'i', 'ni', 'vi', 'li'];
const PRONOUN_PAIRS = [
  ...DATIVE_PRONOUNS.flatMap((dative) =>
    ['l', 'i', 'le', 'se'].map((object) => `${dative}-${object}`),
  ),
  ...['mi', 'ți', 'și', 'i', 'ne', 'v', 'le'].map((dative) => `${dative}-o`),
];
const PRONOUNS = ['mă', 'te', 'se', 'ne', 'vă', 'l', 'o', 'i', 'le', 'mi', 'ți', 'și'];

/** They follow an infinitive: "fire-ar", "mânca-ți-aș". */
export const INVERTED_CONDITIONALS: readonly string[] = [
  '',
  'm-',
  'te-',
  's-',
  'l-',
  'i-',
  'mi-',
  'ți-',
  'v-',
].flatMap((pronoun) => ['aș', 'ai', 'ar'].map((auxiliary) => pronoun + auxiliary));

/** They follow a kinship noun that has no article: "soacră-mea". */
export const POSSESSIVES: readonly string[] = [
  'mea',
  'ta',
  'sa',
  'meu',
  'miu',
  'tău',
  'tu',
  'său',
  'su',
];

/** Pronouns and auxiliaries that follow their host: "dă-mi-l", "fire-ar". */
export const ENCLITICS: readonly string[] = [
  ...PRONOUNS,
  ...PRONOUN_PAIRS,
  ...INVERTED_CONDITIONALS,
];

/** Articles and plural endings that a hyphen attaches to a loan: "like-uri". */
export const LOAN_ENDINGS: readonly string[] = ['ul', 'ului', 'uri', 'urile', 'urilor'];

/** Reduced words that precede a host starting with a vowel: "n-am", "ți-ar". */
export const PROCLITICS: readonly string[] = [
  'n',
  'm',
  's',
  'v',
  'l',
  'i',
  'mi',
  'ți',
  'și',
  'te',
  'ne',
  'le',
  'de',
  'ce',
];

const INITIAL_VOWEL = /^[aeou]/;
const FINAL_VOWEL = /[aăeiu]$/;
// "-o" also follows a participle or a gerund: "văzut-o", "spus-o", "luând-o".
const PARTICIPLE_OR_GERUND_ENDING = /(t|s|nd)$/;

/** Whether the sounds at the joints allow these clitics on this host. */
export function isPronounceable({ prefix, host, suffix }: CliticSplit): boolean {
  if (prefix !== '' && !INITIAL_VOWEL.test(host)) return false;
  if (suffix === '' || FINAL_VOWEL.test(host)) return true;
  return suffix === '-o' && PARTICIPLE_OR_GERUND_ENDING.test(host);
}

/** Whether the lower-case `form` is one known host with clitics on one side. */
export function isCliticCompound(form: string, isKnownHost: (host: string) => boolean): boolean {
  const hyphenIndex = form.indexOf('-');
  if (hyphenIndex < 0) return false;
  const head = form.slice(0, hyphenIndex);
  const tail = form.slice(hyphenIndex + 1);
  const isValid = (split: CliticSplit): boolean =>
    isKnownHost(split.host) && isPronounceable(split);
  return (
    (PROCLITICS.includes(head) && isValid({ prefix: `${head}-`, host: tail, suffix: '' })) ||
    (ENCLITICS.includes(tail) &&
      head.length > 1 &&
      isValid({ prefix: '', host: head, suffix: `-${tail}` }))
  );
}
