import assert from 'node:assert/strict';
import type { KeyboardOutput, Scene, SceneElement } from '../../../src/keyboard';

const CEDILLA = /[\u015e\u015f\u0162\u0163]|\u0327/;

// Unchanged parts of a scene keep their identity, so each is checked once.
const wellFormedParts = new WeakSet<object>();

/** Asserts what the Swift host needs in order to decode and draw an output. */
export function assertWellFormed({ scene, effects, wakeAt }: KeyboardOutput): void {
  assertDecodable([effects, wakeAt, scene.surface]);
  const listRows = scene.lists.flatMap(({ items }) => items.map(({ elements }) => elements));
  for (const elements of [scene.bar, scene.keys, scene.overlay, ...listRows]) {
    if (wellFormedParts.has(elements)) continue;
    assertDecodable(elements);
    assertUniqueIds(elements);
    for (const element of elements) assertDrawable(element, scene);
    wellFormedParts.add(elements);
  }
  for (const { items } of scene.lists) assertUniqueIds(items);
}

export function assertNoCedilla({ scene, effects }: KeyboardOutput): void {
  assert.doesNotMatch(JSON.stringify([effects, scene.bar]), CEDILLA);
}

export function assertDecodable(value: unknown): void {
  if (typeof value === 'number') assert(Number.isFinite(value), `The output contains ${value}.`);
  if (typeof value === 'string') assert(value.isWellFormed(), 'The output has a lone surrogate.');
  if (typeof value === 'object' && value !== null) Object.values(value).forEach(assertDecodable);
}

function assertUniqueIds(items: readonly { readonly id: string }[]): void {
  const ids = items.map(({ id }) => id);
  if (new Set(ids).size < ids.length) assert.fail(`An id repeats in ${ids.join(', ')}.`);
}

function assertDrawable({ id, style, frame }: SceneElement, { theme, surface }: Scene): void {
  assert(style in theme.styles, `The theme lacks the style "${style}" of "${id}".`);
  // Frames are rounded to half points.
  const isInside =
    Math.min(frame.x, frame.y, frame.width, frame.height) >= 0 &&
    frame.x + frame.width <= surface.width + 1 &&
    frame.y + frame.height <= surface.height + 1;
  if (!isInside) assert.fail(`"${id}" at ${JSON.stringify(frame)} leaves the surface.`);
}
