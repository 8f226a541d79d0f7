export { startEmbeddedKeyboard } from './embedded-keyboard';
export * from './records';
export * from './scene-queries';
export * from './simulator';
export * from './typist';
