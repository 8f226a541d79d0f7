import { describe, expect, it } from 'vitest';
import { expandDictionary } from '.';
import { expandEntries, type Provenance } from './expand';

const AFFIXES = `
PFX R Y 1
PFX R 0 re .
SFX V Y 2
SFX V ez ăm [^h]ez  first person plural
SFX V hez ăm hez
SFX N N 1
SFX N 0 ul .
`;

function expand(entry: string, affixText = AFFIXES): Map<string, Provenance> {
  const forms = new Map<string, Provenance>();
  expandEntries(affixText, `1\n${entry}\n`, (form, provenance) => forms.set(form, provenance));
  return forms;
}

describe('expandEntries', () => {
  it('applies only the suffixes whose condition matches', () => {
    expect([...expand('lucrez/V').keys()]).toEqual(['lucrez', 'lucrăm']);
  });

  it('combines a prefix with a cross-product suffix', () => {
    expect(expand('lucrez/VR').get('relucrăm')).toMatchObject({
      stem: 'lucrez',
      flags: 'VR',
      prefix: { addedText: 're' },
      suffix: { addedText: 'ăm' },
    });
  });

  it('does not combine a prefix with a suffix that forbids it', () => {
    expect([...expand('cord/NR').keys()]).toEqual(['cord', 'record', 'cordul']);
  });

  it('rejects a directive that would change the expansion', () => {
    expect(() => expand('cord', 'FLAG long')).toThrow('Unsupported directive: FLAG long');
  });
});

describe('expandDictionary', () => {
  it('yields over two million distinct forms, verb plurals included', () => {
    const forms = new Set<string>();
    expandDictionary((form) => forms.add(form));
    expect(forms.size).toBeGreaterThan(2_000_000);
    expect(['mergem', 'lucrăm', 'București'].filter((form) => !forms.has(form))).toEqual([]);
  });
});
