import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import Head from 'expo-router/head';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { AppRoot } from '@/components/shell/AppRoot';
import type { AppServices } from '@/contexts/services';

const screens = require.context('./app');

export function App(): ReactElement {
  return (
    <Head.Provider>
      <ExpoRoot context={screens} />
    </Head.Provider>
  );
}

export function start(app: ReactElement, services: AppServices): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <AppRoot services={services}>{app}</AppRoot>);
}
