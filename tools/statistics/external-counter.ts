import { closeSync, openSync, readSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import TinyQueue from 'tinyqueue';

const DEFAULT_RUN_LENGTH = 2 ** 23;
/** A run file holds records of three 32-bit words: high half, low half, count. */
const RECORD_LENGTH = 3;
const READ_BUFFER_RECORD_COUNT = 2 ** 14;

export type KeyCountListener = (high: number, low: number, count: number) => void;

/** Counts 64-bit keys in constant memory, by sorting runs into files and merging them. */
export class ExternalCounter {
  private readonly keys: BigUint64Array;
  /** The low and high halves of `keys`, alternating. */
  private readonly halves: Uint32Array;
  private readonly runPaths: string[] = [];
  private keyCount = 0;

  constructor(
    private readonly temporaryDirectory: string,
    runLength: number = DEFAULT_RUN_LENGTH,
  ) {
    this.keys = new BigUint64Array(runLength);
    this.halves = new Uint32Array(this.keys.buffer);
  }

  addKey(high: number, low: number): void {
    this.halves[2 * this.keyCount] = low;
    this.halves[2 * this.keyCount + 1] = high;
    if (++this.keyCount === this.keys.length) this.writeRun();
  }

  /** Calls `onKey` once for each distinct key, in ascending order. */
  mergeRuns(onKey: KeyCountListener): void {
    this.writeRun();
    const readers = this.runPaths
      .map((runPath) => new RunReader(runPath))
      .filter((reader) => reader.readNext());
    const queue = new TinyQueue(readers, (a, b) => a.high - b.high || a.low - b.low);
    let count = 0;
    for (let reader = queue.pop(); reader; reader = queue.pop()) {
      const { high, low } = reader;
      count += reader.count;
      if (reader.readNext()) queue.push(reader);
      const next = queue.peek();
      if (next?.high === high && next.low === low) continue;
      onKey(high, low, count);
      count = 0;
    }
  }

  private writeRun(): void {
    this.keys.subarray(0, this.keyCount).sort();
    const records = new Uint32Array(this.keyCount * RECORD_LENGTH);
    let offset = -RECORD_LENGTH;
    for (let index = 0; index < this.keyCount; index++) {
      const low = this.halves[2 * index];
      const high = this.halves[2 * index + 1];
      if (index === 0 || records[offset] !== high || records[offset + 1] !== low) {
        offset += RECORD_LENGTH;
        records[offset] = high;
        records[offset + 1] = low;
      }
      records[offset + 2]++;
    }
    const runPath = path.join(this.temporaryDirectory, `run-${this.runPaths.length}`);
    writeFileSync(runPath, records.subarray(0, offset + RECORD_LENGTH));
    this.runPaths.push(runPath);
    this.keyCount = 0;
  }
}

class RunReader {
  high = 0;
  low = 0;
  count = 0;
  private readonly descriptor: number;
  private readonly buffer = new Uint32Array(READ_BUFFER_RECORD_COUNT * RECORD_LENGTH);
  private offset = 0;
  private length = 0;

  constructor(runPath: string) {
    this.descriptor = openSync(runPath, 'r');
  }

  /** Loads the next record. At the end, closes the file and returns false. */
  readNext(): boolean {
    if (this.offset === this.length) {
      this.length = readSync(this.descriptor, this.buffer) / Uint32Array.BYTES_PER_ELEMENT;
      this.offset = 0;
    }
    if (this.length === 0) {
      closeSync(this.descriptor);
      return false;
    }
    this.high = this.buffer[this.offset++];
    this.low = this.buffer[this.offset++];
    this.count = this.buffer[this.offset++];
    return true;
  }
}
