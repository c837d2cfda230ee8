import QRCode from 'qrcode';
import { untilStopped } from '../apps/server/src/commands/run-command';
import { printReady, startBackend } from './backend';
import { startExpoApp } from './expo-app';
import { exitExplaining } from './explain-failure';
import { freePort, readOptions } from './options';

async function printPhoneLink(link: string): Promise<void> {
  console.log(`\nScan this with a phone that has Expo Go, or open ${link} in it.`);
  console.log(await QRCode.toString(link, { type: 'terminal', small: true }));
  console.log('The phone cannot read the dev inbox: its sign-in code appears here.');
}

async function develop(): Promise<void> {
  const options = await readOptions();
  const appPort = await freePort('APP_PORT');
  const stopped = untilStopped();
  const app = startExpoApp(options, appPort);

  const starting = startBackend(options).then(async (stack) => {
    console.log('Building the app. A first build takes about a minute…');
    await app.built;
    return stack;
  });
  const stack = await Promise.race([starting, stopped, app.ended]);
  if (!stack) process.exit();

  if (options.lanAddress) await printPhoneLink(`exp://${options.lanAddress}:${appPort}`);
  printReady(stack, [['App', options.appUrl]]);
  await Promise.race([stopped, app.ended]);
  await Promise.all([app.stop(), stack.close()]);
}

await develop().catch(exitExplaining);
