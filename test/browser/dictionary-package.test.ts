import { readFileSync } from 'node:fs';

import { DICTIONARY_PATH } from '../../tools/paths';
import { expectFieldText, expectVisible, test } from './fixtures';
import { chooseLongPressLetter } from './flows';

const intactPackage = readFileSync(DICTIONARY_PATH);
const middleIndex = Math.floor(intactPackage.length / 2);
const corruptPackage = Buffer.from(intactPackage);
corruptPackage[middleIndex] ^= 1;

test.for([
  { fault: 'a missing package', file: 'dictionary.bin', response: { status: 404 } },
  {
    fault: 'a truncated package',
    file: 'dictionary.bin',
    response: { body: intactPackage.subarray(0, middleIndex) },
  },
  { fault: 'one flipped bit', file: 'dictionary.bin', response: { body: corruptPackage } },
  { fault: 'a truncated manifest', file: 'manifest.json', response: { body: '{"version":' } },
])('$fault leaves plain typing, with both warnings', async ({ file, response }, { app }) => {
  await app.page.route(`**/${file}`, (route) => route.fulfill(response));
  await app.openTryIt();

  await app.typeText('maine ');
  await chooseLongPressLetter(app, 's', 'ș');

  await expectFieldText(app, 'maine ș');
  await expectVisible(app.keyboard.getByText('Suggestions unavailable'));
  await expectVisible(app.page.getByText('Reinstall the app'));
});
