import { selectLanguage, type LocalizedText } from '../../contract/language';
import type { EmojiCategory } from '../emoji/categories';
import type { Layer } from '../layout/key';
import type { SheetPage } from '../panel';
import type { Environment, ReturnKeyKind } from '../protocol/events';

export function localize(text: LocalizedText, { locale }: Environment): string {
  return text[selectLanguage(locale)];
}

export const LABELS = {
  space: { en: 'space', ro: 'spațiu' },
  shift: { en: 'Shift', ro: 'Majusculă' },
  capsLock: { en: 'Caps lock', ro: 'Blocare majuscule' },
  delete: { en: 'Delete', ro: 'Șterge' },
  deleteWord: { en: 'Delete word', ro: 'Șterge cuvântul' },
  nextKeyboard: { en: 'Next keyboard', ro: 'Tastatura următoare' },
  hideKeyboard: { en: 'Hide keyboard', ro: 'Ascunde tastatura' },
  suggestionsUnavailable: { en: 'Suggestions unavailable', ro: 'Sugestii indisponibile' },
  keyboardSettings: { en: 'Keyboard settings', ro: 'Setările tastaturii' },

  emoji: { en: 'Emoji', ro: 'Emoji' },
  noRecentEmoji: { en: 'No recent emoji yet', ro: 'Încă nu ai emoji recente' },
  searchEmoji: { en: 'Search emoji', ro: 'Caută emoji' },
  noEmojiFound: { en: 'No emoji found', ro: 'Niciun emoji găsit' },
  clearSearch: { en: 'Clear search', ro: 'Șterge căutarea' },
  backToEmoji: { en: 'Back to emoji', ro: 'Înapoi la emoji' },

  done: { en: 'Done', ro: 'Gata' },
  cancel: { en: 'Cancel', ro: 'Renunță' },
  hapticsUnavailable: {
    en: 'iOS blocks this without Full Access',
    ro: 'iOS le blochează fără Acces complet',
  },
  forgetLearnedWords: { en: 'Forget learned words', ro: 'Uită cuvintele învățate' },
  forgetQuestion: {
    en: 'Forget all learned words? This cannot be undone.',
    ro: 'Ștergi toate cuvintele învățate? Nu le mai poți recupera.',
  },
  forget: { en: 'Forget', ro: 'Șterge tot' },
  swipeToDelete: {
    en: 'Swipe a word left to delete it',
    ro: 'Glisează un cuvânt spre stânga ca să-l ștergi',
  },
  noLearnedWords: { en: 'No learned words yet', ro: 'Încă nu sunt cuvinte învățate' },
  learningHint: {
    en: 'A new word is learned once you type it and keep it twice.',
    ro: 'Un cuvânt nou e învățat după ce îl scrii și îl păstrezi de două ori.',
  },
  previousWords: { en: 'Previous words', ro: 'Cuvintele anterioare' },
  nextWords: { en: 'Next words', ro: 'Cuvintele următoare' },
} as const satisfies Record<string, LocalizedText>;

export const LAYER_LABELS: Readonly<Record<Layer, LocalizedText>> = {
  letters: { en: 'Letters', ro: 'Litere' },
  numbers: { en: 'Numbers', ro: 'Cifre' },
  symbols: { en: 'Symbols', ro: 'Simboluri' },
};

export const RETURN_KEY_LABELS: Readonly<Record<ReturnKeyKind, LocalizedText>> = {
  return: { en: 'return', ro: 'retur' },
  go: { en: 'go', ro: 'mergi' },
  search: { en: 'search', ro: 'caută' },
  send: { en: 'send', ro: 'trimite' },
  next: { en: 'next', ro: 'înainte' },
  done: { en: 'done', ro: 'gata' },
  join: { en: 'join', ro: 'intră' },
};

export const CURSOR_LABELS = {
  left: { en: 'Move cursor left', ro: 'Mută cursorul la stânga' },
  right: { en: 'Move cursor right', ro: 'Mută cursorul la dreapta' },
  up: { en: 'Move cursor up', ro: 'Mută cursorul în sus' },
  down: { en: 'Move cursor down', ro: 'Mută cursorul în jos' },
} as const satisfies Record<string, LocalizedText>;

export const CATEGORY_LABELS: Readonly<Record<EmojiCategory, LocalizedText>> = {
  recent: { en: 'Recent', ro: 'Recente' },
  smileys: { en: 'Smileys & Emotion', ro: 'Fețe și emoții' },
  people: { en: 'People & Body', ro: 'Oameni și gesturi' },
  nature: { en: 'Animals & Nature', ro: 'Animale și natură' },
  food: { en: 'Food & Drink', ro: 'Mâncare și băutură' },
  travel: { en: 'Travel & Places', ro: 'Călătorii și locuri' },
  activities: { en: 'Activities', ro: 'Activități' },
  objects: { en: 'Objects', ro: 'Obiecte' },
  symbols: { en: 'Symbols', ro: 'Simboluri' },
  flags: { en: 'Flags', ro: 'Steaguri' },
};

export const SHEET_PAGE_LABELS: Readonly<Record<SheetPage, LocalizedText>> = {
  settings: { en: 'Settings', ro: 'Setări' },
  learnedWords: { en: 'Learned words', ro: 'Cuvinte învățate' },
};
