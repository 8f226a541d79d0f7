import type { LocalizedText } from '../contract/language';
import type { AppIconName } from './ui/icon-shapes';

export interface Tab {
  /** The name of its file in src/app. */
  readonly route: string;
  readonly title: LocalizedText;
  /** The selected tab shows the `.fill` variant of this icon. */
  readonly icon: AppIconName;
  /** The decorative letter of its header. */
  readonly letter: string;
}

export const TABS = {
  setup: { route: 'index', title: { en: 'Setup', ro: 'Activare' }, icon: 'checklist', letter: 'ă' },
  tryIt: {
    route: 'try-it',
    title: { en: 'Try It', ro: 'Încearcă' },
    icon: 'keyboard',
    letter: 'â',
  },
  settings: {
    route: 'settings',
    title: { en: 'Settings', ro: 'Setări' },
    icon: 'sliders',
    letter: 'ș',
  },
  privacy: {
    route: 'privacy',
    title: { en: 'Privacy', ro: 'Datele tale' },
    icon: 'lock',
    letter: 'ț',
  },
} as const satisfies Record<string, Tab>;
