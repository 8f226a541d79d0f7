import { describe, expect, it, vi } from 'vitest';
import { getSuggestedWords } from '../../tools/simulator';
import { realEngine, startScenario, typeKeys, typeScenario } from './harness';

describe('finishing a word', () => {
  it.each([' ', '\n', '.', ',', '?', '!', ':', ')', '”', '😀'])('happens on %j', (separator) => {
    expect(typeKeys(`maine${separator}`)).toBe(`mâine${separator}`);
  });

  it.each([
    ['keeps a word typed with a diacritic', 'sfârsit ', 'sfârsit '],
    ['keeps an opening quotation mark', '„maine ', '„mâine '],
    ['works between single quotes', "'maine' ", "'mâine' "],
    ['works between curly single quotes', '‘maine’ ', '‘mâine’ '],
    ['works at the end of a quoted phrase', "'vin maine' ", "'vin mâine' "],
    ['leaves an elided word after a closed quotation', "'da' pan' la ", "'da' pan' la "],
    ['works after a comma without a space', 'da,maine ', 'da,mâine '],
    ['works directly before an emoticon', 'maine=)) ', 'mâine=)) '],
    ['works on both sides of a plus sign', 'maine+poimaine ', 'mâine+poimâine '],
    ['works on both sides of an ampersand', 'maine&poimaine ', 'mâine&poimâine '],
    ['leaves a common word that is also a name', 'un brad ', 'un brad '],
    ['restores a host with its clitics', 'da-mi-l ducandu-se ', 'dă-mi-l ducându-se '],
    ['supplies a missing hyphen', 'nam ', 'n-am '],
    ['splits a missing space', 'cefaci ', 'ce faci '],
    ['splits at a letter typed for a space', 'nubstiu ', 'nu știu '],
    [
      'leaves English and chat spelling',
      'ok meeting share pt ms nush daaa ',
      'ok meeting share pt ms nush daaa ',
    ],
    ['gives an obscenity its diacritics', 'cacat ', 'căcat '],
  ])('%s', (_, keys, expected) => {
    expect(typeKeys(keys)).toBe(expected);
  });

  it('restores a word that was begun before the keyboard appeared', () => {
    expect(typeKeys('umesc ', { before: 'mult' })).toBe('mulțumesc ');
  });

  it('leaves an existing word that was not edited', () => {
    expect(typeKeys(' ', { before: 'maine' })).toBe('maine ');
  });

  it('restores a new word typed directly before another', () => {
    expect(typeKeys('maine ', { after: 'vin' })).toBe('mâine vin');
  });

  it('leaves both halves of a word that a space splits', () => {
    expect(typeKeys('i ', { before: 's', after: 'gur' })).toBe('si gur');
  });

  it.each(['\u015ftiinta', 's\u0326tiinta'])('leaves the existing letters of %j', (word) => {
    expect(typeKeys('a ', { before: word.slice(0, -1) })).toBe(`${word} `);
  });

  it('reads cedillas and combining marks in the context as comma-below letters', () => {
    const getBar = (before: string) => getSuggestedWords(startScenario({ before }).simulator.scene);
    expect(getBar('La mul\u0163i ')).toEqual(getBar('La mulți '));
    expect(getBar('La mult\u0326i ')).toEqual(getBar('La mulți '));
  });

  it('leaves the end of a 5,000-letter token', () => {
    const before = 'a'.repeat(5000);
    expect(typeKeys('si ', { before })).toBe(`${before}si `);
  });

  it('announces a change to the screen reader', () => {
    expect(typeScenario('maine ').effects).toContainEqual({ type: 'announce', text: 'mâine' });
  });

  it('adds no diacritics with auto-diacritics off', () => {
    expect(typeKeys('maine ', { settings: { autoDiacritics: false } })).toBe('maine ');
  });

  it('corrects no typo with typo correction off', () => {
    expect(typeKeys('multumsec ', { settings: { typoCorrection: false } })).toBe('multumsec ');
  });
});

