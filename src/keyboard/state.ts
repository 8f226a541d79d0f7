import type { Engine, Suggestions } from '../contract/engine';
import type { Settings } from '../contract/settings';
import type { RecentEmoji } from './emoji/recent-emoji';
import type { Gesture } from './gestures/gesture';
import type { Layer } from './layout/key';
import type { Panel } from './panel';
import type { Effect } from './protocol/effects';
import type { Environment, FieldTraits, StartOptions } from './protocol/events';
import { loadRecords, type Storage } from './storage/records';
import type { PendingColumn } from './typing/cursor';
import { EMPTY_EDITOR, type Editor } from './typing/editor';
import { RELEASED_SHIFT, type Shift } from './typing/shift';
import type { LearnedWords } from './vocabulary/learned-words';
import { EMPTY_SYSTEM_LEXICON, type SystemLexicon } from './vocabulary/system-lexicon';

/** The state that belongs to one field. It is replaced whole, so nothing reaches the next field. */
interface FieldState {
  readonly field: FieldTraits;
  readonly editor: Editor;
  readonly layer: Layer;
  readonly shift: Shift;
  readonly panel: Panel | null;
  readonly gesture: Gesture | null;
  readonly pendingColumn: PendingColumn | null;
}

export interface KeyboardState extends FieldState {
  readonly environment: Environment;
  readonly settings: Settings;
  readonly learnedWords: LearnedWords;
  readonly recentEmoji: readonly RecentEmoji[];
  readonly storage: Storage;
  readonly systemLexicon: SystemLexicon;
  /** Positive while the user has recently typed more diacritics than the keyboard has added. */
  readonly typedDiacriticScore: number;
}

/** What a transition may use besides the state. It lives for one step. */
export interface StepContext {
  readonly time: number;
  readonly engine: Engine | null;
  /** The step's output. Transitions append to it. */
  readonly effects: Effect[];
  /** Memoized. Returns null when there is no engine. */
  getSuggestions(state: KeyboardState): Suggestions | null;
}

const DEFAULT_FIELD: FieldTraits = {
  kind: 'text',
  capitalization: 'none',
  allowsCorrection: true,
  returnKey: 'return',
};

export function createInitialState({ environment, records }: StartOptions): KeyboardState {
  return {
    ...createFieldState(DEFAULT_FIELD),
    ...loadRecords(records),
    environment,
    systemLexicon: EMPTY_SYSTEM_LEXICON,
    typedDiacriticScore: 0,
  };
}

export function createFieldState(field: FieldTraits): FieldState {
  return {
    field,
    editor: EMPTY_EDITOR,
    layer: getDefaultLayer(field),
    shift: RELEASED_SHIFT,
    panel: null,
    gesture: null,
    pendingColumn: null,
  };
}

export function getDefaultLayer(field: FieldTraits): Layer {
  return field.kind === 'number' ? 'numbers' : 'letters';
}
