import type { Command, CommandName } from '../command';
import type { Rect } from '../protocol/scene';
import { insetRect } from './geometry';

export const LAYERS = ['letters', 'numbers', 'symbols'] as const;
export type Layer = (typeof LAYERS)[number];

/** The command of each kind of key. The key's value is the command's argument. */
const KEY_COMMANDS = {
  character: 'typeCharacter',
  space: 'typeSpace',
  return: 'typeReturn',
  backspace: 'deleteCharacter',
  shift: 'toggleShift',
  layer: 'showLayer',
  globe: 'switchKeyboard',
  dismiss: 'dismissKeyboard',
  emoji: 'showEmoji',
  suggestion: 'acceptSuggestion',
  category: 'showEmoji',
  letters: 'closePanel',
  search: 'startSearch',
  back: 'showEmoji',
  clear: 'startSearch',
  tone: 'insertEmoji',
  tab: 'showSheet',
  done: 'closePanel',
} as const satisfies Record<string, CommandName>;

export type KeyKind = keyof typeof KEY_COMMANDS;

/** Anything outside a list that responds to touch, before it is positioned. */
export interface KeyDefinition {
  readonly id: string;
  readonly kind: KeyKind;
  readonly value: string;
  /** The share of the row, in letter-key widths. */
  readonly width: number;
  /** Space beside the key, in letter-key widths. A touch there belongs to the key. */
  readonly marginLeft?: number;
  readonly marginRight?: number;
}

export interface Key extends Pick<KeyDefinition, 'id' | 'kind' | 'value'> {
  readonly frame: Rect;
  /** The frame with its gaps and margins. The hit frames of a row leave no space between them. */
  readonly hitFrame: Rect;
}

export function defineKey(kind: KeyKind, width: number, value = ''): KeyDefinition {
  const isNamedByValue = kind === 'character' || kind === 'layer';
  const id = value === '' ? `key-${kind}` : `${isNamedByValue ? 'key' : kind}-${value}`;
  return { id, kind, value, width };
}

export function getKeyCommand({ kind, value }: Key): Command {
  return { name: KEY_COMMANDS[kind], argument: value };
}

export function sumWidths(definitions: readonly KeyDefinition[]): number {
  return definitions.reduce(
    (sum, { width, marginLeft = 0, marginRight = 0 }) => sum + marginLeft + width + marginRight,
    0,
  );
}

/** Divides `row` among the keys in proportion to their widths. */
export function layOutRow(
  definitions: readonly KeyDefinition[],
  row: Rect,
  { gapX, gapY }: { readonly gapX: number; readonly gapY: number },
): Key[] {
  const unit = row.width / sumWidths(definitions);
  let x = row.x;
  return definitions.map(({ id, kind, value, width, marginLeft = 0, marginRight = 0 }) => {
    const hitFrame = { ...row, x, width: (marginLeft + width + marginRight) * unit };
    const cell = { ...row, x: x + marginLeft * unit, width: width * unit };
    x += hitFrame.width;
    return { id, kind, value, frame: insetRect(cell, gapX / 2, gapY / 2), hitFrame };
  });
}
