import { readFileSync } from 'node:fs';
import type { Emoji as EmojibaseEntry } from 'emojibase';
import type { EmojiGroup } from '../../src/keyboard/emoji/categories';
import { formatKeywords, type Emoji } from '../../src/keyboard/emoji/emoji-table';
import { normalizeLetters } from '../../src/romanian/letters';

/** CLDR's keywords and spoken name for one emoji. */
interface Annotation {
  readonly default: readonly string[];
  readonly tts: readonly string[];
}

type Annotations = Readonly<Record<string, Annotation | undefined>>;

const EMOJIBASE_PATH = require.resolve('emojibase-data/en/data.json');
const ANNOTATIONS_PATH = require.resolve('cldr-annotations-full/annotations/ro/annotations.json');

/** By Emojibase's group number. Group 2 holds components, which are not typed on their own. */
const GROUPS: Readonly<Record<number, EmojiGroup | undefined>> = {
  0: 'smileys',
  1: 'people',
  3: 'nature',
  4: 'food',
  5: 'travel',
  6: 'activities',
  7: 'objects',
  8: 'symbols',
  9: 'flags',
};

const VARIATION_SELECTOR = '\ufe0f';
const ZERO_WIDTH_JOINER = '\u200d';
const COUNTRY_FLAG = /^\p{Regional_Indicator}{2}$/u;
const REGION_CODE = /^[A-Z]{2}$/;
const REGION_NAMES = new Intl.DisplayNames('ro', { type: 'region' });

/** Reads every emoji, in Unicode's order, with its Romanian and English names and keywords. */
export function readEmoji(): Emoji[] {
  const entries: EmojibaseEntry[] = JSON.parse(readFileSync(EMOJIBASE_PATH, 'utf8'));
  const { annotations } = JSON.parse(readFileSync(ANNOTATIONS_PATH, 'utf8')).annotations;
  return entries
    .sort((first, second) => (first.order ?? 0) - (second.order ?? 0))
    .flatMap((entry) => {
      const group = GROUPS[entry.group ?? -1];
      return group === undefined ? [] : [convertEntry(entry, group, annotations)];
    });
}

function convertEntry(entry: EmojibaseEntry, group: EmojiGroup, annotations: Annotations): Emoji {
  const annotation = findAnnotation(entry, annotations);
  const name = { en: entry.label, ro: normalizeLetters(annotation.tts.join(', ')) || entry.label };
  const lightVariant = entry.skins?.find((skin) => skin.tone === 1);
  return {
    text: entry.emoji,
    group,
    version: entry.version,
    lightVariant: lightVariant?.emoji ?? '',
    variantVersion: lightVariant?.version ?? 0,
    name,
    keywords: formatKeywords(name, [...annotation.default, ...(entry.tags ?? [])]),
  };
}

/** CLDR annotates neither flags nor all sequences, so their annotations are derived. */
function findAnnotation(entry: EmojibaseEntry, annotations: Annotations): Annotation {
  const key = entry.emoji.replaceAll(VARIATION_SELECTOR, '');
  const regionCode = entry.tags?.find((tag) => REGION_CODE.test(tag));
  if (COUNTRY_FLAG.test(key) && regionCode !== undefined) {
    return { default: ['drapel'], tts: [`steag: ${REGION_NAMES.of(regionCode)}`] };
  }
  const parts = key.split(ZERO_WIDTH_JOINER).flatMap((part) => annotations[part] ?? []);
  return (
    annotations[key] ?? {
      default: parts.flatMap((part) => part.default),
      tts: parts.flatMap((part) => part.tts),
    }
  );
}
