import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { AppProviders } from './companion/AppProviders';
import type { Services } from './companion/services';

const routes = require.context('./app');

export function App({ services }: { readonly services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
