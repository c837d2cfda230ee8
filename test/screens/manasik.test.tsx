import { fireEvent, screen } from '@testing-library/react-native';
import { setPrefs, useLocalPrefs } from '@/stores/local-prefs';
import { letTimePass, press, renderApp } from './render-app';

const lapsOf = (count: number): number[] => Array.from({ length: count }, (_, lap) => (lap + 1) * 600_000);
const finished = (): string[] => useLocalPrefs.getState().finishedSteps;

/** After the pause that tells a tap from the second of a double tap. */
async function tap(name: string | RegExp): Promise<void> {
  await screen.findByText(name);
  await letTimePass(1000);
  fireEvent.press(screen.getByText(name));
  await letTimePass(300);
}

test('a second tap counts nothing, undoes nothing and finishes no step unseen', async () => {
  setPrefs({ laps: { tawaf: lapsOf(3) } });
  await renderApp({ link: '/manasik/haram' });
  await tap('Finish this step');
  await press('Count rounds');
  expect(finished()).toEqual(['haram']);

  await tap('Count rounds');
  await press('Undo');
  await press('Finish round 4');
  expect(screen.getByText('3 of 7 done')).toBeOnTheScreen();
  await tap('Finish round 4');
  await press('Finish round 5');
  expect(screen.getByText('4 of 7 done')).toBeOnTheScreen();
});

test('with 6 rounds and 2 legs it asks first, and a step can be unmarked', async () => {
  setPrefs({ finishedSteps: ['miqat', 'tawaf'], laps: { tawaf: lapsOf(6), sai: lapsOf(2) } });
  await renderApp({ link: '/manasik/sai' });
  await tap('Finish this step');
  await tap('Not yet');
  expect(finished()).not.toContain('sai');
  await tap('Finish this step');
  await tap('Yes, all seven');

  await tap('Finish this step');
  expect(screen.getByText('Tawaf: 6 of 7 rounds counted')).toBeOnTheScreen();
  expect(screen.getByText('Sa’i: 2 of 7 legs counted')).toBeOnTheScreen();
  expect(screen.queryByText('Your umrah is complete')).toBeNull();
  await tap('Yes, all seven');
  expect(screen.getByText('Your umrah is complete')).toBeOnTheScreen();
  await tap('Mark as not done');
  expect(finished()).toEqual(['miqat', 'tawaf', 'sai']);
});

test('the seventh round is not yet the end, and finishing it leads on', async () => {
  setPrefs({ laps: { tawaf: lapsOf(6) } });
  const { currentLink } = await renderApp({ link: '/manasik/tawaf?view=counter' });
  await screen.findByText('Round 7');
  expect(screen.queryByText(/7 of 7/)).toBeNull();
  await tap('Finish round 7');
  expect(finished()).toEqual(['tawaf']);
  await tap('Undo');
  expect(finished()).toEqual([]);
  await tap('Finish round 7');
  await tap('Finish this step');
  expect(currentLink()).toBe('/manasik/maqam');
});

test('a voluntary tawaf leaves a finished umrah finished, and another can be begun', async () => {
  const pillars = ['miqat', 'tawaf', 'sai', 'tahallul'];
  setPrefs({ finishedSteps: pillars, laps: { tawaf: lapsOf(7), sai: lapsOf(7) } });
  await renderApp({ link: '/umrah/manasik' });
  await press(/^Tawaf counter/);
  for (let round = 1; round <= 7; round++) await tap(`Finish round ${round}`);
  await tap('Begin another tawaf');
  expect(screen.getByText('Round 1')).toBeOnTheScreen();
  await press('Back');
  await screen.findByText('Your umrah is complete');
  expect(useLocalPrefs.getState()).toMatchObject({ finishedSteps: pillars, laps: { tawaf: lapsOf(7) } });
});
