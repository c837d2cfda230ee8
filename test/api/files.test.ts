import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { routePath } from '@sesafar/contract';
import { auditEntries } from '@sesafar/database';
import { MAX_FILE_BYTES } from '@sesafar/rules';
import { downloadFile } from '../../apps/server/src/modules/files/download-file';
import type { Account } from '../../dev/accounts';
import { filesFolder } from '../../dev/environment';
import { picture } from '../support/given';
import { passportPdf } from '../support/pdfs';
import { outcomeOf, tally, testStack } from './test-stack';

const { stack, services, db, given, guest } = await testStack();

const folder = filesFolder(stack.databaseUrl);
const owner = await given.pilgrim();

const upload = async (bytes: Buffer, by: Account = owner, idempotencyKey?: string) =>
  (await by.uploadFile({ file: new File([bytes], 'paspor.jpg', { type: 'image/jpeg' }) }, { idempotencyKey })).fileKey;
const bytesOf = async (answer: Blob | Response) => Buffer.from(await answer.arrayBuffer());
const storedNames = async (key: string) => (await readdir(folder)).filter((name) => name.startsWith(key));
const pdf = await passportPdf();
const jpeg = async (width?: number, height?: number) => sharp(await picture(width, height)).jpeg();

describe('an upload', () => {
  test('has the type of its bytes, whatever its name says', async () => {
    const sent = [await (await jpeg()).toBuffer(), await picture(), pdf];
    const types = await Promise.all(
      sent.map(async (bytes) => (await owner.getFile({ key: await upload(bytes) })).type),
    );
    expect(types).toEqual(['image/jpeg', 'image/png', 'application/pdf']);
  });

  test('of exactly 10 MB comes back whole, and one byte more is refused', async () => {
    const largest = await passportPdf({ sizeBytes: MAX_FILE_BYTES });
    expect((await bytesOf(await owner.getFile({ key: await upload(largest) }))).equals(largest)).toBe(true);
    expect(await outcomeOf(upload(await passportPdf({ sizeBytes: MAX_FILE_BYTES + 1 })))).toBe('413 file_too_large');
  });

  test('of HEIC bytes named paspor.jpg is refused with the reason', async () => {
    const heic = Buffer.concat([Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'), Buffer.alloc(500)]);
    await expect(upload(heic)).rejects.toMatchObject({
      status: 415,
      message: 'The file is HEIC, and must be JPEG, PNG or PDF',
    });
  });

  test.each(['', 'plain text', '<svg xmlns="http://www.w3.org/2000/svg"/>', 'PK\x03\x04 broken zip'])(
    'of %j is refused',
    async (content) => {
      expect(await outcomeOf(upload(Buffer.from(content)))).toBe('415 file_type');
    },
  );

  test('of a picture that is cut short is refused as damaged', async () => {
    for (const whole of [await picture(800, 600), await (await jpeg(800, 600)).toBuffer()]) {
      for (const kept of [70, whole.length / 2]) {
        await expect(upload(whole.subarray(0, kept))).rejects.toMatchObject({
          code: 'file_type',
          details: { reason: 'unreadable' },
        });
      }
    }
  });

  test('of a PDF that needs a password, or is cut off, is refused with the reason', async () => {
    const refused = (reason: string) => ({ code: 'file_type', details: { reason } });
    for (const pdfVersion of ['1.4', '1.7ext3'] as const)
      await expect(upload(await passportPdf({ userPassword: 'rahasia', pdfVersion }))).rejects.toMatchObject(
        refused('password'),
      );
    for (const cut of [
      pdf.subarray(0, 20),
      pdf.subarray(0, pdf.length / 2),
      pdf.subarray(0, -30),
      Buffer.from('%PDF-1.7\n%%EOF\n'),
    ])
      await expect(upload(cut)).rejects.toMatchObject(refused('damaged_pdf'));
  });

  test('of a PDF that starts with a newline, or only forbids copying, comes back whole', async () => {
    for (const sent of [Buffer.concat([Buffer.from('\n'), pdf]), await passportPdf({ ownerPassword: 'rahasia' })]) {
      const stored = await owner.getFile({ key: await upload(sent) });
      expect([stored.type, await bytesOf(stored)]).toEqual(['application/pdf', sent]);
    }
  });

  test('of a small file with too many pixels is refused', async () => {
    await expect(upload(await picture(5001, 5000))).rejects.toMatchObject({
      code: 'file_too_large',
      details: { maxMegapixels: 25 },
    });
    const claimsMore = await (await jpeg()).toBuffer();
    const frameHeader = claimsMore.indexOf(Buffer.from([0xff, 0xc0]));
    claimsMore.writeUInt16BE(10_001, frameHeader + 5);
    claimsMore.writeUInt16BE(11_000, frameHeader + 7);
    await expect(upload(claimsMore)).rejects.toMatchObject({ code: 'file_too_large', details: { maxMegapixels: 110 } });
  });

  test('of a sideways camera photo with a GPS tag is stored upright, without the tag', async () => {
    const taken = await (
      await jpeg(400, 300)
    )
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '6/1 12/1 0/1' } })
      .toBuffer();
    expect(await sharp(taken).metadata()).toMatchObject({ width: 400, orientation: 6, exif: expect.any(Buffer) });
    const { width, height, orientation, exif } = await sharp(
      await bytesOf(await owner.getFile({ key: await upload(taken) })),
    ).metadata();
    expect({ width, height, orientation, exif }).toEqual({ width: 300, height: 400 });
  });

  test('that is sent again with its key gives the same file, and other bytes of that size are refused', async () => {
    expect(await upload(pdf, owner, 'queued-1')).toBe(await upload(pdf, owner, 'queued-1'));
    const other = Buffer.from(pdf.toString('latin1').replace('C1234567', 'C7654321'), 'latin1');
    expect(await outcomeOf(upload(other, owner, 'queued-1'))).toBe('409 key_reused');
  });

  test('that is sent again after its first copy was swept away gives a file that opens', async () => {
    await upload(pdf, owner, 'queued-2');
    await stack.advanceClock(24 * 60);
    expect(await outcomeOf(owner.getFile({ key: await upload(pdf, owner, 'queued-2') }))).toBe('ok');
  });
});

