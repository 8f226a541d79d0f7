import {
  applyTextEffect,
  createSnapshot,
  EMPTY_TEXT_BUFFER,
  isTextEffect,
  type Effect,
  type Environment,
  type FieldTraits,
  type Keyboard,
  type KeyboardInput,
  type RecordName,
  type Scene,
  type StartOptions,
  type StoredRecord,
  type TextBuffer,
  type TextSnapshot,
} from '../../src/keyboard';

export interface SimulatorOptions {
  readonly environment?: Partial<Environment>;
  readonly field?: Partial<FieldTraits>;
  readonly records?: Partial<StartOptions['records']>;
  /** The field's text on each side of the cursor. */
  readonly before?: string;
  readonly after?: string;
  /** What the host reports of its text. The default is exact. */
  readonly readSnapshot?: (buffer: TextBuffer, time: number) => TextSnapshot;
  readonly onEffect?: (effect: Effect) => void;
}

export const PHONE_ENVIRONMENT: Environment = {
  width: 390,
  device: 'phone',
  orientation: 'portrait',
  appearance: 'light',
  locale: 'en-US',
  needsGlobeKey: false,
  emojiVersion: 17,
  reducesTransparency: false,
  supportsHaptics: true,
};

export const TEXT_FIELD: FieldTraits = {
  kind: 'text',
  capitalization: 'none',
  allowsCorrection: true,
  returnKey: 'return',
};

const START_TIME = Date.UTC(2026, 0, 1);
const ABSENT: StoredRecord = { status: 'absent' };
const EVENTS_WITH_TEXT: readonly KeyboardInput['type'][] = [
  'focus',
  'textChanged',
  'touchDown',
  'action',
  'hardwareKey',
  'wake',
];

/** A host with a text field, a record store and a fake clock. It uses no Node API. */
export class Simulator {
  /** Assigning to it changes the text without telling the keyboard. */
  buffer: TextBuffer = EMPTY_TEXT_BUFFER;
  scene: Scene;
  time = START_TIME;
  readonly records: Record<RecordName, StoredRecord>;

  private readonly keyboard: Keyboard;
  private readonly options: SimulatorOptions;
  private wakeAt: number | null = null;

  constructor(startKeyboard: (options: StartOptions) => Keyboard, options: SimulatorOptions = {}) {
    this.options = options;
    this.records = {
      settings: ABSENT,
      learnedWords: ABSENT,
      recentEmoji: ABSENT,
      ...options.records,
    };
    const environment = { ...PHONE_ENVIRONMENT, ...options.environment };
    this.keyboard = startKeyboard({ environment, records: this.records });
    this.scene = this.keyboard.getScene();
    this.focusField(options.field, options.before, options.after);
  }

  get text(): string {
    return this.buffer.before + this.buffer.selected + this.buffer.after;
  }

  /** Sends an event at the current time, and performs its effects. */
  sendEvent(input: KeyboardInput): void {
    const { readSnapshot = createSnapshot, onEffect } = this.options;
    const text = EVENTS_WITH_TEXT.includes(input.type)
      ? readSnapshot(this.buffer, this.time)
      : undefined;
    const { scene, effects, wakeAt } = this.keyboard.dispatch({ ...input, time: this.time, text });
    this.scene = scene;
    this.wakeAt = wakeAt;
    for (const effect of effects) {
      if (isTextEffect(effect)) this.buffer = applyTextEffect(this.buffer, effect);
      if (effect.type === 'save') {
        this.records[effect.record] = { status: 'present', value: effect.value };
      }
      onEffect?.(effect);
    }
  }

  /** Advances the clock, waking the keyboard at each time that it asks for. */
  advanceTime(milliseconds: number): void {
    const endTime = this.time + milliseconds;
    while (this.wakeAt !== null && this.wakeAt <= endTime) {
      this.time = Math.max(this.time, this.wakeAt);
      this.sendEvent({ type: 'wake' });
    }
    this.time = endTime;
  }

  focusField(field: Partial<FieldTraits> = {}, before = '', after = ''): void {
    this.buffer = { before, selected: '', after };
    this.sendEvent({ type: 'focus', field: { ...TEXT_FIELD, ...field } });
  }

  /** An edit that the app makes, such as clearing the field on Send. */
  replaceBuffer(buffer: TextBuffer): void {
    this.buffer = buffer;
    this.sendEvent({ type: 'textChanged' });
  }

  pasteText(text: string): void {
    this.replaceBuffer(applyTextEffect(this.buffer, { type: 'insertText', text }));
  }

  /** Without `end`, places the cursor at `start`. */
  selectRange(start: number, end = start): void {
    const { text } = this;
    this.replaceBuffer({
      before: text.slice(0, start),
      selected: text.slice(start, end),
      after: text.slice(end),
    });
  }
}
