import { sql } from 'drizzle-orm';
import { writer, type Write } from '@sesafar/database';
import type { Language } from '@sesafar/rules';
import { words, type Message, type Words } from '../../locales';
import { markStale, userRoom } from '../../realtime/rooms';
import { saveWithCommit, type Transaction } from '../../transaction';

export interface Notice {
  userIds: string[];
  /** The path in the app that the notification opens. */
  target: string;
  text: (words: Words) => Message;
  /** Also goes by e-mail, or by SMS where there is no address, because a closed app gets no push. */
  urgent?: boolean;
  /** An open app shows it over whichever screen is there. An urgent one does so unless this says not. */
  banner?: boolean;
}

interface Worded extends Omit<Notice, 'text'> {
  texts: Record<Language, Message>;
  at: Date;
}

const addNotifications = writer<Worded>(
  (notices) => sql`
    addressed as (
      select nextval('notifications_id_seq') as id, user_id, message, target, urgent, at
      from json_to_recordset(${notices}::json) as notice("userIds" uuid[], target text, texts json, urgent boolean, at timestamptz),
        unnest("userIds") as user_id,
        lateral (select texts -> language as message from users where id = user_id and deleted_at is null limit 1) as reader
    ), notified as (
      insert into notifications (id, user_id, title, body, target, created_at) overriding system value
      select id, user_id, message ->> 'title', message ->> 'body', target, at from addressed
    ), posted_out as (insert into outbox (notification_id, user_id) select id, user_id from addressed where urgent)`,
);

/** For a caller that saves its notices in one statement with other things. */
export function noticesWrite(tx: Transaction, notices: Notice[]): Write {
  const wanted = notices.filter(({ userIds }) => userIds.length > 0);
  markStale(
    tx,
    wanted.flatMap(({ userIds }) => userIds),
    'notifications',
  );
  for (const { userIds, target, urgent, banner = urgent } of wanted)
    if (banner) tx.realtime.emit(userIds.map(userRoom), 'notice:urgent', { target });
  return addNotifications(
    wanted.map(({ text, ...notice }) => ({ at: tx.now, texts: { id: text(words.id), en: text(words.en) }, ...notice })),
  );
}

/** Writes each reader's notification in their own language, as part of the caller's transaction. */
export function notify(tx: Transaction, ...notices: Notice[]): void {
  saveWithCommit(tx, noticesWrite(tx, notices));
}
