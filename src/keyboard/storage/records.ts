import type { RecordName, StartOptions } from '../protocol/events';
import type { KeyboardState, StepContext } from '../state';
import type { LearnedWords } from '../vocabulary/learned-words';
import { CODECS } from './codecs';
import { formatRecord, parseRecord } from './record-format';

export interface Storage {
  /** Records that were unreadable or written by a newer version. Their changes stay in memory. */
  readonly readOnlyRecords: readonly RecordName[];
  readonly saveLearnedWordsAt: number | null;
}

// The record is about 100 KB when full, so it crosses the bridge on a wake, not on each word.
const SAVE_DELAY_MS = 5000;

export function loadRecords(
  records: StartOptions['records'],
): Pick<KeyboardState, RecordName | 'storage'> {
  const readOnlyRecords: RecordName[] = [];

  function loadRecord<Name extends RecordName>(name: Name): KeyboardState[Name] {
    const record = records[name];
    const codec = CODECS[name];
    if (record.status === 'unreadable') readOnlyRecords.push(name);
    if (record.status !== 'present') return codec.decode([]);
    const { schemaVersion, lines } = parseRecord(record.value);
    if (schemaVersion !== null && schemaVersion > codec.schemaVersion) readOnlyRecords.push(name);
    return codec.decode(lines);
  }

  return {
    settings: loadRecord('settings'),
    learnedWords: loadRecord('learnedWords'),
    recentEmoji: loadRecord('recentEmoji'),
    storage: { readOnlyRecords, saveLearnedWordsAt: null },
  };
}

export function saveRecord(
  state: KeyboardState,
  name: RecordName,
  context: StepContext,
): KeyboardState {
  if (!state.storage.readOnlyRecords.includes(name)) {
    context.effects.push({ type: 'save', record: name, value: encodeRecord(name, state[name]) });
  }
  if (name !== 'learnedWords') return state;
  return { ...state, storage: { ...state.storage, saveLearnedWordsAt: null } };
}

/** Replaces the learned words and schedules their save. */
export function setLearnedWords(
  state: KeyboardState,
  learnedWords: LearnedWords,
  time: number,
): KeyboardState {
  const saveLearnedWordsAt = state.storage.saveLearnedWordsAt ?? time + SAVE_DELAY_MS;
  return { ...state, learnedWords, storage: { ...state.storage, saveLearnedWordsAt } };
}

function encodeRecord<Name extends RecordName>(name: Name, value: KeyboardState[Name]): string {
  const codec = CODECS[name];
  return formatRecord(codec.schemaVersion, codec.encode(value));
}
