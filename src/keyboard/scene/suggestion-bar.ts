import type { Suggestions } from '../../contract/engine';
import { createCache } from '../cache';
import { createAction } from '../command';
import { createRect } from '../layout/geometry';
import type { Key } from '../layout/key';
import type { Layout } from '../layout/layout';
import type { Environment } from '../protocol/events';
import type { Action, NamedAction } from '../protocol/scene';
import { SUGGESTION_SLOTS } from '../typing/suggestions';
import { getKeyAction } from './key-elements';
import { LABELS, localize } from './labels';
import type { Element } from './theme';

/** The parts of the bar that do not depend on the suggestions. */
interface BarTemplate {
  readonly unavailableBar: readonly Element[];
  readonly emptyBar: readonly Element[];
  readonly slots: readonly Slot[];
  readonly separators: readonly Element[];
}

interface Slot {
  readonly key: Key;
  /** The index into `Suggestions.items`. */
  readonly rank: number;
  readonly action: Action;
  readonly customActions: readonly NamedAction[];
}

const getCachedTemplate = createCache<Layout, BarTemplate>();

export function createSuggestionBar(
  layout: Layout,
  suggestions: Suggestions | null,
  environment: Environment,
): readonly Element[] {
  const template = getCachedTemplate(layout, environment, () =>
    createTemplate(layout, environment),
  );
  if (suggestions === null) return template.unavailableBar;
  if (suggestions.items.length === 0) return template.emptyBar;

  const elements = template.slots
    .filter(({ rank }) => rank < suggestions.items.length)
    .map((slot) => createSlotElement(slot, suggestions));
  // The marked suggestion's own fill separates the slots.
  return suggestions.replacesOnFinish ? elements : elements.concat(template.separators);
}

function createTemplate({ barKeys, surface }: Layout, environment: Environment): BarTemplate {
  const settingsLabel = localize(LABELS.keyboardSettings, environment);
  const unavailableLabel = localize(LABELS.suggestionsUnavailable, environment);
  const settingsAction = createAction('showSheet');
  const customActions = [{ label: settingsLabel, action: settingsAction }];
  const frame = { ...barKeys[0].hitFrame, width: surface.width };
  return {
    unavailableBar: [
      {
        id: 'bar-message',
        frame,
        style: 'message',
        label: unavailableLabel,
        accessibility: { role: 'text', label: unavailableLabel, customActions },
      },
    ],
    emptyBar: [
      {
        id: 'bar-empty',
        frame,
        style: 'message',
        action: settingsAction,
        accessibility: { role: 'button', label: settingsLabel },
      },
    ],
    slots: barKeys.map((key) => ({
      key,
      rank: SUGGESTION_SLOTS.indexOf(key.value),
      action: getKeyAction(key),
      customActions,
    })),
    separators: barKeys.slice(1).map(createSeparator),
  };
}

function createSlotElement(
  { key, rank, action, customActions }: Slot,
  { items, replacesOnFinish }: Suggestions,
): Element {
  const { text, kind } = items[rank];
  const isMarked = replacesOnFinish && rank === 0;
  const isQuoted = replacesOnFinish && kind === 'typed';
  return {
    id: key.id,
    frame: key.frame,
    style: isMarked ? 'markedSuggestion' : 'suggestion',
    label: isQuoted ? `„${text}”` : text,
    action,
    accessibility: { role: 'button', label: text, isSelected: isMarked, customActions },
  };
}

function createSeparator({ value, hitFrame }: Key): Element {
  const frame = createRect(hitFrame.x - 0.5, hitFrame.height / 4, 1, hitFrame.height / 2);
  return { id: `separator-${value}`, frame, style: 'separator' };
}
