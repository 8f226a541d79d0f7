import { useFocusEffect } from 'expo-router';
import { useCallback, useLayoutEffect, useState } from 'react';

import { useServices } from '../services';
import { selectSettings } from '../state/settings-slice';
import { useAppSelector, useAppStore } from '../state/store';
import { selectFieldKind } from '../state/try-it-slice';
import { FIELDS } from './field-kinds';
import { createKeyboardHost, type KeyboardHost } from './keyboard-host';
import { useKeyboardEnvironment } from './use-keyboard-environment';

/** Creates the screen's keyboard, and keeps it informed of the window, settings and field. */
export function useKeyboardHost(): KeyboardHost {
  const services = useServices();
  const store = useAppStore();
  const environment = useKeyboardEnvironment();
  const settings = useAppSelector(selectSettings);
  const fieldKind = useAppSelector(selectFieldKind);
  const [host] = useState(() => createKeyboardHost(services, store, environment));

  useLayoutEffect(() => host.sendInput({ type: 'environment', environment }), [host, environment]);
  useLayoutEffect(() => host.sendInput({ type: 'settings', settings }), [host, settings]);
  useFocusEffect(
    useCallback(() => {
      host.sendInput({ type: 'focus', field: FIELDS[fieldKind].traits });
      return () => host.sendInput({ type: 'hide' });
    }, [host, fieldKind]),
  );

  return host;
}
