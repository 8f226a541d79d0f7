import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** iOS can report a changed system setting a few seconds after the app returns. */
const RECHECK_DELAYS_MS = [500, 1500, 4000];

/**
 * Tracks a flag that the user changes in the system settings, by calling `readFlag` on mount and on
 * each return to the foreground. Null until the first result; false when `readFlag` rejects.
 */
export function useSystemFlag(readFlag: () => Promise<boolean>): boolean | null {
  const [flag, setFlag] = useState<boolean | null>(null);

  useEffect(() => {
    let timers: ReturnType<typeof setTimeout>[] = [];
    const refreshFlag = (): void => void readFlag().then(setFlag, () => setFlag(false));

    refreshFlag();
    const subscription = AppState.addEventListener('change', (appState) => {
      timers.forEach(clearTimeout);
      if (appState !== 'active') return;
      refreshFlag();
      timers = RECHECK_DELAYS_MS.map((delay) => setTimeout(refreshFlag, delay));
    });
    return () => {
      timers.forEach(clearTimeout);
      subscription.remove();
    };
  }, [readFlag]);

  return flag;
}
