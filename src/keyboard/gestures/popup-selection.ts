import { getDistanceToRect, type Point } from '../layout/geometry';
import type { Key } from '../layout/key';
import type { PopupGesture } from './gesture';

// In points. At the keyboard's edge the first option is not exactly over the resting finger.
const MIN_SLIDE_DISTANCE = 8;
const CANCEL_DISTANCE = 60;

export function slideInPopup(gesture: PopupGesture, point: Point): PopupGesture {
  const { restingPoint } = gesture;
  const isResting =
    restingPoint !== null &&
    Math.hypot(point.x - restingPoint.x, point.y - restingPoint.y) < MIN_SLIDE_DISTANCE;
  if (isResting) return gesture;
  const selectedOption = findOption(gesture, point);
  if (selectedOption === gesture.selectedOption) return gesture;
  return { ...gesture, restingPoint: null, selectedOption };
}

function findOption({ popup, key }: PopupGesture, point: Point): Key | null {
  const getDistance = ({ frame }: Pick<Key, 'frame'>): number => getDistanceToRect(frame, point);
  if (Math.min(getDistance(popup), getDistance(key)) > CANCEL_DISTANCE) return null;
  return popup.options.reduce((nearest, option) =>
    getDistance(option) < getDistance(nearest) ? option : nearest,
  );
}
