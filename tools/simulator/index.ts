export { startEmbeddedKeyboard } from './embedded-keyboard';
export * from './scene-queries';
export * from './simulator';
export * from './typist';
