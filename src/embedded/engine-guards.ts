import type {
  FinishedToken,
  NearbyKey,
  RevisableWord,
  Token,
  TypingContext,
} from '../contract/engine';
import {
  createArrayGuard,
  createObjectGuard,
  createOptionalGuard,
  isBoolean,
  isFiniteNumber,
  isString,
} from '../contract/guards';

const isRevisableWord = createObjectGuard<RevisableWord>({ typed: isString, shown: isString });
const isNearbyKey = createObjectGuard<NearbyKey>({ letter: isString, cost: isFiniteNumber });

export const isTypingContext = createObjectGuard<TypingContext>({
  precedingText: isString,
  revisableWord: createOptionalGuard(isRevisableWord),
  restoresDiacritics: isBoolean,
  correctsTypos: isBoolean,
  userTypesDiacritics: isBoolean,
  userWords: createArrayGuard(isString),
});

const TOKEN_GUARDS = {
  text: isString,
  nearbyKeys: createArrayGuard(createArrayGuard(isNearbyKey)),
  isLocked: isBoolean,
};

export const isToken = createObjectGuard<Token>(TOKEN_GUARDS);

export const isFinishedToken = createObjectGuard<FinishedToken>({
  ...TOKEN_GUARDS,
  separator: isString,
  chosenText: createOptionalGuard(isString),
});
