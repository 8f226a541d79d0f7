import { expect, it } from 'vitest';
import { PHONE_ENVIRONMENT } from '../../../tools/simulator';
import type { Color } from '../protocol/scene';
import { createTheme } from './theme';

/** Returns the red, green and blue, from 0 to 1, of `layers` painted from first to last. */
function blendLayers(layers: readonly Color[]): number[] {
  return layers.reduce(
    (background, color) => {
      const channels = [1, 3, 5, 7].map(
        (index) => parseInt(color.slice(index, index + 2), 16) / 255,
      );
      return background.map((value, index) => value + channels[3] * (channels[index] - value));
    },
    [0, 0, 0],
  );
}

/** As WCAG 2 defines it. */
function getLuminance(layers: readonly Color[]): number {
  const [red, green, blue] = blendLayers(layers).map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

it.each(['light', 'dark'] as const)('every %s style has a contrast of 4.5', (appearance) => {
  const { backdrop, styles } = createTheme(
    { ...PHONE_ENVIRONMENT, reducesTransparency: true },
    appearance,
  );
  const failingStyles = Object.entries(styles).filter(([, { fill, color }]) => {
    const ratio =
      (getLuminance([backdrop.fill, fill]) + 0.05) /
      (getLuminance([backdrop.fill, fill, color]) + 0.05);
    return Math.max(ratio, 1 / ratio) < 4.5;
  });
  expect(failingStyles).toEqual([]);
});
