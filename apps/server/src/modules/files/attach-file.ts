import { eq, inArray } from 'drizzle-orm';
import { invalidField } from '@sesafar/contract';
import { files, onlyRow } from '@sesafar/database';
import { permit } from '../../http/records';
import type { Transaction } from '../../transaction';
import { removeBytes } from './stored-bytes';

export type FileRow = typeof files.$inferSelect;

interface Attachment {
  key: string;
  ownerId: string;
  purpose: NonNullable<FileRow['purpose']>;
  /** The input field that a refusal names. */
  field?: string;
}

/** Only its owner attaches a file, and only once, so a passport can never become a public photo. */
export async function attachFile(
  tx: Transaction,
  { key, ownerId, purpose, field = 'fileKey' }: Attachment,
): Promise<FileRow> {
  const [file] = await tx.select().from(files).where(eq(files.key, key)).for('no key update');
  if (!file) throw invalidField(field, 'No such file. Upload it again');
  permit(file.ownerId === ownerId);
  if (file.purpose) throw invalidField(field, 'This file is already in use. Upload it again');
  return onlyRow(await tx.update(files).set({ purpose }).where(eq(files.key, key)).returning());
}

/** Attaches a picture that `downloadPicture` will serve, and gives its placeholder. */
export async function attachPicture(tx: Transaction, attachment: Required<Attachment>): Promise<string> {
  const { placeholder } = await attachFile(tx, attachment);
  if (!placeholder) throw invalidField(attachment.field, 'Upload a JPEG or PNG picture');
  return placeholder;
}

/** The rows go with the transaction, and the bytes after its commit. */
export async function discardFiles(tx: Transaction, keys: string[]): Promise<void> {
  if (keys.length === 0) return;
  await tx.delete(files).where(inArray(files.key, keys));
  await removeBytes.enqueue(tx, { keys });
}
