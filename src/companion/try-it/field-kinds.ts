import type { LocalizedText } from '../../contract/language';
import type { FieldKind, FieldTraits } from '../../keyboard';

interface FieldDefinition {
  readonly label: LocalizedText;
  readonly placeholder: LocalizedText;
  readonly traits: FieldTraits;
}

/** The fields that Try It offers, in display order. */
export const FIELDS: Readonly<Record<FieldKind, FieldDefinition>> = {
  text: {
    label: { en: 'Text', ro: 'Text' },
    placeholder: {
      en: 'Type plain letters: “cred ca maine ajung in bucuresti”',
      ro: 'Scrie fără diacritice: „cred ca maine ajung in bucuresti”',
    },
    traits: {
      kind: 'text',
      capitalization: 'laterSentences',
      allowsCorrection: true,
      returnKey: 'return',
    },
  },
  email: {
    label: { en: 'E-mail', ro: 'E-mail' },
    placeholder: { en: 'Addresses stay as typed', ro: 'Adresele rămân cum le scrii' },
    traits: { kind: 'email', capitalization: 'none', allowsCorrection: false, returnKey: 'send' },
  },
  url: {
    label: { en: 'URL', ro: 'Link' },
    placeholder: { en: 'Links stay as typed', ro: 'Linkurile rămân cum le scrii' },
    traits: { kind: 'url', capitalization: 'none', allowsCorrection: false, returnKey: 'go' },
  },
  number: {
    label: { en: 'Number', ro: 'Număr' },
    placeholder: { en: 'Numbers stay as typed', ro: 'Numerele rămân cum le scrii' },
    traits: { kind: 'number', capitalization: 'none', allowsCorrection: false, returnKey: 'done' },
  },
  password: {
    label: { en: 'Password', ro: 'Parolă' },
    placeholder: { en: 'No suggestions, no learning', ro: 'Fără sugestii, fără învățare' },
    traits: {
      kind: 'password',
      capitalization: 'none',
      allowsCorrection: false,
      returnKey: 'done',
    },
  },
};
