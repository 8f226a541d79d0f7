import { describe, expect, it } from 'vitest';
import { getSuggestedWords } from '../../tools/simulator';
import { typeKeys, typeScenario } from './harness';

function getBar(keys: string): string[] {
  return getSuggestedWords(typeScenario(keys).simulator.scene);
}

describe('typo correction', () => {
  it.each([
    ['a neighbouring key', 'calatorir ', 'călătorie '],
    ['a transposition', 'calatroie ', 'călătorie '],
    ['two neighbouring keys', 'cumparsturo ', 'cumpărături '],
    ['an omission and a neighbouring key', 'intotdeuns ', 'întotdeauna '],
  ])('corrects %s', (_, keys, expected) => {
    expect(typeKeys(keys, { before: 'o ' })).toBe(`o ${expected}`);
  });

  it('only offers a word at distance 2', () => {
    expect(getBar('intodeuna')).toContain('întotdeauna');
    expect(typeKeys('intodeuna ')).toBe('intodeuna ');
  });

  it('only offers a word that is not far likelier than the next', () => {
    expect(getBar('cumpart')).toEqual(expect.arrayContaining(['cumpăr', 'cumpărat']));
    expect(typeKeys('cumpart ')).toBe('cumpart ');
  });

  it('never corrects a lexicon word', () => {
    expect(typeKeys('te rog frumos sa vii la nasa mea ')).not.toContain('masa');
  });

  it.each(['cu Kowalczyk ', 'la PBST ', 'daaa ', 'superrr ', 'hahah '])(
    'leaves "%s" as typed',
    (keys) => {
      expect(typeKeys(keys)).toBe(keys);
    },
  );

  it('adds no diacritics when they are turned off', () => {
    expect(typeKeys('multumsec ', { settings: { autoDiacritics: false } })).toBe('multumesc ');
  });
});

describe('clitic hyphens', () => {
  it.each([
    ['impacheteaza-mi-le ', 'împachetează-mi-le '],
    ['ducandu-se ', 'ducându-se '],
    ['manca-ti-as ', 'mânca-ți-aș '],
    ['trimitemil ', 'trimite-mi-l '],
    ['like-uri ', 'like-uri '],
  ])('types %s as %s', (keys, expected) => {
    expect(typeKeys(keys)).toBe(expected);
  });
});

describe('English', () => {
  it('keeps a phrase whose words also spell Romanian ones', () => {
    expect(typeKeys('see you in the morning ')).toBe('see you in the morning ');
  });

  it('restores a Romanian word after an English one', () => {
    expect(typeKeys('am un meeting in oras ')).toBe('am un meeting în oraș ');
  });
});

it('stops adding diacritics to a rare word after they were undone twice', () => {
  expect(typeKeys('impadurisera \b impadurisera \b impadurisera ')).toBe('impadurisera '.repeat(3));
});

describe('obscenities', () => {
  it('does not complete one', () => {
    expect(getBar('ce caca').join(' ')).not.toContain('căcat');
  });

  it('does not correct into one', () => {
    expect(typeKeys('de cacst ')).not.toContain('căcat');
  });

  it('restores the diacritics of one typed in full', () => {
    expect(typeKeys('de cacat ')).toBe('de căcat ');
  });
});

describe('completion', () => {
  it.each([
    ['o rochie foarte frum', 'frumoasă'],
    ['un apartament foarte frum', 'frumos'],
    ['niste lalele frum', 'frumoase'],
  ])('after "%s" agrees with the noun', (keys, expected) => {
    expect(getBar(keys)[1]).toBe(expected);
  });

  it('offers the full spelling of a word typed with some of its diacritics', () => {
    expect(getBar('sfârsit')).toContain('sfârșit');
  });

  it('keeps a typed hyphen', () => {
    expect(getBar('mi-').map((word) => word.slice(0, 3))).toEqual(['mi-', 'mi-', 'mi-']);
  });
});
