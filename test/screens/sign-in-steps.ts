import type { FakeServer } from '../stand-ins/fake-server';
import { press, type } from './render-app';

export async function askForCode(email: string): Promise<void> {
  await press('E-mail', 'tab');
  await type('E-mail address', email);
  await press('Send code');
}

export async function signIn(server: FakeServer, email: string): Promise<void> {
  await askForCode(email);
  await type('Sign-in code', server.data.codes.get(email) ?? '');
}
