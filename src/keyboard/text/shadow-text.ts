import { MAX_SNAPSHOT_LENGTH, type TextSnapshot } from '../protocol/events';
import { sliceEnd, sliceStart } from './graphemes';

/** The text around the cursor. An empty side may also be unknown. */
export interface TextWindow {
  readonly before: string;
  readonly after: string;
  readonly hasSelection: boolean;
}

/** The keyboard's own copy of the text, which the host's snapshots confirm or contradict. */
export interface ShadowText extends TextWindow {
  /** Set once a selection is deleted: iOS may then report letters that are no longer there. */
  readonly isSuspect: boolean;
  /** The text before each unconfirmed edit, oldest first. A lagging host may still report it. */
  readonly history: readonly PastWindow[];
  /** Set while the host is more than one keystroke behind. It may be dropping the input. */
  readonly isStalled: boolean;
  /** When to wake for a fresh snapshot. */
  readonly verifyAt: number | null;
}

interface PastWindow extends TextWindow {
  readonly expiresAt: number;
}

const MAX_HOST_LAG_MS = 500;
const MAX_HISTORY_LENGTH = 8;
// iOS refills an exhausted context after about 30 ms.
const VERIFY_DELAY_MS = 50;

export const EMPTY_SHADOW_TEXT: ShadowText = {
  before: '',
  after: '',
  hasSelection: false,
  isSuspect: false,
  history: [],
  isStalled: false,
  verifyAt: null,
};

export function createShadowText(snapshot: TextSnapshot): ShadowText {
  return { ...EMPTY_SHADOW_TEXT, ...readSnapshot(snapshot) };
}

/** Records the result of the keyboard's own edit. */
export function recordEdit(
  text: ShadowText,
  { before, after }: Pick<TextWindow, 'before' | 'after'>,
  time: number,
): ShadowText {
  const pastWindow: PastWindow = {
    before: text.before,
    after: text.after,
    hasSelection: text.hasSelection,
    expiresAt: time + MAX_HOST_LAG_MS,
  };
  const needsMoreContext = before === '' || after !== text.after || before === text.before;
  return {
    before: sliceEnd(before, MAX_SNAPSHOT_LENGTH),
    after: sliceStart(after, MAX_SNAPSHOT_LENGTH),
    hasSelection: false,
    isSuspect: text.isSuspect || text.hasSelection,
    history: text.history.slice(1 - MAX_HISTORY_LENGTH).concat(pastWindow),
    isStalled: text.isStalled,
    verifyAt: needsMoreContext ? (text.verifyAt ?? time + VERIFY_DELAY_MS) : null,
  };
}

/** Returns the copy updated by `snapshot`, or null if something else changed the text or cursor. */
export function reconcileSnapshot(
  text: ShadowText,
  snapshot: TextSnapshot,
  { time, isChangeReported }: { readonly time: number; readonly isChangeReported: boolean },
): ShadowText | null {
  const reported = readSnapshot(snapshot);
  if (isViewOf(reported, text)) {
    // After a reported change the cursor may be elsewhere, behind the same suffix.
    return confirmText(text, isChangeReported ? reported.before : text.before);
  }

  const pastWindow = text.history
    .filter((past) => time < past.expiresAt && isViewOf(reported, past))
    .pop();
  if (pastWindow !== undefined) {
    const isStalled = pastWindow.expiresAt < text.history[text.history.length - 1].expiresAt;
    return { ...text, isStalled, verifyAt: pastWindow.expiresAt };
  }

  // More text at the start is a paste, unless it only refills a context or the snapshot's window.
  const isRefill = !isChangeReported || reported.before.length >= MAX_SNAPSHOT_LENGTH - 1;
  return isRefill && isViewOf(text, reported) ? confirmText(text, reported.before) : null;
}

function readSnapshot({ before, after, hasSelection }: TextSnapshot): TextWindow {
  return {
    before: sliceEnd(before ?? '', MAX_SNAPSHOT_LENGTH),
    after: sliceStart(after ?? '', MAX_SNAPSHOT_LENGTH),
    hasSelection,
  };
}

/** Whether `view` is `text`, possibly without its start. An empty side confirms no other text. */
function isViewOf(view: TextWindow, text: TextWindow): boolean {
  return (
    view.hasSelection === text.hasSelection &&
    view.after === text.after &&
    (view.before === '' ? text.before === '' : text.before.endsWith(view.before))
  );
}

function confirmText(text: ShadowText, before: string): ShadowText {
  const isUnchanged = before === text.before && text.history.length === 0;
  return isUnchanged ? text : { ...text, before, history: [], isStalled: false };
}
