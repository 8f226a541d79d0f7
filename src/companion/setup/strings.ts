import appConfig from '../../../app.json';
import type { LocalizedText } from '../../contract/language';

/** iOS lists the keyboard under the name of its app. */
export const KEYBOARD_NAME: string = appConfig.expo.name;

export const SETUP_STEPS: readonly LocalizedText[] = [
  { en: 'Go to this app’s page in Settings', ro: 'Intră în Configurări, la aplicație' },
  { en: 'Tap “Keyboards”', ro: 'Apasă pe „Tastaturi”' },
  { en: `Turn on “${KEYBOARD_NAME}”`, ro: `Activează „${KEYBOARD_NAME}”` },
];

export const STRINGS = {
  subtitle: { en: 'You type. It adds the diacritics.', ro: 'Tu scrii. Ea pune diacriticele.' },
  enabled: { en: 'Enabled', ro: 'Activată' },
  enabledNote: {
    en: 'Ready in every app, from the globe key.',
    ro: 'O găsești în orice aplicație, la tasta cu glob.',
  },
  notEnabled: { en: 'Not enabled yet', ro: 'Încă nu este activată' },
  notEnabledNote: {
    en: 'Three steps, and no Full Access needed.',
    ro: 'Trei pași, fără „Acces complet”.',
  },
  stepsTitle: { en: 'Enable the keyboard', ro: 'Activează tastatura' },
  openSettings: { en: 'Open system settings', ro: 'Deschide Configurări' },
  openSettingsFailed: {
    en: 'Settings did not open. Open it from the Home Screen and follow the path below.',
    ro: 'Aplicația Configurări nu s-a deschis. Deschide-o de pe ecranul principal și urmează calea de mai jos.',
  },
  manualPath: {
    en: 'No “Keyboards” row? Go to Settings › General › Keyboard › Keyboards › Add New Keyboard.',
    ro: 'Nu vezi „Tastaturi”? Mergi la Configurări › General › Tastatură › Tastaturi și adaugă o tastatură nouă.',
  },
  globeTitle: { en: 'Switch with the globe key', ro: 'Alege-o de la tasta cu glob' },
  globeInstruction: {
    en: `In any app, touch and hold the globe key, then choose “${KEYBOARD_NAME}”.`,
    ro: `În orice aplicație, ține apăsată tasta cu glob, apoi alege „${KEYBOARD_NAME}”.`,
  },
  globeIllustration: {
    en: 'The list of keyboards, open above the globe key',
    ro: 'Lista de tastaturi, deschisă deasupra tastei cu glob',
  },
  tryKeyboard: { en: 'Try the keyboard', ro: 'Încearcă tastatura' },
} satisfies Record<string, LocalizedText>;
