import {
  applyTextEffect,
  EMPTY_TEXT_BUFFER,
  splitGraphemes,
  type FieldTraits,
  type KeyboardInput,
  type Scene,
  type TextBuffer,
  type TouchInput,
} from '../../../src/keyboard';
import { findElement, getListElements, TEXT_FIELD, type Offset } from '../../../tools/simulator';
import type { CheckedHost } from './checked-host';

/** One thing that the user or the host does. Every step is valid in every state. */
export type Step =
  | { kind: 'type'; text: string; offsets?: Offset[] }
  | { kind: 'tap'; elementId: string }
  /** Without the element on the screen, the touch is at the fractions `x` and `y` of the surface. */
  | { kind: 'touch'; type: TouchInput['type']; id: number; x: number; y: number; elementId: string }
  | { kind: 'activate'; actionIndex: number }
  | { kind: 'wait'; milliseconds: number }
  | { kind: 'edit'; edit: HostEdit; isReported: boolean }
  | {
      kind: 'focus';
      type: 'focus' | 'textChanged';
      field: FieldTraits;
      before: string;
      after: string;
    }
  | { kind: 'reopen' }
  | { kind: 'send'; input: KeyboardInput };

/** `distance` and `length` count grapheme clusters back from the end of the text. */
export type HostEdit =
  | { type: 'paste'; text: string }
  | { type: 'select'; distance: number; length: number }
  | { type: 'clear' };

type StepOfKind<Kind> = Extract<Step, { kind: Kind }>;

// A person needs at least this long to get from the text or the Send button to a key.
const REACTION_TIME_MS = 150;
const HIDDEN_DURATION_MS = 1000;
const MAX_CALLBACK_LAG_MS = 50;

export function runSteps(host: CheckedHost, steps: readonly Step[]): void {
  for (const step of steps) runStep(host, step);
}

function runStep(host: CheckedHost, step: Step): void {
  switch (step.kind) {
    case 'type':
      return host.typeText(step.text, step.offsets);
    case 'tap':
      host.tapIfPresent(step.elementId);
      return;
    case 'touch':
      return sendTouch(host, step);
    case 'activate':
      return activateElement(host, step.actionIndex);
    case 'wait':
      return host.simulator.advanceTime(step.milliseconds);
    case 'edit':
      return editField(host, step);
    case 'focus':
      return focusField(host, step);
    case 'reopen':
      return reopenKeyboard(host);
    case 'send':
      return host.simulator.sendEvent(step.input);
  }
}

function sendTouch({ simulator, typist }: CheckedHost, step: StepOfKind<'touch'>): void {
  const { width, height } = simulator.scene.surface;
  const point = findElement(simulator.scene, step.elementId)
    ? typist.locateElement(step.elementId)
    : { x: step.x * width, y: step.y * height };
  simulator.sendEvent({ type: step.type, id: step.id, ...point });
}

function activateElement({ simulator }: CheckedHost, actionIndex: number): void {
  const actions = listActions(simulator.scene);
  simulator.sendEvent({ type: 'action', action: actions[actionIndex % actions.length] });
}

function listActions(scene: Scene): string[] {
  const elements = [...scene.overlay, ...scene.bar, ...getListElements(scene), ...scene.keys];
  return elements
    .flatMap(({ action, longPressAction, accessibility }) => [
      action,
      longPressAction,
      ...(accessibility?.customActions ?? []).map((customAction) => customAction.action),
    ])
    .filter((action) => action !== undefined);
}

function editField(host: CheckedHost, { edit, isReported }: StepOfKind<'edit'>): void {
  const { lagMs = 0 } = host.faults;
  // A lifting finger brings no snapshot, so it could not learn of a silent or very late edit.
  if (!isReported || lagMs > MAX_CALLBACK_LAG_MS) host.cancelTouches();
  replaceBuffer(host, applyHostEdit(host.simulator.buffer, edit));
  if (isReported) host.simulator.sendEvent({ type: 'textChanged' });
  // No keyboard can know of an edit before the proxy shows it.
  if (lagMs > 0) host.simulator.advanceTime(lagMs + REACTION_TIME_MS);
}

function focusField(host: CheckedHost, { type, field, before, after }: StepOfKind<'focus'>): void {
  host.proxy.clearHistory();
  replaceBuffer(host, { before, selected: '', after });
  host.simulator.sendEvent({ type, field });
}

function reopenKeyboard({ simulator }: CheckedHost): void {
  simulator.sendEvent({ type: 'hide' });
  simulator.advanceTime(HIDDEN_DURATION_MS);
  simulator.sendEvent({ type: 'focus', field: TEXT_FIELD });
}

function replaceBuffer({ simulator, proxy }: CheckedHost, buffer: TextBuffer): void {
  simulator.buffer = buffer;
  proxy.recordVersion(buffer, simulator.time);
}

function applyHostEdit(buffer: TextBuffer, edit: HostEdit): TextBuffer {
  if (edit.type === 'clear') return EMPTY_TEXT_BUFFER;
  if (edit.type === 'paste')
    return applyTextEffect(buffer, { type: 'insertText', text: edit.text });
  const graphemes = splitGraphemes(buffer.before + buffer.selected + buffer.after);
  const end = Math.max(0, graphemes.length - edit.distance);
  const start = Math.max(0, end - edit.length);
  return {
    before: graphemes.slice(0, start).join(''),
    selected: graphemes.slice(start, end).join(''),
    after: graphemes.slice(end).join(''),
  };
}
