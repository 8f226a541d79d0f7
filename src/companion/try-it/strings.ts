import type { LocalizedText } from '../../contract/language';

export const STRINGS = {
  clear: { en: 'Clear', ro: 'Șterge' },
  fieldKind: { en: 'Kind of field', ro: 'Tipul câmpului' },
  globeHint: {
    en: 'In other apps, the globe key switches keyboards.',
    ro: 'În alte aplicații, tasta cu glob schimbă tastatura.',
  },
} satisfies Record<string, LocalizedText>;
