import type { CommandName } from './command';
import type { KeySound } from './protocol/effects';
import type { KeyboardState, StepContext } from './state';

const SOUNDS: Readonly<Partial<Record<CommandName, KeySound>>> = {
  typeCharacter: 'letter',
  insertEmoji: 'letter',
  deleteCharacter: 'delete',
  deleteWord: 'delete',
};

export function playKeyFeedback(
  state: KeyboardState,
  commandName: CommandName,
  context: StepContext,
): void {
  if (state.settings.sound) {
    context.effects.push({ type: 'playSound', sound: SOUNDS[commandName] ?? 'modifier' });
  }
  playHaptic(state, context);
}

export function playHaptic({ settings, environment }: KeyboardState, context: StepContext): void {
  if (settings.haptics && environment.supportsHaptics) context.effects.push({ type: 'playHaptic' });
}
