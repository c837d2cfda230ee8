import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { User } from '@sesafar/contract';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement, ReactNode } from 'react';
import { AppRoot } from '@/components/shell/AppRoot';
import type { AppServices } from '@/contexts/services';
import { createAuth } from '@/lib/auth';
import { phoneServices } from '@/platform/phone';
import { reminders } from '@/platform/phone/reminders';
import { openSession } from '../stand-ins/fake-accounts';
import { createFakeServer, type FakeServer } from '../stand-ins/fake-server';

interface Options {
  link?: string;
  /** Signed in before the app opens. */
  user?: User;
  server?: FakeServer;
  /** In place of the phone's own, such as a camera that is denied. */
  services?: Partial<AppServices>;
  /** More routes, by path, for a part that is tested on its own. */
  screens?: Record<string, () => ReactElement | null>;
}

interface RenderedApp {
  server: FakeServer;
  currentLink: () => string;
  /** A cold start: only what was saved on the device is left. */
  restart: (link?: string) => Promise<void>;
}

/** Timers are fake in these tests. */
export async function letTimePass(ms: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

export async function everythingInAsyncStorage(): Promise<string> {
  await letTimePass(2000);
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await letTimePass(0);
}

export async function type(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await letTimePass(0);
}

/** The real routes and the phone's own services, talking to the fake server. */
export async function renderApp({
  link = '/',
  user,
  server = createFakeServer(),
  screens = {},
  ...options
}: Options = {}): Promise<RenderedApp> {
  const services = {
    ...phoneServices('https://api.sesafar.test'),
    reminders,
    serverLink: server.link,
    network: server.network,
    ...options.services,
  };
  const wrapper = ({ children }: { children: ReactNode }): ReactElement => (
    <AppRoot services={services}>{children}</AppRoot>
  );

  async function launch(initialUrl: string): Promise<ReturnType<typeof renderRouter>> {
    const launched = renderRouter({ appDir: 'apps/mobile/app', overrides: screens }, { initialUrl, wrapper });
    await letTimePass(0);
    return launched;
  }

  if (user) await createAuth(services).signIn(openSession(server.data, user));
  let app = await launch(link);

  return {
    server,
    currentLink: () => app.getPathnameWithParams(),
    async restart(nextLink = link) {
      // The cache is written at most once a second.
      await letTimePass(2000);
      app.unmount();
      app = await launch(nextLink);
    },
  };
}
