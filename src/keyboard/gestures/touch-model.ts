import type { NearbyKey } from '../../contract/engine';
import { createCache } from '../cache';
import { getCenter, type Point } from '../layout/geometry';
import type { Key } from '../layout/key';
import type { Layout } from '../layout/layout';
import {
  KEY_CENTER_RADIUS,
  LETTER_PRIOR_WEIGHT,
  LETTER_PROBABILITY_FLOOR,
  TOUCH_SIGMA_X,
  TOUCH_SIGMA_Y,
} from './touch-parameters';

/** A key from a to z. */
interface LetterKey {
  readonly key: Key;
  readonly alphabetIndex: number;
  readonly center: Point;
  readonly pitch: Point;
  readonly neighbors: LetterKey[];
}

const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
// In key pitches on each axis. It includes diagonal neighbours and allows for rounded frames.
const MAX_NEIGHBOR_OFFSET = 1.1;

const getCachedLetterKeys = createCache<Layout, ReadonlyMap<string, LetterKey>>();

/** Returns the likeliest intended key for a touch that landed on `key`. */
export function resolveLetterKey(
  layout: Layout,
  key: Key,
  point: Point,
  letterProbabilities: readonly number[],
): Key {
  const touchedKey = getLetterKeys(layout).get(key.value);
  if (touchedKey === undefined || letterProbabilities.length === 0) return key;
  if (isWithin(touchedKey, point, KEY_CENTER_RADIUS)) return key;

  const candidates = [touchedKey].concat(touchedKey.neighbors);
  const costs = candidates.map((candidate) => {
    const prior = letterProbabilities[candidate.alphabetIndex] + LETTER_PROBABILITY_FLOOR;
    return getTouchCost(candidate, point) - LETTER_PRIOR_WEIGHT * Math.log(prior);
  });
  return candidates[costs.indexOf(Math.min(...costs))].key;
}

/** Without a `point`, as for a physical key, the touch counts as centred. */
export function getNearbyKeys(layout: Layout, letter: string, point?: Point): NearbyKey[] {
  const typedKey = getLetterKeys(layout).get(letter);
  if (typedKey === undefined) return [];
  const touchPoint = point ?? typedKey.center;
  const typedCost = getTouchCost(typedKey, touchPoint);
  return typedKey.neighbors.map((neighbor) => ({
    letter: neighbor.key.value,
    cost: getTouchCost(neighbor, touchPoint) - typedCost,
  }));
}

/** −ln P(touch | key) under a Gaussian, without its constant term. */
function getTouchCost({ center, pitch }: LetterKey, point: Point): number {
  const deviationX = (point.x - center.x) / (pitch.x * TOUCH_SIGMA_X);
  const deviationY = (point.y - center.y) / (pitch.y * TOUCH_SIGMA_Y);
  return (deviationX * deviationX + deviationY * deviationY) / 2;
}

function isWithin({ center, pitch }: LetterKey, point: Point, pitchCount: number): boolean {
  return (
    Math.abs(point.x - center.x) <= pitchCount * pitch.x &&
    Math.abs(point.y - center.y) <= pitchCount * pitch.y
  );
}

function getLetterKeys(layout: Layout): ReadonlyMap<string, LetterKey> {
  return getCachedLetterKeys(layout, '', () => {
    const keys = layout.keys.filter(
      (key) => key.kind === 'character' && ALPHABET.includes(key.value),
    );
    const letterKeys = keys.map((key): LetterKey => ({
      key,
      alphabetIndex: ALPHABET.indexOf(key.value),
      center: getCenter(key.frame),
      // The first letter key has no margins, so its hit frame is one pitch.
      pitch: { x: keys[0].hitFrame.width, y: keys[0].hitFrame.height },
      neighbors: [],
    }));
    for (const letterKey of letterKeys) {
      const isNeighbor = (other: LetterKey): boolean =>
        other !== letterKey && isWithin(letterKey, other.center, MAX_NEIGHBOR_OFFSET);
      letterKey.neighbors.push(...letterKeys.filter(isNeighbor));
    }
    return new Map(letterKeys.map((letterKey) => [letterKey.key.value, letterKey]));
  });
}
