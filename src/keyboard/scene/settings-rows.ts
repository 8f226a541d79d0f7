import {
  CHOICE_SETTINGS,
  TOGGLE_SETTINGS,
  type ChoiceSetting,
  type Settings,
  type ToggleSetting,
} from '../../contract/settings';
import { createAction } from '../command';
import { createRect } from '../layout/geometry';
import type { Environment } from '../protocol/events';
import type { ListItem } from '../protocol/scene';
import { formatChoice } from '../sheet-commands';
import { LABELS, localize } from './labels';
import { createRowItem, createText } from './list-items';
import type { Element, StyleName } from './theme';

const PADDING = 14;
const TOGGLE_ROW_HEIGHT = 52;
const TITLE = { y: 7, height: 21 };
const NOTE = { y: 28, height: 17 };
const SWITCH = { width: 50, height: 30, thumbInset: 2 };
const SEGMENTS = { y: 32, height: 44, inset: 6 };

export function createSettingsRows(
  width: number,
  settings: Settings,
  environment: Environment,
): ListItem[] {
  return [
    ...TOGGLE_SETTINGS.map((toggle) => createToggleRow(toggle, settings, width, environment)),
    ...CHOICE_SETTINGS.map((choice) => createChoiceRow(choice, settings, width, environment)),
  ];
}

function createToggleRow(
  { key, label, description }: ToggleSetting,
  settings: Settings,
  width: number,
  environment: Environment,
): ListItem {
  const isOn = settings[key];
  const isBlocked = key === 'haptics' && !environment.supportsHaptics;
  const title = localize(label, environment);
  const note = localize(isBlocked ? LABELS.hapticsUnavailable : description, environment);
  const switchX = width - PADDING - SWITCH.width;
  const textWidth = switchX - PADDING;
  return createRowItem([
    {
      id: `setting-${key}`,
      frame: createRect(0, 0, width, TOGGLE_ROW_HEIGHT),
      style: 'row',
      action: createAction('toggleSetting', key),
      accessibility: {
        role: 'switch',
        label: isBlocked ? `${title}. ${note}` : title,
        isSelected: isOn,
      },
    },
    {
      id: 'title',
      frame: { ...TITLE, x: PADDING, width: textWidth },
      style: 'rowTitle',
      label: title,
    },
    { id: 'note', frame: { ...NOTE, x: PADDING, width: textWidth }, style: 'rowNote', label: note },
    ...createSwitch(switchX, isOn),
  ]);
}

function createSwitch(x: number, isOn: boolean): Element[] {
  const { width, height, thumbInset } = SWITCH;
  const y = (TOGGLE_ROW_HEIGHT - height) / 2;
  const thumbSize = height - 2 * thumbInset;
  const thumbX = x + thumbInset + (isOn ? width - height : 0);
  return [
    {
      id: 'track',
      frame: createRect(x, y, width, height),
      style: isOn ? 'activeSwitchTrack' : 'switchTrack',
    },
    {
      id: 'thumb',
      frame: createRect(thumbX, y + thumbInset, thumbSize, thumbSize),
      style: 'switchThumb',
    },
  ];
}

function createChoiceRow(
  { key, label, options }: ChoiceSetting,
  settings: Settings,
  width: number,
  environment: Environment,
): ListItem {
  const { y, height, inset } = SEGMENTS;
  const segmentWidth = (width - 2 * inset) / options.length;
  const titleFrame = { ...TITLE, x: PADDING, width: width - 2 * PADDING };
  return createRowItem([
    { id: `setting-${key}`, frame: createRect(0, 0, width, y + height + inset), style: 'row' },
    createText('title', titleFrame, 'rowTitle', localize(label, environment)),
    ...options.map((option, index): Element => {
      const choice = formatChoice(key, option.value);
      const name = localize(option.label, environment);
      const isSelected = option.value === settings[key];
      return {
        id: choice,
        frame: createRect(inset + index * segmentWidth, y, segmentWidth, height),
        style: getSegmentStyle(option.symbol !== undefined, isSelected),
        label: option.symbol ?? name,
        action: createAction('chooseSetting', choice),
        accessibility: { role: 'button', label: name, isSelected },
      };
    }),
  ]);
}

function getSegmentStyle(isSymbol: boolean, isSelected: boolean): StyleName {
  if (isSymbol) return isSelected ? 'selectedSymbolSegment' : 'symbolSegment';
  return isSelected ? 'selectedSegment' : 'segment';
}
