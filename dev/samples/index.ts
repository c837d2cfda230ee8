import { openAccount } from '../accounts';
import { testLogins } from '../logins';
import { startStack } from '../stack';

export async function addSamples(databaseUrl: string): Promise<void> {
  const stack = await startStack({ databaseUrl });
  for (const { email, name, role } of Object.values(testLogins))
    await openAccount(stack, email, { name, role: role === 'admin' ? role : 'pilgrim' });
  await stack.close();
}
