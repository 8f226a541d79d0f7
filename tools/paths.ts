import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

export const PROJECT_CORPUS_PATH = path.join(PROJECT_ROOT, 'data/corpus/ro-sentences.tsv');
export const STATISTICS_DIRECTORY = path.join(PROJECT_ROOT, 'data/statistics');
export const WORD_LIST_DIRECTORY = path.join(PROJECT_ROOT, 'data/words');

export const BUILD_DIRECTORY = path.join(PROJECT_ROOT, 'build');
export const DICTIONARY_DIRECTORY = path.join(BUILD_DIRECTORY, 'dictionary');
export const DICTIONARY_PATH = path.join(DICTIONARY_DIRECTORY, 'dictionary.bin');
export const MANIFEST_PATH = path.join(DICTIONARY_DIRECTORY, 'manifest.json');
export const BUNDLE_PATH = path.join(BUILD_DIRECTORY, 'embedded/keyboard.js');
