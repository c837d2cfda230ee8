import type { Language } from '@sesafar/rules';
import { words, type Message, type Words } from '../../locales';
import type { Settings } from '../../settings';
import type { Transaction } from '../../transaction';
import { sendLetter } from './send-message';

interface Owner {
  id: string;
  language: Language;
  email: string | null;
  phone: string | null;
}

/** Tells each contact of an account what was done in it, since whoever did it may hold one of them. */
export async function alertOwner(
  tx: Transaction,
  { support }: Settings,
  { id: accountId, language, email, phone }: Owner,
  text: (words: Words['alerts']) => Message,
): Promise<void> {
  const { alerts } = words[language];
  const { title, body } = text(alerts);
  const alert = { title, body: `${body} ${alerts.notYou(support.email)}`, language, accountId };
  for (const to of [email, phone]) if (to) await sendLetter.enqueue(tx, { ...alert, to, purpose: 'alert' });
}
