import { readFileSync } from 'node:fs';
import type { QueryClient } from '@tanstack/react-query';
import { render, screen, waitFor } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { ExpoRoot, usePathname } from 'expo-router';
import { Dimensions, Platform } from 'react-native';
import { AppRoot } from '@/components/shell/AppRoot';
import { useBackend } from '@/contexts/backend';
import { createAuth } from '@/lib/auth';
import { i18n } from '@/lib/i18n';
import { phoneServices } from '@/platform/phone';
import { reminders } from '@/platform/phone/reminders';
import { useDeviceSettings } from '@/stores/device-settings';
import { lookAround } from '@/stores/session';
import { layoutFaults } from '../screens/layout-faults';
import { createMemoryFiles } from '../stand-ins/memory-files';
import { sensors } from '../stand-ins/sensors';
import type { Tour } from './tour';

/** The first visit to a console also compiles all its screens. */
const SETTLES_WITHIN_MS = 120_000;
const MAKKAH = { lat: 21.4187, lng: 39.8256 };

const { apiUrl, visits } = JSON.parse(readFileSync(process.env.TOUR_FILE!, 'utf8')) as Tour;

// A common iPhone, and a small Android phone with enlarged text, on which much is arranged differently.
const display =
  Platform.OS === 'ios' ? { width: 390, height: 844, fontScale: 1 } : { width: 360, height: 740, fontScale: 1.3 };
Dimensions.set({ window: { ...display, scale: 3 } });

const app: { queryClient?: QueryClient; pathname?: string } = {};

function Probe(): null {
  Object.assign(app, { queryClient: useBackend().queryClient, pathname: usePathname() });
  return null;
}

function troubleOnScreen(): string[] {
  const t = i18n.getFixedT(null, ['kit', 'shell']);
  const troubles = [
    t('failed'),
    t('notRefreshed'),
    t('missing.title'),
    t('offline.title'),
    t('shell:crash.title'),
    t('shell:otherRole.title'),
  ];
  return troubles.filter((words) => screen.queryAllByText(words).length > 0);
}

// The server answers when it will, and not inside `act`.
beforeAll(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));
afterEach(() => jest.mocked(console.error).mockRestore());

test.each(visits)('$name', async ({ link, sessions }) => {
  const errors = jest.spyOn(console, 'error');
  const services = { ...phoneServices(apiUrl), reminders, privateFiles: createMemoryFiles().privateFiles };
  const session = sessions?.[Platform.OS];
  if (session) await createAuth(services).signIn(session);
  else lookAround();
  useDeviceSettings.setState({ language: 'id' });
  Object.assign(sensors, { permission: 'granted', position: MAKKAH });

  // `renderRouter` would fake the timers, on which a real connection depends.
  render(
    <AppRoot services={services}>
      <ExpoRoot context={getMockContext('apps/mobile/app')} location={link} />
      <Probe />
    </AppRoot>,
  );

  await waitFor(
    () => {
      // The web view is a mock, and loads nothing by itself.
      for (const frame of screen.UNSAFE_queryAllByType('WebView' as never)) frame.props.onLoad?.();
      expect(screen.queryAllByRole('heading').length).toBeGreaterThan(0);
      expect(app.queryClient?.isFetching()).toBe(0);
      expect(screen.queryAllByLabelText(i18n.t('loading', { ns: 'kit' })).length).toBe(0);
    },
    { timeout: SETTLES_WITHIN_MS, interval: 100 },
  );
  expect(app.pathname).toBe(link.split('?')[0]);
  expect(troubleOnScreen()).toEqual([]);
  expect(errors).not.toHaveBeenCalled();
  expect(await layoutFaults()).toEqual([]);
});
