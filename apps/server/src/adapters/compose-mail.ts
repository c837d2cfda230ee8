import { randomUUID } from 'node:crypto';
import addressParser from 'nodemailer/lib/addressparser';
import { encodeWord, foldLines } from 'nodemailer/lib/mime-funcs';
import type { Mail } from '../outside';

export interface ComposedMail {
  envelope: { from: string; to: string[] };
  message: string;
}

/** It has a dash, so no line of base64 can be taken for it. */
const BOUNDARY = 'sesafar-part';
const LONGEST_WORD = 52;

/** Always encoded, so that no text can end its header or pass for another. */
const headerText = (text: string): string => text && encodeWord(text, 'B', LONGEST_WORD);

function part(type: 'plain' | 'html', content: string): string[] {
  const lines =
    Buffer.from(content)
      .toString('base64')
      .match(/.{1,76}/g) ?? [];
  return [
    `--${BOUNDARY}`,
    `Content-Type: text/${type}; charset=utf-8`,
    'Content-Transfer-Encoding: base64',
    '',
    ...lines,
  ];
}

/** Nodemailer's own composer pipes each part through streams, which costs as much as the checkout that the mail tells of. */
export function mailComposer(sender: string): (mail: Mail) => ComposedMail {
  const { name = '', address: from = sender } = addressParser(sender, { flatten: true })[0] ?? {};
  return ({ to, subject, text, html }) => ({
    // The connection refuses an address that holds a line break, before any of the message is sent.
    envelope: { from, to: [to] },
    message: [
      foldLines(`From: ${headerText(name)} <${from}>`),
      `To: ${to}`,
      foldLines(`Subject: ${headerText(subject.replace(/\s+/g, ' '))}`),
      `Date: ${new Date().toUTCString().replace('GMT', '+0000')}`,
      `Message-ID: <${randomUUID()}@${from.split('@').at(-1)}>`,
      'MIME-Version: 1.0',
      `Content-Type: multipart/alternative; boundary="${BOUNDARY}"`,
      '',
      ...part('plain', text.replace(/\r?\n/g, '\r\n')),
      ...part('html', html),
      `--${BOUNDARY}--`,
      '',
    ].join('\r\n'),
  });
}
