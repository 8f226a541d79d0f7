import type { LocalizedText } from '../../contract/language';

export const STRINGS = {
  clear: { en: 'Clear', ro: 'Șterge' },
  fieldKind: { en: 'Kind of field', ro: 'Tipul câmpului' },
  dismissKeyboard: {
    en: 'In other apps, that key hides the keyboard.',
    ro: 'În alte aplicații, tasta aceasta ascunde tastatura.',
  },
  switchKeyboard: {
    en: 'In other apps, the globe key switches keyboards.',
    ro: 'În alte aplicații, tasta cu glob schimbă tastatura.',
  },
} satisfies Record<string, LocalizedText>;
