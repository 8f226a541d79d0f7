import type { KeyboardOutput, Scene } from '../keyboard';

/** Returns an `EmbeddedOutput` as JSON. */
export type OutputEncoder = (output: KeyboardOutput) => string;

type PartEncoder = (part: object) => string;

const cachedJson = new WeakMap<object, string>();

/** The keys and the overlay alternate between a few objects, so each is serialized once. */
const PART_ENCODERS: Readonly<Record<keyof Scene, PartEncoder>> = {
  surface: JSON.stringify,
  theme: JSON.stringify,
  bar: JSON.stringify,
  keys: encodeRecurringPart,
  lists: JSON.stringify,
  overlay: encodeRecurringPart,
};
const PART_NAMES = Object.keys(PART_ENCODERS) as (keyof Scene)[];

/** The encoder omits each part of the scene that is the same object as in its previous call. */
export function createOutputEncoder(): OutputEncoder {
  let previousScene: Partial<Scene> = {};
  return ({ scene, effects, wakeAt }) => {
    const changedParts: string[] = [];
    for (let index = 0; index < PART_NAMES.length; index++) {
      const name = PART_NAMES[index];
      if (scene[name] === previousScene[name]) continue;
      changedParts.push(`"${name}":${PART_ENCODERS[name](scene[name])}`);
    }
    previousScene = scene;
    return `{"scene":{${changedParts.join()}},"effects":${JSON.stringify(effects)},"wakeAt":${wakeAt}}`;
  };
}

function encodeRecurringPart(part: object): string {
  let json = cachedJson.get(part);
  if (json === undefined) {
    json = JSON.stringify(part);
    cachedJson.set(part, json);
  }
  return json;
}
