import type { Command } from '../command';
import { getLayout } from '../layout/layout';
import { getMetrics } from '../layout/metrics';
import { layOutPopup } from '../layout/popup';
import { closeTonePicker } from '../panel';
import type { KeyboardState, StepContext } from '../state';
import { saveRecord } from '../storage/records';
import { sliceStart } from '../text/graphemes';
import { finishWord } from '../typing/finish-word';
import { invalidateUndo } from '../typing/undo';
import { formatEmoji, getEmojiCatalog, hasSkinTones, parseEmoji } from './catalog';
import { EMOJI_CATEGORIES } from './categories';
import { addRecentEmoji } from './recent-emoji';
import { SKIN_TONES } from './skin-tones';

const MAX_QUERY_LENGTH = 24;

export function showEmoji(state: KeyboardState, { argument }: Command): KeyboardState {
  const defaultCategory = state.recentEmoji.length > 0 ? 'recent' : 'smileys';
  const category = EMOJI_CATEGORIES.find((candidate) => candidate === argument) ?? defaultCategory;
  return {
    ...state,
    panel: { type: 'emoji', category, recentEmoji: state.recentEmoji, tonePicker: null },
  };
}

export function showTonePicker(state: KeyboardState, { argument, anchor }: Command): KeyboardState {
  const { panel, environment } = state;
  const emoji = parseEmoji(getEmojiCatalog(environment.emojiVersion), argument)?.emoji;
  if (panel?.type !== 'emoji' || emoji === undefined || !hasSkinTones(emoji)) return state;
  const tonePicker = layOutPopup(
    'tone',
    SKIN_TONES.map((skinTone) => formatEmoji({ emoji, skinTone })),
    anchor ?? getLayout(state).listFrame,
    getMetrics(environment),
  );
  return { ...state, panel: { ...panel, tonePicker } };
}

export function insertEmoji(
  initialState: KeyboardState,
  { argument }: Command,
  context: StepContext,
): KeyboardState {
  const tonedEmoji = parseEmoji(getEmojiCatalog(initialState.environment.emojiVersion), argument);
  if (tonedEmoji === null) return initialState;
  const state = {
    // Backspace after an emoji means the emoji, even if it finished a word that changed.
    ...invalidateUndo(finishWord(initialState, formatEmoji(tonedEmoji), context)),
    panel: closeTonePicker(initialState.panel),
  };
  if (state.field.kind === 'password') return state;
  const recentEmoji = addRecentEmoji(state.recentEmoji, tonedEmoji, context.time);
  return saveRecord({ ...state, recentEmoji }, 'recentEmoji', context);
}

export function startSearch(state: KeyboardState): KeyboardState {
  return {
    ...state,
    layer: 'letters',
    panel: { type: 'search', query: '', recentEmoji: state.recentEmoji },
  };
}

export function editQuery(state: KeyboardState, edit: (query: string) => string): KeyboardState {
  if (state.panel?.type !== 'search') return state;
  const query = sliceStart(edit(state.panel.query).trimStart(), MAX_QUERY_LENGTH);
  return { ...state, panel: { ...state.panel, query } };
}
