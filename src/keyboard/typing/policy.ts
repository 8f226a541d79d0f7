import type { KeyboardState } from '../state';

/** What the field and the settings, together, let the keyboard do. */
interface TypingPolicy {
  readonly suggests: boolean;
  readonly expandsShortcuts: boolean;
  readonly restoresDiacritics: boolean;
  readonly revisesPreviousWord: boolean;
  readonly correctsTypos: boolean;
  readonly learns: boolean;
  readonly insertsPeriod: boolean;
}

export function getTypingPolicy({ field, settings }: KeyboardState): TypingPolicy {
  const isProse = field.kind === 'text';
  const allowsChanges = isProse && field.allowsCorrection;
  const restoresDiacritics = allowsChanges && settings.autoDiacritics;
  const correctsTypos = allowsChanges && settings.typoCorrection;
  return {
    suggests: isProse,
    expandsShortcuts: allowsChanges,
    restoresDiacritics,
    revisesPreviousWord: restoresDiacritics && settings.nextWordRevision,
    correctsTypos,
    learns: restoresDiacritics || correctsTypos,
    insertsPeriod: isProse && settings.doubleSpacePeriod,
  };
}
