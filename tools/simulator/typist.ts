import { splitGraphemes, type SceneElement } from '../../src/keyboard';
import { getEmojiCatalog, parseEmoji } from '../../src/keyboard/emoji/catalog';
import { getCenter, type Point } from '../../src/keyboard/layout/geometry';
import { findElement, getElement, getListElements, getSuggestionSlots } from './scene-queries';
import { PHONE_ENVIRONMENT, type Simulator } from './simulator';

/** A touch's distance from a key's centre, in key pitches, with y down. */
export type Offset = readonly [dx: number, dy: number];

const CENTER: Offset = [0, 0];
// An offset of exactly half a pitch stays on its key, although frames are rounded.
const BORDER_OFFSET = 0.485;

const TOUCH_ID = 1;
const PRESS_MS = 60;
const PAUSE_MS = 90;
const LONG_PRESS_MS = 550;

const CONTROL_KEY_IDS: ReadonlyMap<string, string> = new Map([
  [' ', 'key-space'],
  ['\n', 'key-return'],
  ['\b', 'key-backspace'],
]);
const ROMANIAN_LETTER = /^[a-zăâîșț]$/i;
const EMOJI_PART = /\p{Extended_Pictographic}|\p{Regional_Indicator}|\u20e3/u;

function insetBorderOffset(offset: number): number {
  const isOnBorder = Math.abs(offset) > BORDER_OFFSET && Math.abs(offset) <= 0.5;
  return isOnBorder ? Math.sign(offset) * BORDER_OFFSET : offset;
}

/** Types as a person would: it reads the scene, and touches what it shows. */
export class Typist {
  private readonly simulator: Simulator;

  constructor(simulator: Simulator) {
    this.simulator = simulator;
  }

  /** `\b` is backspace and `\n` is return. */
  typeText(text: string): void {
    for (const character of splitGraphemes(text)) this.typeCharacter(character);
  }

  /** Uses shift, layers, long presses and the emoji panel. A character with no key is pasted. */
  typeCharacter(character: string, offset: Offset = CENTER): void {
    const controlKeyId = CONTROL_KEY_IDS.get(character);
    if (controlKeyId !== undefined) return this.tapElement(controlKeyId, offset);
    if (ROMANIAN_LETTER.test(character)) return this.typeLetter(character, offset);
    const wasTyped = EMOJI_PART.test(character)
      ? this.typeEmoji(character)
      : this.searchLayers(() => this.tapCharacter(character, offset)) ||
        this.searchLayers(() => this.chooseAlternate(character));
    if (!wasTyped) this.simulator.pasteText(character);
  }

  tapElement(id: string, offset: Offset = CENTER): void {
    this.pressElement(id, PRESS_MS, offset);
  }

  /** Holds an element, by default long enough for any long press, and releases it. */
  pressElement(id: string, milliseconds = LONG_PRESS_MS, offset: Offset = CENTER): void {
    const point = this.locateElement(id, offset);
    this.startTouch(point, milliseconds);
    this.endTouch(point);
  }

  tapSuggestion(word: string): void {
    const slots = getSuggestionSlots(this.simulator.scene);
    const slot = slots.find(({ accessibility }) => accessibility?.label === word);
    if (slot === undefined) throw new Error(`The bar does not offer "${word}".`);
    this.tapElement(slot.id);
  }

  tapListElement(id: string): void {
    const action = this.findListElement(id)?.action;
    if (action === undefined) throw new Error(`The list has no button with the id "${id}".`);
    this.simulator.sendEvent({ type: 'action', action });
    this.simulator.advanceTime(PRESS_MS + PAUSE_MS);
  }

  locateElement(id: string, [dx, dy]: Offset = CENTER): Point {
    const { frame } = getElement(this.simulator.scene, id);
    const center = getCenter(frame);
    if (dx === 0 && dy === 0) return center;
    const pitch = this.measurePitch(frame.width);
    return {
      x: center.x + insetBorderOffset(dx) * pitch.x,
      y: center.y + insetBorderOffset(dy) * pitch.y,
    };
  }

