import type { FileStore, Outside } from '../outside';
import type { Bucket, Settings } from '../settings';
import { createDiskFileStore } from './disk-file-store';
import { createHttpGateway } from './http-gateway';
import { createKannelSms } from './kannel-sms';
import { createSmtpMailer } from './smtp-mailer';

// Its client is large, so a server that keeps files in a folder never loads it.
const openBucket = async (bucket: Bucket): Promise<FileStore> =>
  (await import('./s3-file-store')).createS3FileStore(bucket);

export async function buildAdapters(settings: Settings): Promise<{ outside: Outside; close: () => void }> {
  const { files } = settings;
  const mail = createSmtpMailer(settings.mail);
  return {
    outside: {
      clock: { now: () => new Date() },
      mail,
      sms: settings.sms.url ? createKannelSms(settings.sms.url) : undefined,
      gateway: createHttpGateway(settings.gateway),
      fileStore: 'folder' in files ? createDiskFileStore(files.folder) : await openBucket(files),
    },
    close: mail.close,
  };
}
