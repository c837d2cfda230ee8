import { parseConnectionUrl } from 'nodemailer/lib/shared';
import SMTPConnection, { type SMTPConnectionOptions } from 'nodemailer/lib/smtp-connection';
import type { ComposedMail } from './compose-mail';

export interface SmtpError {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

/** Mail servers end a connection that has lain idle, or has carried as many messages as they allow. */
const isWornOut = ({ code, command }: SmtpError): boolean =>
  command === 'MAIL FROM' || code === 'ECONNECTION' || code === 'ESOCKET';

export interface SmtpConnections {
  send: (mail: ComposedMail) => Promise<void>;
  close: () => void;
}

/** One step of the dialogue. It fails if the connection does, and a failure closes the connection. */
function step(connection: SMTPConnection, start: (done: (error?: Error | null) => void) => void): Promise<void> {
  return new Promise((resolve, reject) => {
    function done(error?: Error | null): void {
      connection.off('error', done).off('end', ended);
      if (!error) return resolve();
      connection.close();
      reject(error);
    }
    const ended = (): void => done(Object.assign(new Error('SMTP connection closed'), { code: 'ECONNECTION' }));
    connection.once('error', done).once('end', ended);
    start(done);
  });
}

/** Sends each message on a connection that is free, or else on a new one. One that lies idle ends at its time-out. */
export function keepSmtpConnections(url: string, options: SMTPConnectionOptions): SmtpConnections {
  const { auth, ...address } = parseConnectionUrl(url);
  let free: SMTPConnection[] = [];
  let closed = false;

  async function open(): Promise<SMTPConnection> {
    const connection = new SMTPConnection({ ...options, ...address }).on('error', () => undefined);
    await step(connection, (done) => connection.connect(done));
    if (auth && connection.allowsAuth) await step(connection, (done) => connection.login({ ...auth }, done));
    return connection;
  }

  async function sendOn(connection: SMTPConnection, { envelope, message }: ComposedMail): Promise<void> {
    // The connection keeps its progress in the envelope that it is given.
    await step(connection, (done) => connection.send({ ...envelope }, message, done));
    if (closed) connection.close();
    else free.push(connection);
  }

  return {
    async send(mail) {
      free = free.filter(({ destroyed }) => !destroyed);
      const used = free.pop();
      try {
        await sendOn(used ?? (await open()), mail);
      } catch (error) {
        if (!used || !isWornOut(error as SmtpError)) throw error;
        await sendOn(await open(), mail);
      }
    },
    close() {
      closed = true;
      for (const connection of free) connection.close();
    },
  };
}
