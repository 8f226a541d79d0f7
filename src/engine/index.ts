export { openEngine } from './engine';
