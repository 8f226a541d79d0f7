export type * from './protocol/effects';
export * from './protocol/events';
export type * from './protocol/scene';
export * from './text/text-buffer';
