import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { InputError } from '../command';
import { PROJECT_CORPUS_PATH } from '../paths';
import { readRows } from './read-rows';

const SOURCE_GROUPS = ['talk', 'prose'] as const;
export type SourceGroup = (typeof SOURCE_GROUPS)[number];

export interface Source {
  readonly path: string;
  readonly byteCount: number;
  readonly group: SourceGroup;
  /** `open` when the source states a licence that allows this use. */
  readonly rights: string;
  readonly origin: string;
  readonly register: string;
  readonly licence: string;
  readonly credit: string;
}

type SourceDescription = Omit<Source, 'path' | 'byteCount'>;

const SOURCE_TABLE_NAME = 'sources.tsv';

const DEFAULT_DESCRIPTION: SourceDescription = {
  group: 'prose',
  rights: 'unstated',
  origin: '',
  register: '',
  licence: 'none stated',
  credit: '',
};

export function isCorpusFileName(name: string): boolean {
  return /\.tsv(\.gz)?$/i.test(name);
}

/** Lists the corpus files of `directory`, described by its optional sources.tsv. */
export async function listSources(directory: string): Promise<Source[]> {
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new InputError(`${directory}: not a directory`);
  }
  const descriptions = await readSourceTable(path.join(directory, SOURCE_TABLE_NAME));
  return readdirSync(directory)
    .filter((name) => isCorpusFileName(name) && name !== SOURCE_TABLE_NAME)
    .sort()
    .map((name) => ({
      path: path.join(directory, name),
      byteCount: statSync(path.join(directory, name)).size,
      ...(descriptions.get(name) ?? DEFAULT_DESCRIPTION),
    }));
}

export function getProjectSource(): Source {
  return {
    ...DEFAULT_DESCRIPTION,
    path: PROJECT_CORPUS_PATH,
    byteCount: statSync(PROJECT_CORPUS_PATH).size,
    group: 'talk',
    rights: 'open',
    origin: 'model-written',
  };
}

/** Returns the contents of a sources.tsv, by name. */
export function encodeSourceTable(sources: readonly Source[]): Record<string, string> {
  const columns = Object.keys(DEFAULT_DESCRIPTION) as (keyof SourceDescription)[];
  const rows = sources.map((source) => [
    path.basename(source.path),
    ...columns.map((column) => source[column]),
  ]);
  return {
    [SOURCE_TABLE_NAME]: [['file', ...columns], ...rows]
      .map((row) => `${row.join('\t')}\n`)
      .join(''),
  };
}

async function readSourceTable(tablePath: string): Promise<Map<string, SourceDescription>> {
  const descriptions = new Map<string, SourceDescription>();
  if (!existsSync(tablePath)) return descriptions;
  let columns: string[] | undefined;
  await readRows(tablePath, (fields) => {
    if (!columns) {
      columns = fields.map((field) => field.toLowerCase());
      if (!columns.includes('file')) throw new InputError('the header has no "file" column');
      return;
    }
    const row = Object.fromEntries(columns.map((column, index) => [column, fields[index]]));
    const getValue = (column: keyof SourceDescription): string =>
      row[column] || DEFAULT_DESCRIPTION[column];
    const group = SOURCE_GROUPS.find((name) => name === getValue('group').toLowerCase());
    if (!group) throw new InputError(`expected group "talk" or "prose", found "${row.group}"`);
    descriptions.set(row.file, {
      group,
      rights: getValue('rights').toLowerCase(),
      origin: getValue('origin'),
      register: getValue('register'),
      licence: getValue('licence'),
      credit: getValue('credit'),
    });
  });
  return descriptions;
}
