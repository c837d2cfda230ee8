import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { filesFolder } from '../../dev/environment';
import { withSampleTour } from '../support/sample-tour';
import type { Tour } from './tour';

await withSampleTour(async ({ stack, visits, signIn }) => {
  const tour: Tour = { apiUrl: stack.apiUrl, visits: [] };
  for (const visit of visits) {
    const [ios, android] = [await signIn(visit), await signIn(visit)];
    tour.visits.push({ ...visit, sessions: { ios: ios?.session, android: android?.session } });
  }
  const file = `${filesFolder(stack.databaseUrl)}/tour.json`;
  await writeFile(file, JSON.stringify(tour));

  const jest = spawn('jest', ['--config', 'test/routes/jest.config.js', ...process.argv.slice(2)], {
    stdio: 'inherit',
    env: { ...process.env, TOUR_FILE: file },
  });
  await once(jest, 'exit');
  process.exitCode = jest.exitCode ?? 1;
});
