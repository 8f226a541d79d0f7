import assert from 'node:assert/strict';
import { afterAll } from 'vitest';
import {
  applyTextEffect,
  createKeyboard,
  EMPTY_TEXT_BUFFER,
  isTextEffect,
  type Keyboard,
  type KeyboardEvent,
  type KeyboardOutput,
  type StartOptions,
} from '../../../src/keyboard';
import { findElement, Simulator, Typist, type Offset } from '../../../tools/simulator';
import { realEngine } from '../../scenarios/harness';
import { SCALE } from './assert-property';
import { recordEngineErrors } from './engine-errors';
import { assertNoCedilla, assertWellFormed } from './output-invariants';
import { TextPreservationChecker } from './text-preservation';
import { TextProxy, type ProxyFaults } from './text-proxy';

export const TOUCH_IDS = [2, 3, 4];

const KEY_NAMES = new Map([
  [' ', 'space'],
  ['\n', 'return'],
  ['\b', 'backspace'],
]);

let eventCount = 0;
afterAll(() => {
  if (SCALE > 1 && eventCount > 0) console.info(`Checked ${eventCount} events.`);
});

/** Hosts the keyboard on the real engine, and asserts the invariants after every event. */
export class CheckedHost {
  readonly outputs: KeyboardOutput[] = [];
  readonly proxy: TextProxy;
  readonly simulator: Simulator;
  readonly typist: Typist;

  private readonly engineErrors: unknown[] = [];
  private readonly textChecker = new TextPreservationChecker();

  constructor(readonly faults: ProxyFaults = {}) {
    this.proxy = new TextProxy(faults);
    this.simulator = new Simulator((options) => this.startKeyboard(options), {
      readSnapshot: (buffer, time) => this.proxy.readSnapshot(buffer, time),
    });
    this.typist = new Typist(this.simulator);
  }

  /** Works in any state: a character without a key on the screen comes from a physical keyboard. */
  typeText(text: string, offsets: readonly Offset[] = []): void {
    Array.from(text).forEach((key, index) => {
      const wasTapped = this.tapIfPresent(`key-${KEY_NAMES.get(key) ?? key}`, offsets[index]);
      if (!wasTapped) this.simulator.sendEvent({ type: 'hardwareKey', key });
    });
  }

  tapIfPresent(id: string, offset?: Offset): boolean {
    if (findElement(this.simulator.scene, id) === undefined) return false;
    this.typist.tapElement(id, /^key-[a-z]$/.test(id) ? offset : undefined);
    return true;
  }

  cancelTouches(): void {
    for (const id of TOUCH_IDS) this.simulator.sendEvent({ type: 'touchCancel', id, x: 0, y: 0 });
  }

  /** Ends every gesture and panel, so that the next key types into the field. */
  returnToKeys(): void {
    this.cancelTouches();
    if (this.simulator.scene.lists.length === 0) return;
    this.simulator.sendEvent({ type: 'action', action: 'closePanel:' });
  }

  private startKeyboard(options: StartOptions): Keyboard {
    const keyboard = createKeyboard(recordEngineErrors(realEngine, this.engineErrors), options);
    return {
      getScene: () => keyboard.getScene(),
      dispatch: (event) => {
        const output = keyboard.dispatch(event);
        this.checkOutput(event, output);
        this.outputs.push(output);
        eventCount++;
        return output;
      },
    };
  }

  private checkOutput(event: KeyboardEvent, output: KeyboardOutput): void {
    assert.ifError(this.engineErrors[0]);
    assert(!findElement(output.scene, 'bar-message'), 'The fallback swallowed an exception.');
    if (event.type === 'wake') {
      assert((output.wakeAt ?? Infinity) > event.time, 'A wake asked for an immediate wake.');
    }
    assertWellFormed(output);
    assertNoCedilla(output);

    // The simulator's constructor sends the first event, before `simulator` is assigned.
    const buffer = this.simulator?.buffer ?? EMPTY_TEXT_BUFFER;
    const editedBuffer = output.effects.filter(isTextEffect).reduce(applyTextEffect, buffer);
    this.textChecker.checkEdit(event, output, buffer, editedBuffer);
    this.proxy.recordVersion(editedBuffer, event.time);
  }
}
