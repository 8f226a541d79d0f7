import { useWindowDimensions } from 'react-native';

import type { Environment } from '../../keyboard';

const MIN_TABLET_SIDE = 600;

interface WindowClass extends Pick<Environment, 'device' | 'orientation'> {
  /** A phone in landscape. */
  readonly isCompactHeight: boolean;
}

/** Classifies the window, not the hardware: a narrow iPad split view gets the phone layout. */
export function useWindowClass(): WindowClass {
  const { width, height } = useWindowDimensions();
  const device = Math.min(width, height) >= MIN_TABLET_SIDE ? 'tablet' : 'phone';
  const orientation = width > height ? 'landscape' : 'portrait';
  return {
    device,
    orientation,
    isCompactHeight: device === 'phone' && orientation === 'landscape',
  };
}
