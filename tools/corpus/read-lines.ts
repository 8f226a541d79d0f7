import { createReadStream } from 'node:fs';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { InputError } from '../command';

const MAX_LINE_LENGTH = 100_000;
// A CR at the end of a chunk may be the first half of a CRLF, so it waits for the next chunk.
const LINE_BREAK = /\r\n|\n|\r(?!$)/;

/**
 * Streams a UTF-8 text file, gzipped if its name ends in `.gz`, as batches of lines.
 * `onRead` receives the size of each chunk read from disk.
 */
export async function* readLineBatches(
  filePath: string,
  onRead?: (byteCount: number) => void,
): AsyncGenerator<string[]> {
  const file = createReadStream(filePath);
  // The pipeline forwards errors to its last stream, where the loop below receives them.
  const chunks: Readable = /\.gz$/i.test(filePath)
    ? pipeline(file, createGunzip(), () => {})
    : file;
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let partialLine = '';
  let lineCount = 0;
  let reportedByteCount = 0;
  try {
    for await (const chunk of chunks) {
      const lines = (partialLine + decoder.decode(chunk, { stream: true })).split(LINE_BREAK);
      const longLineIndex = lines.findIndex((line) => line.length > MAX_LINE_LENGTH);
      if (longLineIndex >= 0) {
        throw new Error(
          `line ${lineCount + longLineIndex + 1} exceeds ${MAX_LINE_LENGTH} characters`,
        );
      }
      partialLine = lines.pop() ?? '';
      lineCount += lines.length;
      onRead?.(file.bytesRead - reportedByteCount);
      reportedByteCount = file.bytesRead;
      yield lines;
    }
    const lastLine = (partialLine + decoder.decode()).replace(/\r$/, '');
    if (lastLine !== '') yield [lastLine];
  } catch (error) {
    throw new InputError(`${filePath}: ${(error as Error).message}`);
  }
}
