import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import Head from 'expo-router/head';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppRoot } from '@/components/shell/AppRoot';
import type { AppServices } from '@/contexts/services';

export function startApp(services: AppServices): void {
  void preventAutoHideAsync();
  const screens = require.context('./app');
  registerRootComponent(() => (
    <AppRoot services={services}>
      <Head.Provider>
        <ExpoRoot context={screens} />
      </Head.Provider>
    </AppRoot>
  ));
}
