import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import type { Input } from '@sesafar/contract';
import { checkoutOf } from '../support/given';
import { behindSlotLock, manyPilgrims, sampleRoster, sheetFile } from '../support/rosters';
import { sheetsOf } from '../support/spreadsheets';
import { outcomeOf, testStack, times } from './test-stack';

const { given, db } = await testStack();
const { partner, slot } = await given.offering();

type Choices = Omit<Input<'importRoster'>, 'id' | 'file'>;
const preview = (contents: Parameters<typeof sheetFile>[0], choices?: Choices) =>
  partner.importRoster({ id: slot.id, file: sheetFile(contents), preview: true, ...choices });
const newSlot = async (quota = 45) => (await given.offering({ partner, quota })).slot.id;
const bookedOn = async (id: string) => (await partner.getDeparture({ id })).booked;
const reasonsIn = ({ rows }: Awaited<ReturnType<typeof preview>>) =>
  rows.map(({ problems }) => problems.map(({ field, reason }) => `${field} ${reason}`).join());

function workbook(...sheets: (string | number | Date | null)[][][]) {
  const cell = (value: string | number | Date | null) =>
    value instanceof Date ? { value, type: Date, format: 'dd/mm/yyyy' } : value;
  return writeExcelFile(
    sheets.map((rows, index) => ({ sheet: `Lembar ${index + 1}`, data: rows.map((row) => row.map(cell)) })),
  ).toBuffer();
}

const dated = (form: string) => sampleRoster.replace(/(\d\d)(\d\d)-(\d\d)-(\d\d)/g, form);

test.for(
  Object.entries({
    'as it is': sampleRoster,
    'by Excel in Indonesia': `\ufeff${dated('$4/$3/$1$2')
      .replaceAll(',', ';')
      .replace(/\d{16}/g, "'$&")
      .replaceAll('\n', '\r\n;;;\r\n')}`,
    'by Excel in America': dated('$3/$4/$1$2 12:00:00 AM').replaceAll(',08', ',8'),
    'with two-digit years': dated('$4-$3-$2').replace(/,0(?=8\d{9})/g, ',62'),
    'in capitals, under a title and over a total': `DAFTAR NAMA JAMAAH\n\n${sampleRoster.toUpperCase()},TOTAL,5\n\n,Mengetahui\n,H. Ahmad`,
    'as Unicode text': iconv.encode(sampleRoster.replaceAll(',', '\t'), 'utf16'),
    'in the code page of Windows': iconv.encode(sampleRoster.replace("'", '’'), 'win1252'),
  }),
)('the sample reads the same %s', async ([, contents]) => {
  const { rows, added } = await preview(contents);
  expect(added).toBe(0);
  expect(
    rows.map((row) =>
      [
        row.name,
        row.gender,
        row.birthDate,
        row.nik,
        row.passportNo,
        row.passportExpiry,
        row.phone,
        ...row.problems,
      ].join(),
    ),
  ).toEqual([
    'Rohana Siregar,female,1961-09-23,1271016309610002,C4410271,2033-02-14,+6281260000011',
    "Ja'far Shodiq,male,1957-04-06,3319010604570001,C4410272,2032-11-03,+6281260000011",
    'Andi Tenri Ola,female,1990-01-12,7308015201900003,E7100458,2035-07-21,+6285240000012',
    'Wagiman,male,1949-12-31,3310013112490007,X2093316,2031-05-08,',
    'Zaskia Nur Azizah,female,2016-03-02,3276014203160004,X2093317,2030-10-19,+6281310000013',
  ]);
  expect(await bookedOn(slot.id)).toBe(0);
});

test('the sheet, a header of two rows and the name in the passport are found', async () => {
  const report = await preview(
    await workbook(
      [['Nama travel', 'Cahaya Zaitun']],
      [
        [null, 'MANIFEST'],
        [null, 'No', 'Title', 'Nama Mahram', 'Nama (KTP)', 'Name in Pasport', 'Birth', null, 'Passport', null],
        [null, null, null, null, null, null, 'Place', 'Date', 'No', 'Expired'],
        [
          null,
          1,
          'NYONYA',
          'Wagiman',
          'Ana',
          'ROHANA SIREGAR',
          'MEDAN',
          new Date('1961-09-23'),
          'c 4410271',
          '14 Februari 2033',
        ],
        [null, 2, 'MSTR', '-', 'Raka', null, 'Depok', '2-Mar-16', '-', null],
        [null, 3],
        [null, null, null, null, null, null, null, 'Medan, 5 Januari 2027'],
      ],
    ),
  );
  expect(report).toMatchObject({ sheet: 1, skipped: [{ row: 7 }] });
  expect(report.rows).toMatchObject([
    {
      row: 4,
      name: 'Rohana Siregar',
      gender: 'female',
      birthPlace: 'Medan',
      birthDate: '1961-09-23',
      passportNo: 'C4410271',
      passportExpiry: '2033-02-14',
      problems: [],
    },
    { row: 5, name: 'Raka', gender: 'male', birthDate: '2016-03-02', passportNo: null, problems: [] },
  ]);
});

test('day or month first is asked only when no date tells, and a column can be reassigned', async () => {
  const file = 'Nama;TTL;Catatan\nWagiman;Klaten, 03/05/1955;X2093316';
  expect(reasonsIn(await preview(file))).toEqual(['birthDate ambiguous_date']);
  expect((await preview(file, { dateOrder: 'month_first', columns: 'C:passportNo' })).rows).toMatchObject([
    { birthPlace: 'Klaten', birthDate: '1955-03-05', passportNo: 'X2093316', problems: [] },
  ]);
  expect((await preview(`${file}\nRohana;Medan, 23/09/1961`)).rows[0]).toMatchObject({ birthDate: '1955-05-03' });
});

