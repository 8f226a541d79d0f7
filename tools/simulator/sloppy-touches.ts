import { createKeyboard, splitGraphemes } from '../../src/keyboard';
import { clamp, getCenter } from '../../src/keyboard/layout/geometry';
import { createRandom } from '../random';
import { getElement } from './scene-queries';
import { Simulator } from './simulator';
import type { Offset } from './typist';

/** Standard deviations in key pitches. They define the measure, whatever the keyboard assumes. */
const NOISE_SIGMA_X = 0.27;
const NOISE_SIGMA_Y = 0.2;

export interface Touches {
  readonly keys: string;
  readonly offsets: [...Offset][];
}

/** Returns a function that moves each letter's touch by seeded Gaussian noise, within the letters. */
export function createTouchNoise(seed: number): (text: string) => Touches {
  const random = createRandom(seed);
  const sampleGaussian = (): number =>
    Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
  const letterKeys = measureLetterKeys();

  const moveTouch = (character: string): [key: string, offset: [...Offset]] => {
    const target = letterKeys.find(({ letter }) => letter === character.toLowerCase());
    if (!target) return [character, [0, 0]];
    const x = target.x + NOISE_SIGMA_X * sampleGaussian();
    const y = target.y + NOISE_SIGMA_Y * sampleGaussian();
    const hit = letterKeys.reduce((nearest, key) =>
      Math.hypot(key.x - x, key.y - y) < Math.hypot(nearest.x - x, nearest.y - y) ? key : nearest,
    );
    return [
      character === target.letter ? hit.letter : hit.letter.toUpperCase(),
      [clamp(x - hit.x, -0.5, 0.5), clamp(y - hit.y, -0.5, 0.5)],
    ];
  };

  return (text) => {
    const touches = splitGraphemes(text).map(moveTouch);
    return {
      keys: touches.map(([key]) => key).join(''),
      offsets: touches.map(([, offset]) => offset),
    };
  };
}

/** The centre of each letter key, in key pitches. */
function measureLetterKeys(): { letter: string; x: number; y: number }[] {
  const { scene } = new Simulator((options) => createKeyboard(null, options));
  const getKeyCenter = (letter: string): { x: number; y: number } =>
    getCenter(getElement(scene, `key-${letter}`).frame);
  const pitchX = getKeyCenter('w').x - getKeyCenter('q').x;
  const pitchY = getKeyCenter('a').y - getKeyCenter('q').y;
  return [...'abcdefghijklmnopqrstuvwxyz'].map((letter) => ({
    letter,
    x: getKeyCenter(letter).x / pitchX,
    y: getKeyCenter(letter).y / pitchY,
  }));
}