  private typeLetter(letter: string, offset: Offset): void {
    this.showLayer('letters');
    const isShifted = getElement(this.simulator.scene, 'key-shift').accessibility?.isSelected;
    const isCapital = letter !== letter.toLowerCase();
    if (isCapital !== isShifted) this.tapElement('key-shift');
    if (!this.tapCharacter(letter, offset)) this.chooseAlternate(letter);
  }

  /** Calls `tryTyping` on the current layer, then on the others, until it returns true. */
  private searchLayers(tryTyping: () => boolean): boolean {
    return (
      tryTyping() ||
      ['numbers', 'symbols', 'letters'].some((layer) => this.showLayer(layer) && tryTyping())
    );
  }

  private showLayer(layer: string): boolean {
    return this.tapIfPresent(`key-${layer}`, CENTER);
  }

  private tapCharacter(character: string, offset: Offset): boolean {
    return this.tapIfPresent(`key-${character.toLowerCase()}`, offset);
  }

  private tapIfPresent(id: string, offset: Offset): boolean {
    if (findElement(this.simulator.scene, id) === undefined) return false;
    this.tapElement(id, offset);
    return true;
  }

  private chooseAlternate(character: string): boolean {
    const key = this.simulator.scene.keys.find(({ accessibility }) =>
      accessibility?.customActions?.some(({ label }) => label === character),
    );
    if (key === undefined) return false;
    this.startTouch(getCenter(key.frame), LONG_PRESS_MS);
    const point = this.locateElement(`option-${character.toLowerCase()}`);
    this.simulator.sendEvent({ type: 'touchMove', id: TOUCH_ID, ...point });
    this.endTouch(point);
    return true;
  }

  private typeEmoji(text: string): boolean {
    const emoji = parseEmoji(getEmojiCatalog(PHONE_ENVIRONMENT.emojiVersion), text)?.emoji;
    if (emoji === undefined) return false;
    this.tapElement('key-emoji');
    this.tapElement(`category-${emoji.group}`);
    const cell = this.findListElement(`emoji-${emoji.text}`);
    const wasTyped = cell !== undefined && this.chooseEmojiVariant(cell, text);
    this.tapElement('key-letters');
    return wasTyped;
  }

  private chooseEmojiVariant(
    { id, label, frame, longPressAction }: SceneElement,
    text: string,
  ): boolean {
    if (label === text) {
      this.tapListElement(id);
      return true;
    }
    if (longPressAction === undefined) return false;
    this.simulator.sendEvent({ type: 'action', action: longPressAction, anchor: frame });
    this.tapElement(`option-${text}`);
    return true;
  }

  private findListElement(id: string): SceneElement | undefined {
    return getListElements(this.simulator.scene).find((element) => element.id === id);
  }

  /** Returns the pitch of the letter keys, or the key's own if `keyWidth` is less than theirs. */
  private measurePitch(keyWidth: number): Point {
    const frames = this.simulator.scene.keys.map(({ frame }) => frame);
    const secondRowIndex = frames.findIndex(({ y }) => y > frames[0].y);
    const gapX = frames[1].x - frames[0].x - frames[0].width;
    return {
      x: Math.min(keyWidth, frames[0].width) + gapX,
      y: frames[secondRowIndex].y - frames[0].y,
    };
  }

  private startTouch(point: Point, milliseconds: number): void {
    this.simulator.sendEvent({ type: 'touchDown', id: TOUCH_ID, ...point });
    this.simulator.advanceTime(milliseconds);
  }

  private endTouch(point: Point): void {
    this.simulator.sendEvent({ type: 'touchUp', id: TOUCH_ID, ...point });
    this.simulator.advanceTime(PAUSE_MS);
  }
}