test('one bad row stops the whole file, and a NIK from a number cell is never taken', async () => {
  const id = await newSlot();
  const file = await workbook([
    ['Nama', 'NIK', 'Tanggal Lahir', 'No Paspor'],
    ['Rohana', '1271016309610002', '23/09/1961', 'C4410271'],
    ['Wagiman', 3310013112490000, '31/02/1949'],
    [null, null, '12/01/1990'],
    ['Zaskia', null, null, 'C4410271'],
  ]);
  const report = await partner.importRoster({ id, file: sheetFile(file) });
  expect(reasonsIn(report)).toEqual([
    '',
    'birthDate unreadable,nik digits_lost',
    'name missing',
    'passportNo number_taken',
  ]);
  expect([report.added, report.rows[1]!.nik, await bookedOn(id)]).toEqual([0, null, 0]);
});

test('nobody is added twice, a later file fills in blanks, and namesakes stay two people', async () => {
  const pilgrim = await given.pilgrim({ name: 'Ja’far Shodiq' });
  const { id } = (await given.paidOrder({ partner, pilgrim })).slot;
  await partner.addOfficePilgrim({ id, name: 'WAGIMAN', birthPlace: 'Solo' });
  const send = (contents: string) => partner.importRoster({ id, file: sheetFile(contents) });
  const twice = await Promise.all([send(sampleRoster), send(sampleRoster)]);
  expect(twice.map(({ added, completed }) => [added, completed]).sort()).toEqual([
    [0, 0],
    [3, 1],
  ]);
  expect((await partner.getRoster({ id })).people[1]).toMatchObject({
    name: 'Wagiman',
    birthPlace: 'Solo',
    passportNo: 'X2093316',
  });
  const { rows } = await send('Nama,Tgl Lahir\nWagiman,1949-12-31\nWagiman,1971-01-20\nwagiman ,1971-01-20');
  expect(rows.map(({ outcome }) => outcome)).toEqual(['listed', 'new', 'repeated']);
  expect(await outcomeOf(partner.addOfficePilgrim({ id, name: 'Someone Else', passportNo: 'x 2093316' }))).toBe(
    '409 already_listed',
  );
  expect(await bookedOn(id)).toBe(6);
});

test('a file that is too big or of another kind is refused with its cause', async () => {
  const causeOf = (contents: string | Uint8Array) =>
    preview(contents).catch((error) => error.details?.reason ?? error.code);
  expect(await causeOf('<html><table><tr><td>Nama</td></tr></table></html>')).toBe('save_as_xlsx');
  expect(await causeOf(Buffer.from('d0cf11e0a1b11ae100000000', 'hex'))).toBe('save_as_xlsx');
  expect(await causeOf((await workbook([['Nama']])).subarray(0, 900))).toBe('damaged');
  expect(await causeOf('Rohana,1961\nWagiman,1949')).toBe('no_header');
  expect(await causeOf('Nama,NIK')).toBe('no_rows');
  expect(await causeOf('x'.repeat(5 * 1024 ** 2 + 1))).toBe('file_too_large');
  expect(await causeOf(`Nama\n${'Siti\n'.repeat(2001)}`)).toBe('too_many_rows');
  expect(await causeOf(zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(33 * 1024 ** 2) }, { level: 1 }))).toBe(
    'unpacks_too_large',
  );
});

test('every export keeps a NIK and a formula as text, and imports back unchanged', async () => {
  const id = await newSlot();
  await partner.importRoster({ id, file: sheetFile(sampleRoster.replace('Wagiman', '=SUM(A1)')) });
  const { people } = await partner.getRoster({ id });
  const exported = [
    ['manifest', 'id'],
    ['flight', 'id'],
    ['rooming', 'en'],
    ['siskopatuh', 'en'],
  ] as const;
  for (const [kind, language] of exported) {
    await partner.updateMe({ language });
    const file = await (kind === 'manifest' ? partner.getManifest({ id }) : partner.getRosterDownload({ id, kind }));
    const cells = Object.values((await sheetsOf(file))[0]![3]!);
    expect(cells).toEqual(expect.arrayContaining(kind === 'rooming' ? ['=SUM(A1)'] : ['=SUM(A1)', '3310013112490007']));
    const report = await partner.importRoster({ id, file: sheetFile(file) });
    expect(report.rows, kind).toMatchObject(
      people.map(({ name, gender, birthDate, passportNo, nik }) => ({
        name,
        gender,
        birthDate,
        passportNo,
        nik: kind === 'rooming' ? null : nik,
        outcome: 'listed',
        problems: [],
      })),
    );
  }
  expect((await partner.getRoster({ id })).people).toEqual(people);
});

test('an import that races with checkouts takes all of its seats or none', async () => {
  const buyers = await Promise.all(times(6, () => given.pilgrim()));
  const {
    offering,
    slot: { id },
  } = await given.offering({ partner, quota: 12 });
  await expect(partner.importRoster({ id, file: manyPilgrims(13) })).rejects.toMatchObject({
    code: 'quota_full',
    details: { seatsLeft: 12 },
  });

  const [imported, ...checkouts] = await behindSlotLock(db, id, [
    () => outcomeOf(partner.importRoster({ id, file: manyPilgrims(9) })),
    ...buyers.map((buyer) => () => outcomeOf(buyer.placeOrder(checkoutOf(offering, buyer)))),
  ]);
  const sold = checkouts.filter((outcome) => outcome === 'ok').length;
  expect([
    ['ok', 3, 12],
    ['409 quota_full', 6, 6],
  ]).toContainEqual([imported, sold, await bookedOn(id)]);
});
