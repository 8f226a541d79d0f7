import type { Rect } from '../protocol/scene';

export interface Point {
  readonly x: number;
  readonly y: number;
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(maximum, value));
}

function roundToHalf(value: number): number {
  return Math.round(value * 2) / 2;
}

/** Rounds to half points, which keeps edges sharp and the scene's JSON short. */
export function createRect(x: number, y: number, width: number, height: number): Rect {
  return {
    x: roundToHalf(x),
    y: roundToHalf(y),
    width: roundToHalf(width),
    height: roundToHalf(height),
  };
}

/** A negative inset grows the rectangle. */
export function insetRect({ x, y, width, height }: Rect, insetX: number, insetY: number): Rect {
  return createRect(x + insetX, y + insetY, width - 2 * insetX, height - 2 * insetY);
}

export function getCenter({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
  return y >= rect.y && y <= rect.y + rect.height && x >= rect.x && x <= rect.x + rect.width;
}

/** Returns 0 for a point inside the rectangle. */
export function getDistanceToRect(rect: Rect, { x, y }: Point): number {
  return Math.hypot(
    x - clamp(x, rect.x, rect.x + rect.width),
    y - clamp(y, rect.y, rect.y + rect.height),
  );
}
