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
  /** Set once a lagging host has shown some of the edits in `history`. */
  readonly isCatchingUp: boolean;
  /** Set while the host has shown none of several keystrokes. A full field drops its input. */
  readonly isStalled: boolean;
  readonly verification: Verification;
  /** Until when a lagging host may not show the last edit. */
  readonly lagEndsAt: number;
  /** When to wake for a fresh snapshot. */
  readonly verifyAt: number | null;
}

/**
 * A snapshot that differs soon after an edit may predate that edit. The copy is then trusted again
 * after a pause in typing or, for `awaitsInsertion`, as soon as the host shows a new insertion.
 */
export type Verification = 'verified' | 'awaitsInsertion' | 'awaitsPause';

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
  isCatchingUp: false,
  isStalled: false,
  verification: 'verified',
  lagEndsAt: 0,
  verifyAt: null,
};

export function createShadowText(snapshot: TextSnapshot): ShadowText {
  return { ...EMPTY_SHADOW_TEXT, ...readSnapshot(snapshot) };
}

/** Whether the field is known to end with `text.before`, so that a correction may rewrite it. */
export function isReliable(text: ShadowText): boolean {
  return !text.isStalled && text.verification === 'verified';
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
  const needsSnapshot =
    before === '' || after !== text.after || before === text.before || !isReliable(text);
  return {
    before: sliceEnd(before, MAX_SNAPSHOT_LENGTH),
    after: sliceStart(after, MAX_SNAPSHOT_LENGTH),
    hasSelection: false,
    isSuspect: text.isSuspect || text.hasSelection,
    history: text.history.slice(1 - MAX_HISTORY_LENGTH).concat(pastWindow),
    isCatchingUp: text.isCatchingUp,
    isStalled: text.isStalled,
    verification: text.verification,
    lagEndsAt: pastWindow.expiresAt,
    verifyAt: needsSnapshot ? (text.verifyAt ?? time + VERIFY_DELAY_MS) : null,
  };
}

/** The proxy may lag its own notice of a change, so the text is read again shortly after. */
export function scheduleVerification(text: ShadowText, time: number): ShadowText {
  return { ...text, verifyAt: Math.min(text.verifyAt ?? Infinity, time + VERIFY_DELAY_MS) };
}

export function readSnapshot({ before, after, hasSelection }: TextSnapshot): TextWindow {
  return {
    before: sliceEnd(before ?? '', MAX_SNAPSHOT_LENGTH),
    after: sliceStart(after ?? '', MAX_SNAPSHOT_LENGTH),
    hasSelection,
  };
}
