import type { LocalizedText } from '../../contract/language';

interface Credit {
  readonly title: LocalizedText;
  readonly note: LocalizedText;
}

const OPEN_CORPORA = [
  'Tatoeba, manythings.org (CC BY 2.0 FR)',
  'Amazon MASSIVE, BRIGHTER, ELTeC-rom, ParlaMint-RO (CC BY 4.0)',
  'candaparerevista.ro (CC BY)',
  'RO-STS, UD Romanian RRT, Wikipedia / MLQE-PE, Microsoft NTREX-128, FLORES-101, „Utilizarea sistemelor de operare” (CC BY-SA)',
  'Mozilla Common Voice, SART (CC0)',
  'RED, RONEC, MichiganNLP, KlusAI (MIT)',
  'Portal Legislativ / Ansvar Systems (Apache 2.0)',
]
  .map((corpora) => `\n•\u00A0${corpora}`)
  .join('');

const OTHER_CORPORA =
  'OpenSubtitles, XED, MuCoW, RO-NLI / MultiNLI, HPLT, CC-100, Ziarul Financiar, Digi24, Libertatea, Mediafax, ProTV, EVZ';

export const CREDITS: readonly Credit[] = [
  {
    title: { en: 'Word lists', ro: 'Listele de cuvinte' },
    note: {
      en: 'The Romanian Hunspell dictionary, ©\u00A0Rospell Team (GPL 2.0, LGPL 2.1 or MPL 1.1), from dictionary-ro. English words from SCOWL, ©\u00A0Kevin Atkinson.',
      ro: 'Dicționarul Hunspell pentru română, ©\u00A0Rospell Team (GPL 2.0, LGPL 2.1 sau MPL 1.1), din dictionary-ro. Cuvinte englezești din SCOWL, ©\u00A0Kevin Atkinson.',
    },
  },
  {
    title: { en: 'Openly licensed text', ro: 'Texte cu licență deschisă' },
    note: { en: `Word statistics from:${OPEN_CORPORA}`, ro: `Statistici din:${OPEN_CORPORA}` },
  },
  {
    title: { en: 'Other public text', ro: 'Alte texte publice' },
    note: {
      en: `Word statistics from ${OTHER_CORPORA}, local newspapers and the Presidency of Romania.`,
      ro: `Statistici din ${OTHER_CORPORA}, presa locală și discursurile Președinției României.`,
    },
  },
  {
    title: { en: 'Everyday messages', ro: 'Mesaje de zi cu zi' },
    note: {
      en: 'Written for this project by a language model. None comes from a real conversation.',
      ro: 'Scrise pentru acest proiect de un model lingvistic. Niciunul nu provine dintr-o conversație reală.',
    },
  },
  {
    title: { en: 'Emoji names', ro: 'Denumirile emoji' },
    note: {
      en: 'Unicode CLDR (Unicode License) and Emojibase (MIT).',
      ro: 'Unicode CLDR (licența Unicode) și Emojibase (MIT).',
    },
  },
];
