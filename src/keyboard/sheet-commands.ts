import {
  CHOICE_SETTINGS,
  TOGGLE_SETTINGS,
  type ChoiceKey,
  type Settings,
} from '../contract/settings';
import type { Command } from './command';
import { SHEET_PAGES, type SheetPanel } from './panel';
import type { KeyboardState, StepContext } from './state';
import { saveRecord } from './storage/records';
import { NO_LEARNED_WORDS, removeLearnedWord } from './vocabulary/learned-words';

export function showSheet(state: KeyboardState, { argument }: Command): KeyboardState {
  const page = SHEET_PAGES.find((candidate) => candidate === argument) ?? 'settings';
  return {
    ...state,
    panel: { type: 'sheet', page, wordPageIndex: 0, isConfirmingForget: false },
  };
}

export function toggleSetting(
  state: KeyboardState,
  { argument }: Command,
  context: StepContext,
): KeyboardState {
  const key = TOGGLE_SETTINGS.find((setting) => setting.key === argument)?.key;
  if (key === undefined) return state;
  return changeSettings(state, { ...state.settings, [key]: !state.settings[key] }, context);
}

/** Returns the argument of the `chooseSetting` command. */
export function formatChoice(key: ChoiceKey, value: Settings[ChoiceKey]): string {
  return `${key}-${value}`;
}

export function chooseSetting(
  state: KeyboardState,
  { argument }: Command,
  context: StepContext,
): KeyboardState {
  for (const { key, options } of CHOICE_SETTINGS) {
    const option = options.find(({ value }) => formatChoice(key, value) === argument);
    if (option) return changeSettings(state, { ...state.settings, [key]: option.value }, context);
  }
  return state;
}

export function showWordPage(state: KeyboardState, { argument }: Command): KeyboardState {
  const wordPageIndex = Number(argument);
  return Number.isInteger(wordPageIndex) ? updateSheet(state, () => ({ wordPageIndex })) : state;
}

export function forgetWord(
  state: KeyboardState,
  { argument }: Command,
  context: StepContext,
): KeyboardState {
  const learnedWords = removeLearnedWord(state.learnedWords, argument);
  return saveRecord({ ...state, learnedWords }, 'learnedWords', context);
}

export function toggleForgetConfirmation(state: KeyboardState): KeyboardState {
  return updateSheet(state, (sheet) => ({ isConfirmingForget: !sheet.isConfirmingForget }));
}

export function forgetAllWords(state: KeyboardState, context: StepContext): KeyboardState {
  const confirmedState = updateSheet(state, () => ({ isConfirmingForget: false }));
  return saveRecord({ ...confirmedState, learnedWords: NO_LEARNED_WORDS }, 'learnedWords', context);
}

function changeSettings(
  state: KeyboardState,
  settings: Settings,
  context: StepContext,
): KeyboardState {
  context.effects.push({ type: 'settingsChanged', settings });
  return saveRecord({ ...state, settings }, 'settings', context);
}

function updateSheet(
  state: KeyboardState,
  getChanges: (sheet: SheetPanel) => Partial<SheetPanel>,
): KeyboardState {
  const { panel } = state;
  return panel?.type === 'sheet' ? { ...state, panel: { ...panel, ...getChanges(panel) } } : state;
}
