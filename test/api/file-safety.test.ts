import { execFile } from 'node:child_process';
import { rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { eq, sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { isRefusal } from '@sesafar/contract';
import { files } from '@sesafar/database';
import { redrawPicture } from '../../apps/server/src/modules/files/pictures';
import { devSecrets, filesFolder, inProject } from '../../dev/environment';
import { picture } from '../support/given';
import { outcomeOf, testStack } from './test-stack';

const { stack, db, given, guestWith, socketOf } = await testStack();
const FILES_DIR = filesFolder(stack.databaseUrl);
const WRONG_SECRET = [...devSecrets.FILE_SECRET].reverse().join('');
const { fileKey } = await given.document(await given.pilgrim());

function audit(settings?: object) {
  const env = { ...process.env, ...devSecrets, DATABASE_URL: stack.databaseUrl, FILES_DIR, ...settings };
  return promisify(execFile)(process.execPath, ['--import', 'tsx', inProject('apps/server/src/commands/audit.ts')], {
    env,
  });
}

test('a server with the wrong FILE_SECRET refuses to start, also on files from before their secret was recorded', async () => {
  await expect(guestWith({ FILE_SECRET: WRONG_SECRET })).rejects.toThrow('FILE_SECRET is not the one');
  await db.execute(sql`delete from file_secret_check`);
  await expect(guestWith({ FILE_SECRET: WRONG_SECRET })).rejects.toThrow('FILE_SECRET is not the one');
  expect(await (await guestWith({})).getHealth()).toEqual({ status: 'ready' });
});

test('the audit fails when the files are lost, or the secret does not open them', async () => {
  const failure = { code: 1, stderr: expect.stringContaining(fileKey) };
  await rename(FILES_DIR, `${FILES_DIR}.away`);
  await expect(audit().finally(() => rename(`${FILES_DIR}.away`, FILES_DIR))).rejects.toMatchObject(failure);
  await expect(audit({ FILE_SECRET: WRONG_SECRET })).rejects.toMatchObject(failure);
  expect((await audit()).stdout).toContain('Every checked file is readable');
});

test('a picture that the disk will not take is the server’s fault, and is not called damaged', async () => {
  const whole = path.join(FILES_DIR, 'whole.png');
  await writeFile(whole, await picture(800, 600));
  onTestFinished(() => rm(whole));
  await expect(redrawPicture(whole, 'png', path.join(whole, 'unwritable'))).rejects.not.toSatisfy(isRefusal);
});

test('chat attachments count towards an account’s 1 GB', async () => {
  const pilgrim = await given.pilgrim();
  const [thread, attachmentKey] = [await pilgrim.openThread(), await given.file(pilgrim)];
  await (await socketOf(pilgrim)).emitWithAck('message:send', { threadId: thread.id, text: 'Foto', attachmentKey });
  await db
    .update(files)
    .set({ sizeBytes: 1024 ** 3 })
    .where(eq(files.key, attachmentKey));

  expect(await outcomeOf(given.file(pilgrim))).toBe('409 limit_reached');
});
