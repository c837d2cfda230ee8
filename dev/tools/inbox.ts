import { target } from '@sesafar/contract';

const MESSAGES_KEPT = 20_000;

export interface InboxMessage {
  /** An e-mail address, or a phone number in E.164. */
  to: string;
  subject?: string;
  text: string;
  /** The sign-in code, if the message holds one. */
  code?: string;
  receivedAt: Date;
}

export interface Inbox {
  add: (message: Pick<InboxMessage, 'to' | 'subject' | 'text'>) => void;
  /** Newest first. */
  list: (to?: string) => InboxMessage[];
  latestCode: (to: string) => string | undefined;
}

/** A `+` that was not escaped in a query arrives as a space. */
const readTarget = (typed: string): string => target.safeParse(typed.replace(/^ (?=[1-9]\d+$)/, '+')).data ?? typed;

export function createInbox(onMessage?: (message: InboxMessage) => void): Inbox {
  const messages: InboxMessage[] = [];
  const list: Inbox['list'] = (to) => {
    const wanted = to && readTarget(to);
    return messages.filter((message) => !wanted || message.to === wanted).reverse();
  };
  return {
    add(received) {
      const message = { ...received, code: /(?<!\S)\d{6}\b/.exec(received.text)?.[0], receivedAt: new Date() };
      if (messages.push(message) > MESSAGES_KEPT) messages.shift();
      onMessage?.(message);
    },
    list,
    latestCode: (to) => list(to).find(({ code }) => code)?.code,
  };
}
