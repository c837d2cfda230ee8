import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState } from 'react-native';
import { BackendContext } from '@/contexts/backend';
import { ServicesContext, type AppServices } from '@/contexts/services';
import { useFollowZone } from '@/hooks/shell/use-follow-zone';
import { useQueriesRestored, useStoresRestored } from '@/hooks/shell/use-restored';
import { useWordsLoaded } from '@/hooks/shell/use-words-loaded';
import { createBackend } from '@/lib/backend';
import { readDevice } from '@/lib/device-storage';
import { i18n } from '@/lib/i18n';
import { sendCrashes } from '@/lib/shell/crash-reports';
import { SESSION_KEY, useSession } from '@/stores/session';

interface AppRootProps {
  services: AppServices;
  children: ReactNode;
}

async function followOtherTab(changedKey: string): Promise<void> {
  await readDevice();
  if (changedKey === SESSION_KEY) await useSession.persist.rehydrate();
}

function Providers({ services, children }: AppRootProps): ReactNode {
  const [backend] = useState(() => createBackend(services));
  const restored = useQueriesRestored(backend.queryClient);
  const worded = useWordsLoaded();
  useFollowZone();

  useEffect(() => {
    onlineManager.setEventListener(services.network.watch);
    focusManager.setEventListener((setFocused) => {
      const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
      return () => subscription.remove();
    });
    return services.tokenStore.watch?.((key) => void followOtherTab(key));
  }, [services]);

  useEffect(() => {
    void sendCrashes(services.serverLink);
    return onlineManager.subscribe((online) => online && void sendCrashes(services.serverLink));
  }, [services]);

  return (
    <ServicesContext value={services}>
      <BackendContext value={backend}>
        <QueryClientProvider client={backend.queryClient}>
          <I18nextProvider i18n={i18n}>
            <services.softKeyboard.Provider>{restored && worded && children}</services.softKeyboard.Provider>
          </I18nextProvider>
        </QueryClientProvider>
      </BackendContext>
    </ServicesContext>
  );
}

/** Everything that the screens stand on. It waits for the device's storage, never for the network. */
export function AppRoot(props: AppRootProps): ReactNode {
  return useStoresRestored() && <Providers {...props} />;
}
