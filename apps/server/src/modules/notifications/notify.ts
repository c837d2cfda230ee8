import { eq, sql } from 'drizzle-orm';
import { arg, sqlStatement, statement, users } from '@sesafar/database';
import type { Language } from '@sesafar/rules';
import { delivery } from '../../jobs/job';
import { words, type Message, type Words } from '../../locales';
import { markStale } from '../../realtime/rooms';
import type { Transaction } from '../../transaction';
import { sendMessage } from './send-message';

export interface Notice {
  userIds: string[];
  /** The path in the app that the notification opens. */
  target: string;
  text: (words: Words) => Message;
  /** Also goes by e-mail, or by SMS where there is no address, because a closed app gets no push. */
  urgent?: boolean;
}

interface Addressed {
  userId: string;
  target: string;
  texts: Record<Language, Message>;
}

const insertNotifications = sqlStatement(sql`
  insert into notifications (user_id, title, body, target, created_at)
  select "userId", text ->> 'title', text ->> 'body', target, ${arg('now')}
  from jsonb_to_recordset(${arg('notices')}) as notice("userId" uuid, target text, texts jsonb),
    lateral (select texts -> language as text from users where id = "userId" and deleted_at is null limit 1) as reader`);

const findReader = statement((db) =>
  db
    .select({ email: users.email, phone: users.phone, language: users.language })
    .from(users)
    .where(eq(users.id, arg('userId'))),
);

export const sendNotice = delivery<Addressed>('send_notice', async (services, { userId, target, texts }) => {
  const [reader] = await findReader(services.db, { userId });
  const to = reader?.email ?? reader?.phone;
  if (reader && to)
    await sendMessage(services, {
      ...texts[reader.language],
      to,
      language: reader.language,
      target,
      accountId: userId,
    });
});

/** Writes each reader's notification in their own language, as part of the caller's transaction. */
export async function notify(tx: Transaction, ...notices: Notice[]): Promise<void> {
  const addressed = notices.flatMap(({ userIds, target, text, urgent }) =>
    userIds.map((userId) => ({ userId, target, urgent, texts: { id: text(words.id), en: text(words.en) } })),
  );
  if (addressed.length === 0) return;
  await insertNotifications(tx, { notices: JSON.stringify(addressed), now: tx.now });
  for (const notice of addressed) if (notice.urgent) await sendNotice.enqueue(tx, notice);
  markStale(
    tx,
    addressed.map(({ userId }) => userId),
    ['listNotifications', 'countUnreadNotifications'],
  );
}
