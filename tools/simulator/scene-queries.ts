import type { Scene, SceneElement } from '../../src/keyboard';

export function getListElements(scene: Scene): SceneElement[] {
  return scene.lists.flatMap((list) => list.items.flatMap((item) => item.elements));
}

/** Finds an element outside the lists. */
export function findElement(scene: Scene, id: string): SceneElement | undefined {
  const hasId = (element: SceneElement): boolean => element.id === id;
  return scene.keys.find(hasId) ?? scene.bar.find(hasId) ?? scene.overlay.find(hasId);
}

export function getElement(scene: Scene, id: string): SceneElement {
  const element = findElement(scene, id);
  if (element === undefined) throw new Error(`The scene has no element with the id "${id}".`);
  return element;
}

/** Returns the bar's filled slots, from left to right. */
export function getSuggestionSlots(scene: Scene): SceneElement[] {
  return scene.bar.filter(({ id }) => id.startsWith('suggestion-'));
}

/** Returns the words that the bar would insert, from left to right. */
export function getSuggestedWords(scene: Scene): string[] {
  return getSuggestionSlots(scene).flatMap((slot) => slot.accessibility?.label ?? []);
}
