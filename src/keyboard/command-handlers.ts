import type { Command, CommandName } from './command';
import {
  editQuery,
  insertEmoji,
  showEmoji,
  showTonePicker,
  startSearch,
} from './emoji/emoji-commands';
import { LAYERS } from './layout/key';
import {
  chooseSetting,
  forgetAllWords,
  forgetWord,
  showSheet,
  showWordPage,
  toggleForgetConfirmation,
  toggleSetting,
} from './sheet-commands';
import type { KeyboardState, StepContext } from './state';
import { dropLastGraphemes } from './text/graphemes';
import { acceptSuggestion } from './typing/accept-suggestion';
import { moveCursor } from './typing/cursor';
import { deleteCharacter, deleteWord } from './typing/deletion';
import { typeCharacter, typeReturn, typeSpace } from './typing/insertion';
import { toggleShift } from './typing/shift';
import { invalidateUndo } from './typing/undo';

type Handler = (state: KeyboardState, command: Command, context: StepContext) => KeyboardState;

const HANDLERS: Readonly<Record<CommandName, Handler>> = {
  typeCharacter,
  typeSpace: (state, _, context) => typeSpace(state, context),
  typeReturn: (state, _, context) => typeReturn(state, context),
  deleteCharacter: (state, _, context) => deleteCharacter(state, context),
  deleteWord: (state, _, context) => deleteWord(state, context),
  acceptSuggestion,
  moveCursor,
  toggleShift: (state, _, { time }) => ({ ...state, shift: toggleShift(state.shift, time) }),
  lockShift: (state) => ({ ...state, shift: { ...state.shift, mode: 'locked' } }),
  showLayer,
  switchKeyboard: createEffectHandler('switchKeyboard'),
  dismissKeyboard: createEffectHandler('dismissKeyboard'),
  showEmoji,
  showTonePicker,
  startSearch,
  insertEmoji,
  showSheet,
  closePanel,
  toggleSetting,
  chooseSetting,
  showWordPage,
  forgetWord,
  toggleForgetConfirmation,
  forgetAllWords: (state, _, context) => forgetAllWords(state, context),
};

/** During emoji search, the typing keys edit the query instead of the field. */
const SEARCH_HANDLERS: Readonly<Record<CommandName, Handler>> = {
  ...HANDLERS,
  typeCharacter: (state, { argument }) => editQuery(state, (query) => query + argument),
  typeSpace: (state) => editQuery(state, (query) => `${query} `),
  typeReturn: closePanel,
  toggleShift: (state) => state,
  deleteCharacter: (state) => editQuery(state, (query) => dropLastGraphemes(query, 1)),
  deleteWord: (state) => editQuery(state, () => ''),
};

export function runCommand(
  state: KeyboardState,
  command: Command,
  context: StepContext,
): KeyboardState {
  const handlers = state.panel?.type === 'search' ? SEARCH_HANDLERS : HANDLERS;
  let nextState = command.name === 'deleteCharacter' ? state : invalidateUndo(state);
  if (nextState.pendingColumn !== null) nextState = { ...nextState, pendingColumn: null };
  nextState = handlers[command.name](nextState, command, context);
  // A finger that is still down holds a key of the previous panel.
  return nextState.panel?.type === state.panel?.type ? nextState : { ...nextState, gesture: null };
}

function showLayer(state: KeyboardState, { argument }: Command): KeyboardState {
  return { ...state, layer: LAYERS.find((layer) => layer === argument) ?? state.layer };
}

function closePanel(state: KeyboardState): KeyboardState {
  return { ...state, panel: null, layer: 'letters' };
}

function createEffectHandler(type: 'switchKeyboard' | 'dismissKeyboard'): Handler {
  return (state, _, { effects }) => {
    effects.push({ type });
    return state;
  };
}
