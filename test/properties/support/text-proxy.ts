import fc from 'fast-check';
import { createSnapshot, type TextBuffer, type TextSnapshot } from '../../../src/keyboard';
import { sliceEnd, sliceStart } from '../../../src/keyboard/text/graphemes';

/** The ways in which iOS's text proxy misreports a field. */
export interface ProxyFaults {
  /** The most code units reported on each side of the cursor. */
  readonly maxLength?: number;
  /** Reports only the cursor's line, and nil for an empty side. */
  readonly stopsAtLineBreaks?: boolean;
  /** Every `nilInterval`-th snapshot is nil on both sides. */
  readonly nilInterval?: number;
  /** A change stays invisible for this long. */
  readonly lagMs?: number;
}

export const proxyFaults: fc.Arbitrary<ProxyFaults> = fc.record(
  {
    maxLength: fc.constantFrom(40, 12, 4),
    stopsAtLineBreaks: fc.constant(true),
    nilInterval: fc.constantFrom(23, 7, 1),
    lagMs: fc.constantFrom(30, 200, 400),
  },
  { requiredKeys: [], noNullPrototype: true },
);

export class TextProxy {
  private versions: { buffer: TextBuffer; time: number }[] = [];
  private snapshotCount = 0;

  constructor(private readonly faults: ProxyFaults) {}

  /** A new field never shows the text of the previous one. */
  clearHistory(): void {
    this.versions = [];
  }

  recordVersion(buffer: TextBuffer, time: number): void {
    if (buffer !== this.versions.at(-1)?.buffer) this.versions.push({ buffer, time });
  }

  readSnapshot(buffer: TextBuffer, time: number): TextSnapshot {
    const { maxLength = Infinity, nilInterval = Infinity, lagMs = 0 } = this.faults;
    this.recordVersion(buffer, time);
    const visibleVersion =
      this.versions.findLast((version) => version.time + lagMs <= time) ?? this.versions[0];
    const snapshot = createSnapshot(visibleVersion.buffer);

    this.snapshotCount++;
    if (this.snapshotCount % nilInterval === 0) return { ...snapshot, before: null, after: null };
    const before = sliceEnd(snapshot.before ?? '', maxLength);
    const after = sliceStart(snapshot.after ?? '', maxLength);
    if (!this.faults.stopsAtLineBreaks) return { ...snapshot, before, after };
    return {
      ...snapshot,
      before: before.split('\n').at(-1) || null,
      after: after.split('\n')[0] || null,
    };
  }
}
