import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { type Services, ServicesContext } from './services';
import { type AppStore, createAppStore } from './state/store';

interface AppProvidersProps {
  readonly services: Services;
  readonly children: ReactNode;
}

/** Renders nothing until the settings are loaded, so that the first frame has the stored theme. */
export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const [store, setStore] = useState<AppStore | null>(null);
  useEffect(() => {
    void createAppStore(services.storage).then(setStore);
  }, [services.storage]);

  if (store === null) return null;
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>{children}</GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}
