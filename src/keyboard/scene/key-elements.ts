import type { LocalizedText } from '../../contract/language';
import { createAction } from '../command';
import { createRect } from '../layout/geometry';
import { getKeyCommand, type Key, type KeyKind, type Layer } from '../layout/key';
import { getAlternates } from '../layout/rows';
import type { Environment, ReturnKeyKind } from '../protocol/events';
import type { Action, IconName, NamedAction } from '../protocol/scene';
import { applyShift, type ShiftMode } from '../typing/shift';
import { CURSOR_LABELS, LABELS, LAYER_LABELS, localize, RETURN_KEY_LABELS } from './labels';
import type { Element, StyleName } from './theme';

/** The inputs of a key's appearance, other than the layout. */
export interface KeyDisplay {
  readonly environment: Environment;
  readonly shiftMode: ShiftMode;
  readonly returnKey: ReturnKeyKind;
}

/** What a key or bar button shows. Without `icon` and `label`, it shows its name. */
export interface Face {
  readonly style: StyleName;
  readonly name: LocalizedText;
  readonly icon?: IconName;
  readonly label?: string;
  readonly isSelected?: boolean;
}

const LAYER_SYMBOLS: Readonly<Record<Layer, string>> = {
  letters: 'ABC',
  numbers: '123',
  symbols: '#+=',
};

const SHIFT_FACES: Readonly<Record<ShiftMode, Face>> = {
  off: { style: 'iconKey', icon: 'shift', name: LABELS.shift, isSelected: false },
  once: { style: 'activeShiftKey', icon: 'shift.fill', name: LABELS.shift, isSelected: true },
  locked: {
    style: 'activeShiftKey',
    icon: 'capslock.fill',
    name: LABELS.capsLock,
    isSelected: true,
  },
};

const FIXED_FACES: Readonly<Partial<Record<KeyKind, Face>>> = {
  space: { style: 'spaceKey', name: LABELS.space },
  search: { style: 'functionKey', name: LABELS.searchEmoji },
  letters: getLayerFace('letters'),
  backspace: { style: 'iconKey', icon: 'delete.left', name: LABELS.delete },
  globe: { style: 'iconKey', icon: 'globe', name: LABELS.nextKeyboard },
  emoji: { style: 'iconKey', icon: 'face.smiling', name: LABELS.emoji },
  dismiss: { style: 'iconKey', icon: 'keyboard.chevron.compact.down', name: LABELS.hideKeyboard },
};

const HINT_HEIGHT = 16;

export function createKeyElements(keys: readonly Key[], display: KeyDisplay): Element[] {
  return [...keys.map((key) => createKeyElement(key, display)), ...createHints(keys)];
}

export function createTrackpadElements(keys: readonly Key[]): Element[] {
  return keys.map(({ id, frame }) => ({ id, frame, style: 'trackpadKey' }));
}

export function createKeyElement(key: Key, display: KeyDisplay): Element {
  const button = createButton(key, getFace(key, display), display.environment);
  const customActions = getCustomActions(key, display);
  return {
    ...button,
    accessibility: {
      ...button.accessibility,
      role: 'key',
      customActions: customActions.length > 0 ? customActions : undefined,
    },
  };
}

export function createButton(
  key: Key,
  { style, name, icon, label, isSelected }: Face,
  environment: Environment,
): Element & Required<Pick<Element, 'accessibility'>> {
  const localizedName = localize(name, environment);
  return {
    id: key.id,
    frame: key.frame,
    style,
    icon,
    label: icon === undefined ? (label ?? localizedName) : undefined,
    action: getKeyAction(key),
    accessibility: { role: 'button', label: localizedName, isSelected },
  };
}

export function getKeyAction(key: Key): Action {
  const { name, argument } = getKeyCommand(key);
  return createAction(name, argument);
}

function getFace({ kind, value }: Key, { shiftMode, returnKey }: KeyDisplay): Face {
  if (kind === 'shift') return SHIFT_FACES[shiftMode];
  if (kind === 'layer') return getLayerFace(value as Layer);
  if (kind === 'return') return getReturnFace(returnKey);
  const character = applyShift(value, shiftMode);
  return FIXED_FACES[kind] ?? { style: 'characterKey', name: { en: character, ro: character } };
}

function getLayerFace(layer: Layer): Face {
  return { style: 'functionKey', label: LAYER_SYMBOLS[layer], name: LAYER_LABELS[layer] };
}

function getReturnFace(returnKey: ReturnKeyKind): Face {
  const name = RETURN_KEY_LABELS[returnKey];
  if (returnKey === 'return') return { style: 'iconKey', icon: 'return', name };
  return { style: returnKey === 'next' ? 'functionKey' : 'actionKey', name };
}

function getCustomActions(key: Key, { environment, shiftMode }: KeyDisplay): NamedAction[] {
  switch (key.kind) {
    case 'character':
      return getAlternates(key.value).map((alternate) => ({
        label: applyShift(alternate, shiftMode),
        action: createAction('typeCharacter', alternate),
      }));
    case 'space':
      return Object.entries(CURSOR_LABELS).map(([direction, name]) => ({
        label: localize(name, environment),
        action: createAction('moveCursor', direction),
      }));
    case 'shift':
      return [{ label: localize(LABELS.capsLock, environment), action: createAction('lockShift') }];
    case 'backspace':
      return [
        { label: localize(LABELS.deleteWord, environment), action: createAction('deleteWord') },
      ];
    default:
      return [];
  }
}

/** Marks comma and period with their long-press character, where the layer has no key for it. */
function createHints(keys: readonly Key[]): Element[] {
  return keys
    .filter(({ value }) => value === ',' || value === '.')
    .map(({ id, frame, value }): Element => ({
      id: `hint-${id}`,
      frame: createRect(frame.x, frame.y + 2, frame.width, HINT_HEIGHT),
      style: 'keyHint',
      label: getAlternates(value)[0],
    }))
    .filter((hint) => !keys.some(({ value }) => value === hint.label));
}
