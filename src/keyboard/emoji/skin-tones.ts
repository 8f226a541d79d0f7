import { SKIN_TONE_SETTING, type SkinTone } from '../../contract/settings';

export const SKIN_TONES: readonly SkinTone[] = SKIN_TONE_SETTING.options.map(({ value }) => value);

/** Indexed by skin tone. */
const MODIFIERS = ['', '\u{1f3fb}', '\u{1f3fc}', '\u{1f3fd}', '\u{1f3fe}', '\u{1f3ff}'];

export function getSkinTone(text: string): SkinTone {
  return SKIN_TONES.find((tone) => tone > 0 && text.includes(MODIFIERS[tone])) ?? 0;
}

/** Both tones must be from 1 to 5. */
export function replaceSkinTone(text: string, from: SkinTone, to: SkinTone): string {
  return text.replaceAll(MODIFIERS[from], MODIFIERS[to]);
}
