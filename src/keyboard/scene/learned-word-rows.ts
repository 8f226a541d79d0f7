import { createAction, type CommandName } from '../command';
import { clamp, createRect } from '../layout/geometry';
import type { SheetPanel } from '../panel';
import type { Environment } from '../protocol/events';
import type { ListItem, Rect } from '../protocol/scene';
import { listLearnedForms, type LearnedWords } from '../vocabulary/learned-words';
import { LABELS, localize } from './labels';
import { createRowItem, createTextItem } from './list-items';
import type { Element, StyleName } from './theme';

const ROW_HEIGHT = 44;
const HINT_HEIGHT = 28;
const MESSAGE_HEIGHT = 64;
const BUTTON_GAP = 8;

// All 2,000 rows would be 700 KB of JSON, which the host would decode again after each deletion.
const WORD_PAGE_SIZE = 100;

/** By their key in `LABELS`. */
const BUTTONS = {
  forgetLearnedWords: { style: 'destructiveRow', command: 'toggleForgetConfirmation' },
  cancel: { style: 'row', command: 'toggleForgetConfirmation' },
  forget: { style: 'swipeButton', command: 'forgetAllWords' },
  previousWords: { style: 'row', command: 'showWordPage' },
  nextWords: { style: 'row', command: 'showWordPage' },
} as const satisfies Record<string, { style: StyleName; command: CommandName }>;

export function createLearnedWordRows(
  width: number,
  words: LearnedWords,
  { isConfirmingForget, wordPageIndex }: SheetPanel,
  environment: Environment,
): ListItem[] {
  const frame = createRect(0, 0, width, ROW_HEIGHT);
  const createMessage = (name: keyof typeof LABELS, height: number, style: StyleName): ListItem =>
    createTextItem(name, { width, height }, style, localize(LABELS[name], environment));

  if (isConfirmingForget) {
    const halfFrame = { ...frame, width: (width - BUTTON_GAP) / 2 };
    return [
      createMessage('forgetQuestion', MESSAGE_HEIGHT, 'message'),
      createRowItem([
        createRowButton('cancel', halfFrame, environment),
        createRowButton('forget', { ...halfFrame, x: width - halfFrame.width }, environment),
      ]),
    ];
  }

  // The button stays above an empty list, because it also clears the words seen once.
  const forgetRow = createRowItem([createRowButton('forgetLearnedWords', frame, environment)]);
  if (words.learned.length === 0) {
    return [
      forgetRow,
      createMessage('noLearnedWords', MESSAGE_HEIGHT, 'message'),
      createMessage('learningHint', ROW_HEIGHT, 'footnote'),
    ];
  }

  return [
    forgetRow,
    createMessage('swipeToDelete', HINT_HEIGHT, 'footnote'),
    ...createWordPage(words, wordPageIndex, frame, environment),
  ];
}

function createWordPage(
  words: LearnedWords,
  requestedIndex: number,
  frame: Rect,
  environment: Environment,
): ListItem[] {
  const lastPageIndex = Math.ceil(words.learned.length / WORD_PAGE_SIZE) - 1;
  // Deletions may have emptied the requested page.
  const pageIndex = clamp(requestedIndex, 0, lastPageIndex);
  const start = pageIndex * WORD_PAGE_SIZE;
  const deleteLabel = localize(LABELS.delete, environment);
  const createPageButton = (name: keyof typeof BUTTONS, targetIndex: number): ListItem =>
    createRowItem([createRowButton(name, frame, environment, String(targetIndex))]);
  return [
    ...(pageIndex > 0 ? [createPageButton('previousWords', pageIndex - 1)] : []),
    ...listLearnedForms(words, start, start + WORD_PAGE_SIZE).map((form) =>
      createWordRow(form, frame, deleteLabel),
    ),
    ...(pageIndex < lastPageIndex ? [createPageButton('nextWords', pageIndex + 1)] : []),
  ];
}

function createRowButton(
  name: keyof typeof BUTTONS,
  frame: Rect,
  environment: Environment,
  argument = '',
): Element {
  const { style, command } = BUTTONS[name];
  const label = localize(LABELS[name], environment);
  const action = createAction(command, argument);
  return { id: name, frame, style, label, action, accessibility: { role: 'button', label } };
}

function createWordRow(form: string, frame: Rect, deleteLabel: string): ListItem {
  const swipeAction = { label: deleteLabel, action: createAction('forgetWord', form) };
  const accessibility = { role: 'text', label: form, customActions: [swipeAction] } as const;
  return {
    ...createRowItem([{ id: `word-${form}`, frame, style: 'wordRow', label: form, accessibility }]),
    swipeAction,
  };
}
