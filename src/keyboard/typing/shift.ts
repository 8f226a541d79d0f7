import { isSentenceStart } from '../../romanian/sentences';
import type { FieldTraits } from '../protocol/events';
import { isAtWordStart } from './punctuation';

export type ShiftMode = 'off' | 'once' | 'locked';

export interface Shift {
  readonly mode: ShiftMode;
  /** When shift was tapped, until the next edit. */
  readonly tappedAt: number | null;
  /** The finger that rests on the key. Shift stays on until it lifts. */
  readonly touchId: number | null;
}

export const RELEASED_SHIFT: Shift = { mode: 'off', tappedAt: null, touchId: null };

const DOUBLE_TAP_MS = 350;

export function toggleShift(shift: Shift, time: number): Shift {
  if (shift.mode === 'locked') return { ...shift, mode: 'off', tappedAt: null };
  const isDoubleTap = shift.tappedAt !== null && time - shift.tappedAt <= DOUBLE_TAP_MS;
  if (isDoubleTap) return { ...shift, mode: 'locked', tappedAt: null };
  return { ...shift, mode: shift.mode === 'off' ? 'once' : 'off', tappedAt: time };
}

/** Returns the mode that applies to the next letter. */
export function getShiftMode({ mode, touchId }: Shift): ShiftMode {
  return mode === 'off' && touchId !== null ? 'once' : mode;
}

export function applyShift(text: string, mode: ShiftMode): string {
  return mode === 'off' ? text : text.toUpperCase();
}

export function updateAutomaticShift(shift: Shift, field: FieldTraits, before: string): Shift {
  if (shift.mode === 'locked') return shift;
  const mode = needsCapital(field, before) ? 'once' : 'off';
  return { mode, tappedAt: null, touchId: shift.touchId };
}

/** Whether the field asks for a capital after the text `before`. */
export function needsCapital(field: FieldTraits, before: string): boolean {
  if (field.kind !== 'text') return false;
  switch (field.capitalization) {
    case 'none':
      return false;
    case 'characters':
      return true;
    case 'words':
      return isAtWordStart(before);
    case 'sentences':
      return isAtWordStart(before) && isSentenceStart(before);
    case 'laterSentences':
      return before.trim() !== '' && isAtWordStart(before) && isSentenceStart(before);
  }
}
