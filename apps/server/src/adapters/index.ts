import type { FileStore, Outside } from '../outside';
import type { Settings } from '../settings';
import { createDiskFileStore } from './disk-file-store';
import { createHttpGateway } from './http-gateway';
import { createKannelSms } from './kannel-sms';
import { createS3FileStore } from './s3-file-store';
import { createSmtpMailer } from './smtp-mailer';

export async function openFileStore({ files }: Pick<Settings, 'files'>): Promise<FileStore> {
  return 'folder' in files ? createDiskFileStore(files.folder) : createS3FileStore(files);
}

export async function buildAdapters(settings: Settings): Promise<{ outside: Outside; close: () => void }> {
  const mail = createSmtpMailer(settings.mail);
  return {
    outside: {
      clock: { now: () => new Date() },
      mail,
      sms: settings.sms.url ? createKannelSms(settings.sms.url) : undefined,
      gateway: createHttpGateway(settings.gateway),
      fileStore: await openFileStore(settings),
    },
    close: mail.close,
  };
}
