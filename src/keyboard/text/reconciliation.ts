/** Compares the host's snapshots with the shadow copy. */

import { MAX_SNAPSHOT_LENGTH, type TextSnapshot } from '../protocol/events';
import {
  createShadowText,
  readSnapshot,
  type ShadowText,
  type TextWindow,
  type Verification,
} from './shadow-text';

interface SnapshotOrigin {
  readonly time: number;
  /** Whether the snapshot came with the host's notice of a change. */
  readonly isChangeReported: boolean;
}

/** Returns the copy updated by `snapshot`, or null if something else changed the text or cursor. */
export function reconcileSnapshot(
  text: ShadowText,
  snapshot: TextSnapshot,
  { time, isChangeReported }: SnapshotOrigin,
): ShadowText | null {
  const reported = readSnapshot(snapshot);
  const pastIndex = text.history.findIndex(
    (past) => time < past.expiresAt && isViewOf(reported, past),
  );
  if (isViewOf(reported, text)) {
    // After a change, reported or suspected, the cursor may be elsewhere, behind the same suffix.
    const mayHaveChanged = isChangeReported || text.verification !== 'verified';
    const before = mayHaveChanged ? reported.before : text.before;
    // A letter typed and deleted leaves the same text, so the host may yet report the letter.
    return pastIndex < 0 ? confirmText(text, before, time) : { ...text, before };
  }
  // A reported return to earlier text may also be an edit by the app, such as a quick Send.
  if (pastIndex >= 0)
    return recordLag(isChangeReported ? requireVerification(text) : text, pastIndex);

  // A nil context during typing is ignored, and `history` is kept to recognize lag.
  const isNil = reported.before === '' && snapshot.hasText && !reported.hasSelection;
  if (isNil && !isChangeReported && time < text.lagEndsAt) return requireVerification(text);

  // More text at the start is a paste, unless it only refills a context or the snapshot's window.
  const isRefill = !isChangeReported || reported.before.length >= MAX_SNAPSHOT_LENGTH - 1;
  return isRefill && isViewOf(text, reported) ? confirmText(text, reported.before, time) : null;
}

/** Replaces the copy with a snapshot that `reconcileSnapshot` rejected. */
export function adoptSnapshot(
  text: ShadowText,
  snapshot: TextSnapshot,
  origin: SnapshotOrigin,
): ShadowText {
  const verification = selectVerification(text, snapshot, origin);
  return {
    ...createShadowText(snapshot),
    isSuspect: text.isSuspect && snapshot.hasText,
    verification,
    lagEndsAt: text.lagEndsAt,
    verifyAt: verification === 'verified' ? null : text.lagEndsAt,
  };
}

function requireVerification(text: ShadowText): ShadowText {
  const verification = text.verification === 'verified' ? 'awaitsInsertion' : text.verification;
  return { ...text, verification, verifyAt: text.lagEndsAt };
}

function selectVerification(
  text: ShadowText,
  { hasText }: TextSnapshot,
  { time, isChangeReported }: SnapshotOrigin,
): Verification {
  if (time >= text.lagEndsAt) return 'verified';
  if (isChangeReported || text.verification === 'awaitsPause') return text.verification;
  // A host that missed one insertion lags, and could seem to show the next one by coincidence.
  // An empty field is no such sign: Send may clear it without a callback.
  return hasText && wasLastEditInsertion(text) ? 'awaitsPause' : 'awaitsInsertion';
}

/** Whether `view` is `text`, possibly without its start. An empty side confirms no other text. */
function isViewOf(view: TextWindow, text: TextWindow): boolean {
  return (
    view.hasSelection === text.hasSelection &&
    view.after === text.after &&
    (view.before === '' ? text.before === '' : text.before.endsWith(view.before))
  );
}

/** The host has reported `text.history[pastIndex]`. */
function recordLag(text: ShadowText, pastIndex: number): ShadowText {
  const { expiresAt } = text.history[pastIndex];
  const isCatchingUp = text.isCatchingUp || pastIndex > 0;
  const isStalled = !isCatchingUp && text.history.some((past) => past.expiresAt > expiresAt);
  return { ...text, isCatchingUp, isStalled, verifyAt: expiresAt };
}

function confirmText(text: ShadowText, before: string, time: number): ShadowText {
  const { verification, history, lagEndsAt } = text;
  if (verification === 'verified' && before === text.before && history.length === 0) return text;
  // Only an insertion counts: during a run of deletions, a stale snapshot matches a stale copy.
  const isVerified =
    verification === 'verified' ||
    time >= lagEndsAt ||
    (verification === 'awaitsInsertion' && wasLastEditInsertion(text));
  if (!isVerified) return { ...text, before, verifyAt: lagEndsAt };
  return {
    ...text,
    before,
    history: [],
    isCatchingUp: false,
    isStalled: false,
    verification: 'verified',
  };
}

function wasLastEditInsertion({ before, after, history }: ShadowText): boolean {
  const past = history.at(-1);
  return past !== undefined && past.after === after && !past.before.includes(before);
}
