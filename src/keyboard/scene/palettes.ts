import type { Appearance, Color } from '../protocol/scene';

export interface Palette {
  /** Tints the host's blur. */
  readonly backdrop: Color;
  readonly opaqueBackdrop: Color;
  readonly key: Color;
  readonly functionKey: Color;
  /** The two pressed colours are opaque, because they cover the key at rest. */
  readonly pressedKey: Color;
  readonly pressedFunctionKey: Color;
  readonly keyEdge: Color;
  readonly keyShadow: Color;
  readonly popup: Color;
  readonly popupShadow: Color;
  readonly row: Color;
  readonly highlight: Color;
  readonly separator: Color;
  readonly text: Color;
  readonly secondaryText: Color;
  readonly tint: Color;
  readonly tintedText: Color;
  readonly destructive: Color;
  readonly destructiveText: Color;
}

export const CLEAR: Color = '#00000000';
export const WHITE: Color = '#FFFFFFFF';

export const PALETTES: Readonly<Record<Appearance, Palette>> = {
  light: {
    backdrop: '#CFD3DC99',
    opaqueBackdrop: '#D6D9E0FF',
    key: '#FFFFFFEB',
    functionKey: '#8A93A659',
    pressedKey: '#B9BFCBFF',
    pressedFunctionKey: '#FFFFFFFF',
    keyEdge: '#FFFFFF4D',
    keyShadow: '#1B223340',
    popup: '#FFFFFFFF',
    popupShadow: '#1B22334D',
    row: '#FFFFFFB8',
    highlight: '#1B22331F',
    separator: '#1B223333',
    text: '#000000FF',
    secondaryText: '#474E5CFF',
    tint: '#1B5FD0FF',
    tintedText: '#1B4FA8FF',
    destructive: '#C9281CFF',
    destructiveText: '#B3231AFF',
  },
  dark: {
    backdrop: '#24262C99',
    opaqueBackdrop: '#24262CFF',
    key: '#FFFFFF40',
    functionKey: '#FFFFFF1A',
    pressedKey: '#3A3C42FF',
    pressedFunctionKey: '#63656AFF',
    keyEdge: '#FFFFFF14',
    keyShadow: '#00000059',
    popup: '#6E727CFF',
    popupShadow: '#00000080',
    row: '#FFFFFF1A',
    highlight: '#FFFFFF29',
    separator: '#FFFFFF33',
    text: '#FFFFFFFF',
    secondaryText: '#D0D4DDFF',
    tint: '#2A6BDDFF',
    tintedText: '#A9C6FFFF',
    destructive: '#C9281CFF',
    destructiveText: '#FF9C94FF',
  },
};
