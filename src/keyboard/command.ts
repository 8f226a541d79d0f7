import type { Point } from './layout/geometry';
import type { Action, Rect } from './protocol/scene';
import { sanitizeText } from './text/sanitize-text';

const COMMAND_NAMES = [
  'typeCharacter',
  'typeSpace',
  'typeReturn',
  'deleteCharacter',
  'deleteWord',
  'acceptSuggestion',
  'moveCursor',
  'toggleShift',
  'lockShift',
  'showLayer',
  'switchKeyboard',
  'dismissKeyboard',
  'showEmoji',
  'showTonePicker',
  'startSearch',
  'insertEmoji',
  'showSheet',
  'closePanel',
  'toggleSetting',
  'chooseSetting',
  'showWordPage',
  'forgetWord',
  'toggleForgetConfirmation',
  'forgetAllWords',
] as const;

export type CommandName = (typeof COMMAND_NAMES)[number];

/** What the user asks for, whether by touch, assistive technology or a physical key. */
export interface Command {
  readonly name: CommandName;
  /** Unvalidated, since it may come from a host. Empty for commands that take none. */
  readonly argument: string;
  /** Where the finger landed. */
  readonly point?: Point;
  /** The frame of the long-pressed list element. */
  readonly anchor?: Rect;
}

export function createAction(name: CommandName, argument = ''): Action {
  return `${name}:${argument}`;
}

export function parseAction(action: Action): Command | null {
  const name = COMMAND_NAMES.find((candidate) => action.startsWith(createAction(candidate)));
  if (name === undefined) return null;
  return { name, argument: sanitizeText(action.slice(createAction(name).length)) };
}

export function mapHardwareKey(key: string): Command {
  if (key === ' ') return { name: 'typeSpace', argument: '' };
  if (key === '\n') return { name: 'typeReturn', argument: '' };
  if (key === '\b') return { name: 'deleteCharacter', argument: '' };
  return { name: 'typeCharacter', argument: sanitizeText(key) };
}
