export { createKeyboard, type Keyboard } from './keyboard';
export type * from './protocol/effects';
export * from './protocol/events';
export type * from './protocol/scene';
export { splitGraphemes } from './text/graphemes';
export * from './text/text-buffer';
