import type { FieldKind } from '../protocol/events';
import { defineKey, sumWidths, type KeyDefinition, type Layer } from './key';
import type { Metrics } from './metrics';

type Row = readonly KeyDefinition[];

export interface RowOptions {
  readonly layer: Layer;
  readonly fieldKind: FieldKind;
  readonly needsGlobeKey: boolean;
}

const PHONE_CHARACTERS: Readonly<Record<Layer, readonly string[]>> = {
  letters: ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'],
  numbers: ['1234567890', '-/:;()€@„”', '.,?!\'"'],
  symbols: ['[]{}#%^*+=', '_\\|~<>$£&•', '.,?!\'"'],
};

const TABLET_CHARACTERS: Readonly<Record<Layer, readonly string[]>> = {
  letters: ['qwertyuiopăî', 'asdfghjklșț', 'zxcvbnmâ,.-'],
  numbers: ['1234567890„”', '@#€&*()\'"?!', '%_+=/;:…,.-'],
  symbols: ['1234567890«»', '$£¥^[]{}°?!', '§|~\\<>•–,.—'],
};

/** The character that an address field needs beside the space bar. */
const FIELD_CHARACTERS: Readonly<Partial<Record<FieldKind, string>>> = { email: '@', url: '/' };

/** What a long press offers. The first is chosen unless the finger slides. */
const ALTERNATES: ReadonlyMap<string, readonly string[]> = new Map(
  Object.entries({
    a: ['ă', 'â'],
    i: ['î'],
    s: ['ș'],
    t: ['ț'],
    ',': ['-', ':', ';', '„', '”'],
    '.': ['?', '!', '…'],
    '@': ['-', '_', ','],
    '/': ['-', '_', ':', ','],
    '-': ['–', '—'],
    '„': ['«', '“'],
    '”': ['»'],
    "'": ['’', '‘', '`'],
    '€': ['$', '£', '¥'],
    '0': ['°'],
    '&': ['§'],
  }),
);

export function getAlternates(character: string): readonly string[] {
  return ALTERNATES.get(character) ?? [];
}

export function defineGlobeKeys(needsGlobeKey: boolean, width: number): Row {
  return needsGlobeKey ? [defineKey('globe', width)] : [];
}

export function defineRows(metrics: Metrics, options: RowOptions): Row[] {
  return metrics.isTablet ? defineTabletRows(options) : definePhoneRows(options, metrics.isNarrow);
}

function definePhoneRows(
  { layer, fieldKind, needsGlobeKey }: RowOptions,
  isNarrow: boolean,
): Row[] {
  const [top, middle, bottom] = PHONE_CHARACTERS[layer];
  const middleMargin = (top.length - middle.length) / 2;
  const iconWidth = needsGlobeKey ? 0.9 : 1;
  // The other layers have these characters in the rows above.
  const definePunctuation = (characters: string): Row =>
    layer === 'letters' ? defineCharacters(characters, isNarrow ? 0.85 : 0.7) : [];
  return [
    defineCharacters(top),
    addMargins(defineCharacters(middle), middleMargin, middleMargin),
    [
      { ...defineShiftKey(layer, 1.3), marginRight: 0.2 },
      ...defineCharacters(bottom, 7 / bottom.length),
      { ...defineKey('backspace', 1.3), marginLeft: 0.2 },
    ],
    surroundSpaceBar(
      [
        defineLayerKey(layer, 1.3),
        ...defineGlobeKeys(needsGlobeKey, iconWidth),
        defineKey('emoji', iconWidth),
        ...definePunctuation(FIELD_CHARACTERS[fieldKind] ?? ','),
      ],
      [...definePunctuation(isNarrow ? '.' : '.-'), defineKey('return', isNarrow ? 1.6 : 1.3)],
      top.length,
    ),
  ];
}

function defineTabletRows({ layer, fieldKind, needsGlobeKey }: RowOptions): Row[] {
  const [top, middle, bottom] = TABLET_CHARACTERS[layer];
  const topRow = [...defineCharacters(top), defineKey('backspace', 1.25)];
  return [
    topRow,
    addMargins([...defineCharacters(middle), defineKey('return', 1.75)], 0.5, 0),
    [defineShiftKey(layer, 1), ...defineCharacters(bottom), defineShiftKey(layer, 1.25)],
    surroundSpaceBar(
      [
        ...defineGlobeKeys(needsGlobeKey, 1),
        defineLayerKey(layer, needsGlobeKey ? 1 : 1.5),
        defineKey('emoji', needsGlobeKey ? 1 : 1.5),
      ],
      [
        ...defineCharacters(FIELD_CHARACTERS[fieldKind] ?? ''),
        defineLayerKey(layer, 2),
        defineKey('dismiss', 1.25),
      ],
      sumWidths(topRow),
    ),
  ];
}

function defineCharacters(characters: string, width = 1): Row {
  return Array.from(characters, (character) => defineKey('character', width, character));
}

/** Outside the letters layer, shift's position switches between numbers and symbols. */
function defineShiftKey(layer: Layer, width: number): KeyDefinition {
  if (layer === 'letters') return defineKey('shift', width);
  return defineKey('layer', width, layer === 'numbers' ? 'symbols' : 'numbers');
}

function defineLayerKey(layer: Layer, width: number): KeyDefinition {
  return defineKey('layer', width, layer === 'letters' ? 'numbers' : 'letters');
}

function addMargins(row: Row, marginLeft: number, marginRight: number): Row {
  return [{ ...row[0], marginLeft }, ...row.slice(1, -1), { ...row[row.length - 1], marginRight }];
}

function surroundSpaceBar(left: Row, right: Row, rowWidth: number): Row {
  return [...left, defineKey('space', rowWidth - sumWidths(left) - sumWidths(right)), ...right];
}
