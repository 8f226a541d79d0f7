import { createAction } from '../command';
import { createRect } from '../layout/geometry';
import type { SheetPanel } from '../panel';
import type { Environment } from '../protocol/events';
import type { Action, ListItem, Rect } from '../protocol/scene';
import { listLearnedForms, type LearnedWords } from '../vocabulary/learned-words';
import { LABELS, localize } from './labels';
import { createRowItem, createTextItem } from './list-items';
import type { Element, StyleName } from './theme';

const ROW_HEIGHT = 44;
const HINT_HEIGHT = 28;
const MESSAGE_HEIGHT = 64;
const BUTTON_GAP = 8;

/** By their key in `LABELS`. */
const BUTTONS = {
  forgetLearnedWords: { style: 'destructiveRow', action: createAction('toggleForgetConfirmation') },
  cancel: { style: 'row', action: createAction('toggleForgetConfirmation') },
  forget: { style: 'swipeButton', action: createAction('forgetAllWords') },
  showMore: { style: 'row', action: createAction('showMoreWords') },
} as const satisfies Record<string, { style: StyleName; action: Action }>;

export function createLearnedWordRows(
  width: number,
  words: LearnedWords,
  { isConfirmingForget, visibleWordCount }: SheetPanel,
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

  const deleteLabel = localize(LABELS.delete, environment);
  const hasMoreWords = words.learned.length > visibleWordCount;
  return [
    forgetRow,
    createMessage('swipeToDelete', HINT_HEIGHT, 'footnote'),
    ...listLearnedForms(words, visibleWordCount).map((form) =>
      createWordRow(form, frame, deleteLabel),
    ),
    ...(hasMoreWords ? [createRowItem([createRowButton('showMore', frame, environment)])] : []),
  ];
}

function createRowButton(
  name: keyof typeof BUTTONS,
  frame: Rect,
  environment: Environment,
): Element {
  const label = localize(LABELS[name], environment);
  return { ...BUTTONS[name], id: name, frame, label, accessibility: { role: 'button', label } };
}

function createWordRow(form: string, frame: Rect, deleteLabel: string): ListItem {
  const swipeAction = { label: deleteLabel, action: createAction('forgetWord', form) };
  const accessibility = { role: 'text', label: form, customActions: [swipeAction] } as const;
  return {
    ...createRowItem([{ id: `word-${form}`, frame, style: 'wordRow', label: form, accessibility }]),
    swipeAction,
  };
}
