import { expect, it } from 'vitest';
import { createTemporaryDirectory } from '../../test/temporary-directory';
import { listSources } from './sources';

it('describes a file by its row in sources.tsv', async () => {
  const directory = createTemporaryDirectory({
    'chat.tsv': '',
    'sources.tsv': 'File\tGroup\tRights\r\nchat.tsv\tTalk\tOpen\r\n',
  });
  expect(await listSources(directory)).toMatchObject([{ group: 'talk', rights: 'open' }]);
});

it('treats an undescribed file as prose with no stated licence', async () => {
  const directory = createTemporaryDirectory({ 'news.tsv.gz': '', 'notes.md': '' });
  expect(await listSources(directory)).toMatchObject([{ group: 'prose', rights: 'unstated' }]);
});

it('rejects an unknown group with its line', async () => {
  const directory = createTemporaryDirectory({ 'sources.tsv': 'file\tgroup\na.tsv\tchat\n' });
  await expect(listSources(directory)).rejects.toThrow(
    'sources.tsv:2: expected group "talk" or "prose"',
  );
});
