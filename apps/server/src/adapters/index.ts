import type { Outside } from '../outside';
import type { Settings } from '../settings';
import { createDiskFileStore } from './disk-file-store';
import { createHttpGateway } from './http-gateway';
import { createKannelSms } from './kannel-sms';
import { createSmtpMailer } from './smtp-mailer';

export function buildAdapters(settings: Settings): { outside: Outside; close: () => void } {
  const mail = createSmtpMailer(settings.mail);
  return {
    outside: {
      clock: { now: () => new Date() },
      mail,
      sms: settings.sms.url ? createKannelSms(settings.sms.url) : undefined,
      gateway: createHttpGateway(settings.gateway),
      fileStore: createDiskFileStore(settings.filesDir),
    },
    close: mail.close,
  };
}
