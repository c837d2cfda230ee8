import type { FileStore, Outside } from '../outside';
import type { Settings } from '../settings';
import { createDiskFileStore } from './disk-file-store';
import { createHttpGateway } from './http-gateway';
import { createKannelSms } from './kannel-sms';
import { createSmtpMailer } from './smtp-mailer';

export async function openFileStore({ files }: Pick<Settings, 'files'>): Promise<FileStore> {
  // The S3 client is large, so a server that keeps files in a folder never loads it.
  return 'folder' in files
    ? createDiskFileStore(files.folder)
    : (await import('./s3-file-store')).createS3FileStore(files);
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