describe('a stored file', () => {
  test("opens only for its owner and for admins, and an admin's read is logged", async () => {
    const [key, admin, partner, { member }] = await Promise.all([
      upload(pdf),
      given.admin(),
      given.partner(),
      given.member(owner),
    ]);
    const reads = [owner, admin, partner, member, guest].map((reader) => reader.getFile({ key }));
    expect(await tally(reads)).toEqual({ ok: 2, '403 forbidden': 2, '401 unauthorized': 1 });
    expect(await db.select().from(auditEntries).where(eq(auditEntries.subjectId, key))).toMatchObject([
      { actorId: admin.id, action: 'getFile' },
    ]);
  });

  test('is unreadable on disk, and fails to open once a byte of it is changed', async () => {
    const key = await upload(pdf);
    const onDisk = await readFile(path.join(folder, key));
    expect(onDisk.includes('C1234567')).toBe(false);
    await writeFile(path.join(folder, key), onDisk.with(100, onDisk[100]! ^ 1));
    await expect(downloadFile(services, key).then(({ body }) => new Response(body).arrayBuffer())).rejects.toThrow(
      'authenticate',
    );
  });

  test('is removed after 24 hours unless it was attached', async () => {
    const [key, { fileKey }] = [await upload(pdf), await given.document(owner)];
    await stack.advanceClock(23 * 60);
    expect(await outcomeOf(owner.getFile({ key }))).toBe('ok');
    await stack.advanceClock(60);
    expect(await outcomeOf(owner.getFile({ key }))).toBe('404 not_found');
    await expect.poll(() => storedNames(key)).toEqual([]);
    expect(await outcomeOf(owner.getFile({ key: fileKey }))).toBe('ok');
  });
});

describe("an offering's photos", () => {
  test('come in two sizes, with a placeholder and long caching', async () => {
    const partner = await given.partner();
    const key = await upload(
      await sharp(await picture(2000, 1500))
        .toColourspace('b-w')
        .toBuffer(),
      partner,
    );
    const { offering } = await given.offering({ partner, photos: [key] });
    expect(offering.placeholders).toEqual([expect.stringMatching(/^[\w+/=]{20,40}$/)]);
    expect((await guest.listOfferings({ partnerId: partner.partnerId })).items).toMatchObject([
      { photo: key, placeholder: offering.placeholders[0] },
    ]);
    for (const [size, width] of [
      ['card', 640],
      ['full', 1600],
    ] as const) {
      const response = await fetch(stack.apiUrl + routePath('getOfferingPhoto', { id: offering.id, key, size }));
      expect(response.headers.get('Cache-Control')).toContain('immutable');
      expect(await sharp(await bytesOf(response)).metadata()).toMatchObject({ format: 'webp', width });
    }
  });

  test('can be reordered, and one that is left out is removed in every size', async () => {
    const partner = await given.partner();
    const [wide, tall, dropped] = await Promise.all([
      given.file(partner),
      upload(await picture(80, 120), partner),
      given.file(partner),
    ]);
    const { id, placeholders } = (await given.offering({ partner, photos: [wide, tall, dropped] })).offering;
    expect(await storedNames(dropped)).toHaveLength(3);
    expect(await partner.updateOffering({ id, photos: [tall, wide] })).toMatchObject({
      photos: [tall, wide],
      placeholders: [placeholders[1], placeholders[0]],
    });
    expect(await outcomeOf(guest.getOfferingPhoto({ id, key: dropped }))).toBe('404 not_found');
    await expect.poll(() => storedNames(dropped)).toEqual([]);
  });

  test('survive a change that is refused', async () => {
    const partner = await given.partner();
    const key = await given.file(partner);
    const { id } = (await given.offering({ partner, photos: [key] })).offering;
    expect(await outcomeOf(partner.updateOffering({ id, photos: [], lat: 21 }))).toBe('400 invalid_request');
    expect(await tally([guest.getOfferingPhoto({ id, key }), partner.getFile({ key })])).toEqual({ ok: 2 });
  });

  test("are never someone's passport, a PDF, or the photo of a draft", async () => {
    const { partner, offering } = await given.offering();
    const { id } = offering;
    const [{ fileKey: passport }, unseen] = [await given.document(owner), await given.file(partner)];
    const draft = await partner.createOffering({ ...offering, photos: [unseen] });

    expect(await outcomeOf(partner.updateOffering({ id, photos: [passport] }))).toBe('403 forbidden');
    for (const key of [unseen, await upload(pdf, partner)]) {
      await expect(partner.updateOffering({ id, photos: [key] })).rejects.toMatchObject({
        details: { field: 'photos' },
      });
    }
    const reads = [
      { id, key: passport },
      { id, key: unseen },
      { id: draft.id, key: unseen },
    ].map((photo) => guest.getOfferingPhoto(photo));
    expect(await tally(reads)).toEqual({ '404 not_found': 3 });
  });
});