describe('undo', () => {
  it.each([
    ['drops a space', 'si \b', 'si'],
    ['keeps punctuation', 'si,\b', 'si,'],
    ['keeps a new line', 'si\n\b', 'si\n'],
    ['happens once', 'si \b\b', 's'],
    ['ends with any other key', 'si a\b\b', 'și'],
    ['protects the restored word', 'si \b \b ', 'si '],
    ['protects the restored word when it is retyped', 'si \b\b\bsi ', 'si '],
    ['protects it only in that spot', 'si \b si ', 'si și '],
    ['protects it after its space is deleted', 'si \b \b\bi ', 'si '],
    ['protects it after its punctuation is deleted', 'si,\b\b\bi ', 'si '],
    ['does not protect the word after the kept punctuation', 'si,\bsi ', 'si,și '],
    ['does not protect the word on the next line', 'si\n\bsi ', 'si\nși '],
  ])('%s', (_, keys, expected) => {
    expect(typeKeys(keys)).toBe(expected);
  });

  it('ends with shift', () => {
    const { simulator, typist } = typeScenario('si ');
    typist.tapElement('key-shift');
    typist.typeText('\b');
    expect(simulator.text).toBe('și');
  });

  it('ends with a cursor move, even if the cursor comes back', () => {
    const { simulator, typist } = typeScenario('si ');
    simulator.selectRange(1);
    simulator.selectRange(3);
    typist.typeText('\b');
    expect(simulator.text).toBe('și');
  });

  it('ends with an outside edit, even if the text ends as before', () => {
    const { simulator, typist } = typeScenario('si ');
    simulator.pasteText('și ');
    typist.typeText('\b');
    expect(simulator.text).toBe('și și');
  });
});

describe('revision by the next word', () => {
  it.each([
    ['va rog ', 'vă rog '],
    ['la scoala mea ', 'la școala mea '],
  ])('turns %j into %j', (keys, expected) => {
    expect(typeKeys(keys)).toBe(expected);
  });

  it('is reversed by one backspace, and not repeated', () => {
    expect(typeKeys('la scoala mea \b ')).toBe('la școală mea ');
  });

  it('has a toggle', () => {
    expect(typeKeys('la scoala mea ', { settings: { nextWordRevision: false } })).toBe(
      'la școală mea ',
    );
  });

  it('leaves a word that this keyboard did not finish', () => {
    expect(typeKeys('mea ', { before: 'la școală ' })).toBe('la școală mea ');
  });

  it('leaves a word that the user chose', () => {
    const { simulator, typist } = typeScenario('la scoala');
    typist.tapSuggestion('școală');
    typist.typeText('mea ');
    expect(simulator.text).toBe('la școală mea ');
  });
});

describe('literals', () => {
  it.each([
    '@stefan ',
    'stefan@example.org ',
    'stefan_tanase ',
    'tara2 ',
    '2tari ',
    '.sedinta ',
    'sedinta%20noua ',
    'https://example.org/si?tara=in ',
  ])('%j stays as typed', (keys) => {
    expect(typeKeys(keys)).toBe(keys);
  });

  it.each([
    'stefan.tanase@example.org ',
    'Stefan.Tanase.Ionut@example.org ',
    'stefan+sedinta@example.org ',
    'Stefan.Tanase92 ',
    'sedinta.pdf ',
    'Sedinta.PDF ',
    'Sedinta.Docx ',
    'sedinta(1).pdf ',
    'sedinta=maine ',
    'sedinte/maine/tara ',
  ])('the start of %j is rolled back', (keys) => {
    expect(typeKeys(keys)).toBe(keys);
  });

  it('a deleted space does not end the rollback', () => {
    expect(typeKeys('stefan. \btanase@example.org')).toBe('stefan.tanase@example.org');
  });

  it('an undo of the second part does not end the rollback of the first', () => {
    expect(typeKeys('Stefan.Maine.\bIon@example.org')).toBe('Stefan.Maine.Ion@example.org');
  });

  it('a revision by the start of a file name is rolled back', () => {
    expect(typeKeys('la scoala mea.pdf ')).toBe(`${typeKeys('la scoala ')}mea.pdf `);
  });

  it('a part typed in front of an existing address stays', () => {
    expect(typeKeys('stefan.', { after: 'tanase@example.org' })).toBe('stefan.tanase@example.org');
  });

  it('one slash between two words is no address', () => {
    expect(typeKeys('si/sau azi/maine ')).toBe('și/sau azi/mâine ');
  });

  it('a sentence that lacks its space is no address', () => {
    expect(typeKeys('maine.Stiu ')).toBe('mâine.Știu ');
  });

  it('an address does not roll back the sentence before it', () => {
    expect(typeKeys('maine. ana@example.org')).toBe('mâine. ana@example.org');
  });
});

describe('a user who types diacritics', () => {
  function isDetected(keys: string): boolean | undefined {
    const suggest = vi.fn(realEngine.suggest);
    typeKeys(keys, { engine: { ...realEngine, suggest } });
    return suggest.mock.lastCall?.[0].userTypesDiacritics;
  }

  it('is detected after one such word', () => {
    expect(isDetected('mâine vin ')).toBe(true);
  });

  it('is not inferred from restored words', () => {
    expect(isDetected('maine vin ')).toBe(false);
  });

  it('is forgotten once the keyboard has to add them', () => {
    expect(isDetected('mâine si ')).toBe(false);
  });
});
