/** Answers each JSON line on standard input with one on standard output. See docs/typing.md. */

import { createInterface } from 'node:readline';
import { runCommand } from '../command';
import { loadEngine } from '../dictionary/load';
import { replayLine } from './replay';

runCommand(async () => {
  const engine = loadEngine();
  if (engine === null) console.error('The dictionary is missing or corrupt; typing plain text.');
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    console.log(replayLine(engine, line));
  }
});
