import type { Suggestions } from '../../contract/engine';
import { createCache } from '../cache';
import { createAction } from '../command';
import { createRect } from '../layout/geometry';
import type { Key } from '../layout/key';
import type { Layout } from '../layout/layout';
import type { Environment } from '../protocol/events';
import type { NamedAction } from '../protocol/scene';
import { SUGGESTION_SLOTS } from '../typing/suggestions';
import { getKeyAction } from './key-elements';
import { LABELS, localize } from './labels';
import type { Element } from './theme';

const getCachedSeparators = createCache<Layout, readonly Element[]>();

export function createSuggestionBar(
  layout: Layout,
  suggestions: Suggestions | null,
  environment: Environment,
): Element[] {
  const settingsAction = {
    label: localize(LABELS.keyboardSettings, environment),
    action: createAction('showSheet'),
  };
  const frame = { ...layout.barKeys[0].hitFrame, width: layout.surface.width };
  if (suggestions === null) {
    const label = localize(LABELS.suggestionsUnavailable, environment);
    const accessibility = { role: 'text', label, customActions: [settingsAction] } as const;
    return [{ id: 'bar-message', frame, style: 'message', label, accessibility }];
  }
  if (suggestions.items.length === 0) {
    const { label, action } = settingsAction;
    return [
      {
        id: 'bar-empty',
        frame,
        style: 'message',
        action,
        accessibility: { role: 'button', label },
      },
    ];
  }

  const slots = layout.barKeys.flatMap((key) => createSlot(key, suggestions, settingsAction));
  // The marked suggestion's own fill separates the slots.
  if (suggestions.replacesOnFinish) return slots;
  return slots.concat(
    getCachedSeparators(layout, '', () => layout.barKeys.slice(1).map(createSeparator)),
  );
}

function createSlot(key: Key, suggestions: Suggestions, settingsAction: NamedAction): Element[] {
  const rank = SUGGESTION_SLOTS.indexOf(key.value);
  if (rank >= suggestions.items.length) return [];
  const { text, kind } = suggestions.items[rank];
  const isMarked = suggestions.replacesOnFinish && rank === 0;
  const isQuoted = suggestions.replacesOnFinish && kind === 'typed';
  return [
    {
      id: key.id,
      frame: key.frame,
      style: isMarked ? 'markedSuggestion' : 'suggestion',
      label: isQuoted ? `„${text}”` : text,
      action: getKeyAction(key),
      accessibility: {
        role: 'button',
        label: text,
        isSelected: isMarked,
        customActions: [settingsAction],
      },
    },
  ];
}

function createSeparator({ value, hitFrame }: Key): Element {
  const frame = createRect(hitFrame.x - 0.5, hitFrame.height / 4, 1, hitFrame.height / 2);
  return { id: `separator-${value}`, frame, style: 'separator' };
}
