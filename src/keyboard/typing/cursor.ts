import type { Command } from '../command';
import { getMetrics } from '../layout/metrics';
import type { KeyboardState, StepContext } from '../state';
import { splitGraphemes } from '../text/graphemes';
import { moveByGraphemes } from '../text/text-edits';
import { resetEditor } from './editor';

/** The second half of a move across a line break, which waits for the host to report the line. */
export interface PendingColumn {
  readonly direction: number;
  readonly column: number;
  readonly restoreAt: number;
}

// iOS does not report where lines wrap, so they are estimated from 17 pt body text.
const CHARACTER_WIDTH = 8;
const FIELD_MARGINS = 64;
const LINE_REPORT_DELAY_MS = 100;

/** Moves one step in the direction named by `argument`. */
export function moveCursor(
  state: KeyboardState,
  { argument }: Command,
  context: StepContext,
): KeyboardState {
  if (argument === 'left') return moveByCharacters(state, -1, context);
  if (argument === 'right') return moveByCharacters(state, 1, context);
  if (argument === 'up') return moveByLine(state, -1, context);
  if (argument === 'down') return moveByLine(state, 1, context);
  return state;
}

export function moveByCharacters(
  state: KeyboardState,
  count: number,
  context: StepContext,
): KeyboardState {
  if (count === 0) return state;
  return resetEditor(state, moveByGraphemes(state.editor.text, count, context));
}

/** `direction` is -1 for up and 1 for down. */
export function moveByLine(
  state: KeyboardState,
  direction: number,
  context: StepContext,
): KeyboardState {
  const { lineLength, column, countBefore, countAfter } = measureParagraph(state);
  if (direction < 0 && countBefore >= lineLength) {
    return moveByCharacters(state, -lineLength, context);
  }
  if (direction > 0 && column + countAfter >= lineLength) {
    return moveByCharacters(state, Math.min(lineLength, countAfter), context);
  }

  const countToNextParagraph = direction < 0 ? -countBefore - 1 : countAfter + 1;
  const crossedState = {
    ...moveByCharacters(state, countToNextParagraph, context),
    pendingColumn: {
      column: state.pendingColumn?.column ?? column,
      restoreAt: context.time + LINE_REPORT_DELAY_MS,
      direction,
    },
  };
  const { before, after } = crossedState.editor.text;
  const isLineKnown = (direction < 0 ? before : after) !== '';
  return isLineKnown ? restoreColumn(crossedState, context) : crossedState;
}

/** Moves from the near end of the line just entered to the column that the cursor had. */
export function restoreColumn(state: KeyboardState, context: StepContext): KeyboardState {
  const { pendingColumn } = state;
  if (pendingColumn === null) return state;
  const { column, countAfter } = measureParagraph(state);
  const count =
    pendingColumn.direction < 0
      ? Math.min(0, pendingColumn.column - column)
      : Math.min(pendingColumn.column, countAfter);
  return moveByCharacters({ ...state, pendingColumn: null }, count, context);
}

/** Counts in grapheme clusters, within the paragraph that holds the cursor. */
interface ParagraphPosition {
  readonly lineLength: number;
  readonly column: number;
  readonly countBefore: number;
  readonly countAfter: number;
}

function measureParagraph({ editor, environment }: KeyboardState): ParagraphPosition {
  const { before, after } = editor.text;
  const lineLength = Math.floor((getMetrics(environment).width - FIELD_MARGINS) / CHARACTER_WIDTH);
  const countBefore = splitGraphemes(before.slice(before.lastIndexOf('\n') + 1)).length;
  const countAfter = splitGraphemes(after.split('\n', 1)[0]).length;
  return { lineLength, column: countBefore % lineLength, countBefore, countAfter };
}
