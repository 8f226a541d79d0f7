import { createRect } from '../layout/geometry';
import type { ListItem, Rect } from '../protocol/scene';
import type { Element, StyleName } from './theme';

const ROW_GAP = 4;

export function createText(id: string, frame: Rect, style: StyleName, label: string): Element {
  const role = style === 'listHeader' ? 'header' : 'text';
  return { id, frame, style, label, accessibility: { role, label } };
}

/** An item of a vertical list that one text fills. */
export function createTextItem(
  id: string,
  { width, height }: Pick<Rect, 'width' | 'height'>,
  style: StyleName,
  label: string,
): ListItem {
  const frame = createRect(0, 0, width, height);
  return { id, length: frame.height, elements: [createText(id, frame, style, label)] };
}

/** A row of the sheet. Its first element gives it its id and height. */
export function createRowItem(elements: readonly Element[]): ListItem {
  const [{ id, frame }] = elements;
  return { id, length: frame.height + ROW_GAP, elements };
}
