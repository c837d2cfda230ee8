import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { readPdf } from '../support/pdf-text';
import { manyPilgrims, sampleRoster, sheetFile } from '../support/rosters';
import { sheetsOf } from '../support/spreadsheets';
import { hire } from '../support/staff';
import { outcomeOf, testStack } from './test-stack';

const { stack, given, db } = await testStack();
const partner = await given.partner();
const NIK = '3525015708580001';
const details = {
  nik: NIK,
  birthPlace: 'Gresik',
  fatherName: 'Karto',
  passportIssuedOn: '2024-06-10',
  passportIssuePlace: 'Surabaya',
};
const peopleOn = async (id: string) => (await partner.getRoster({ id })).people;
const latestNotice = async (person: Awaited<ReturnType<typeof given.pilgrim>>) =>
  (await person.listNotifications()).items[0];

/** A woman and her husband, on a deposit in a double, whose passports are due later. */
async function couple() {
  const pilgrim = await given.pilgrim({ name: 'Sumarni' });
  await pilgrim.updateMe({ gender: 'female' });
  const husband = await pilgrim.addTraveller({ name: 'Slamet Riyadi', gender: 'male' });
  const sale = await given.paidOrder({
    ...{ partner, pilgrim, depositIdr: 200_000, laterDocs: ['passport'] },
    facts: {
      roomSharing: 'quad',
      stays: [
        { city: 'madinah', hotelName: 'Taibah Front', nights: 3 },
        { city: 'makkah', hotelName: 'Menara Ajyad', nights: 4 },
      ],
    },
    roomUpgrades: [{ room: 'double', extraIdr: 500_000 }],
    checkout: { travellerIds: [pilgrim.id, husband.id], room: 'double', plan: 'deposit' },
  });
  return { ...sale, id: sale.slot.id, husband, own: { id: sale.order.id, travellerId: pilgrim.id } };
}

test('a roster has those booked and those sold in the office, and neither holds nor those who withdrew', async () => {
  const { id, pilgrim, order, husband, offering } = await couple();
  await given.order({ partner, offering });
  const { id: personId } = await partner.addOfficePilgrim({
    id,
    name: 'Hasan',
    passportNo: 'C8841260',
    passportExpiry: given.inDays(100),
  });
  expect(await peopleOn(id)).toMatchObject([
    {
      name: 'Sumarni',
      roomType: 'double',
      passport: 'missing',
      order: { code: order.code, balanceIdr: 2_600_000, overdue: false },
    },
    { name: 'Slamet Riyadi' },
    { name: 'Hasan', roomType: 'quad', passport: 'expires_too_soon', order: null },
  ]);
  expect(await partner.getDeparture({ id })).toMatchObject({ booked: 4, held: 1, office: 1 });
  expect((await sheetsOf(await partner.getManifest({ id })))[0]).toMatchObject([
    { 'Room type': 'Double', 'Balance (Rp)': 2_600_000, 'Order status': 'Deposit paid' },
    { 'Balance (Rp)': null },
    { Order: 'Office' },
  ]);

  await pilgrim.withdrawTravellers({ id: order.id, travellerIds: [husband.id] });
  for (let tap = 0; tap < 2; tap++) await partner.removeOfficePilgrims({ id, personIds: [personId] });
  expect(await peopleOn(id)).toMatchObject([{ name: 'Sumarni' }]);
  expect(await partner.getDeparture({ id })).toMatchObject({ booked: 2, office: 0 });
});

test('a pilgrim is reminded once a day, gives the details and gets the visa, and a follower sees neither', async () => {
  const { id, pilgrim, order, own } = await couple();
  const { member } = await given.member(pilgrim);
  const personIds = (await peopleOn(id)).map((person) => person.id);
  await given.document(pilgrim, 'passport', { passportNo: 'X1111111' });
  await pilgrim.giveMinistryDetails({ ...own, ...details, nik: '3525 0157 0858 0001' });
  expect([await partner.remindRoster({ id, personIds }), await partner.remindRoster({ id, personIds })]).toEqual([
    { reminded: 2 },
    { reminded: 0 },
  ]);
  expect((await latestNotice(pilgrim))?.body).toBe(
    `${order.title} still needs these. Slamet Riyadi: passport, details for the visa. The balance of Rp 2.600.000.`,
  );
  expect((await peopleOn(id))[0]).toMatchObject({ ...details, missingDetails: [] });
  expect(JSON.stringify(await member.getArrangements({ id: order.id }))).not.toContain(NIK);

  await given.document(pilgrim, 'passport', { passportNo: 'X2222222' });
  expect((await pilgrim.getArrangements({ id: order.id })).travellers[0]?.ministry?.missing).toEqual([
    'passportIssuedOn',
    'passportIssuePlace',
  ]);

  await partner.attachVisa({ id, personId: personIds[0]!, fileKey: await given.file(partner) });
  await partner.markRoster({ id, personIds, visaState: 'applied' });
  expect(await latestNotice(pilgrim)).toMatchObject({ title: 'Visa ready to open' });
  expect((await pilgrim.getTravellerVisa(own)).type).toBe('image/png');
  expect((await member.getArrangements({ id: order.id })).travellers).toMatchObject([
    { visaState: 'issued', visaFile: null },
    { visaState: 'applied', ministry: null },
  ]);
  expect(await outcomeOf(member.getTravellerVisa(own))).toBe('403 forbidden');
});

test('rooms are proposed and adjusted, and a pilgrim sees their own with their room-mates', async () => {
  const { id, pilgrim, order } = await couple();
  await partner.importRoster({ id, file: manyPilgrims(9) });
  expect([await partner.proposeRooms({ id }), await partner.proposeRooms({ id })]).toEqual([
    { placed: 11 },
    { placed: 0 },
  ]);
  await partner.proposeBuses({ id, seats: 45 });
  expect((await pilgrim.getArrangements({ id: order.id })).travellers[0]).toMatchObject({
    bus: 1,
    rooms: [{ hotelName: 'Taibah Front', number: '4', mates: ['Slamet Riyadi'] }, { hotelName: 'Menara Ajyad' }],
  });

  const [wife, , man, woman, ...others] = await peopleOn(id);
  const put = (number: string, ...people: { id: string }[]) =>
    outcomeOf(
      partner.assignRooms({ id, hotel: 'makkah', places: people.map((person) => ({ personId: person.id, number })) }),
    );
  const mark = (family: boolean) => outcomeOf(partner.markRoster({ id, personIds: [man!.id, woman!.id], family }));
  expect(await put('1201', man!, woman!)).toBe('409 room_mixed');
  expect(await put('1202', wife!, woman!, others[1]!)).toBe('409 room_full');
  expect([await mark(true), await put('1201', man!, woman!), await mark(false)]).toEqual([
    'ok',
    'ok',
    '409 room_mixed',
  ]);

  const [, makkah] = await sheetsOf(await partner.getRosterDownload({ id, kind: 'rooming' }));
  expect(makkah!.slice(-2)).toMatchObject([
    { Hotel: 'Menara Ajyad', Room: '1201', Name: man!.name },
    { Name: woman!.name },
  ]);
  const cards = await readPdf(await partner.getRosterDownload({ id, kind: 'cards' }));
  expect(cards).toMatchObject({ totalPages: 11, text: expect.stringMatching(/Slamet Riyadi.*Menara Ajyad.*1201/) });
});

test('the copies that were sent come as one ZIP, and their owner sees that they were opened', async () => {
  const { id, pilgrim, order } = await couple();
  const [passport] = [await given.document(pilgrim), await given.document(pilgrim, 'photo')];
  await pilgrim.shareDocuments({ id: order.id, documentIds: [passport.id] });
  expect((await peopleOn(id)).map(({ copies }) => copies)).toEqual([['passport'], []]);
  const bytesOf = async (file: Blob) => new Uint8Array(await file.arrayBuffer());
  const archive = unzipSync(await bytesOf(await partner.getRosterDownload({ id, kind: 'copies' })));
  expect(archive).toEqual({
    '001-Sumarni-Passport.png': await bytesOf(await pilgrim.getFile({ key: passport.fileKey })),
  });
  expect((await pilgrim.listSharedDocuments({ id: order.id })).items).toMatchObject([{ openCount: 1 }]);
});

test('staff run a roster, but not their own place on it', async () => {
  const { id, pilgrim, slot } = await couple();
  const clerk = await hire(partner, pilgrim);
  const { id: personId } = await clerk.addOfficePilgrim({ id, name: 'Hasan' });
  const issue = (whom: string) => outcomeOf(clerk.markRoster({ id, personIds: [whom], visaState: 'issued' }));
  expect([await issue(personId), await issue((await peopleOn(id))[0]!.id)]).toEqual(['ok', '403 forbidden']);
  expect(
    await outcomeOf(clerk.moveDeparture({ id, startDate: slot.startDate, endDate: given.inDays(70), note: 'Mine' })),
  ).toBe('403 forbidden');
});

test("a season's manifest has each order's days and meeting, and it takes no office pilgrim and no move", async () => {
  const [day, meeting] = [given.inDays(62), { place: 'Terminal 1', time: '08:00' }];
  const ride = await given.paidOrder({
    category: 'transport',
    daily: true,
    checkout: { startDate: day, endDate: day, meeting },
  });
  const { id } = ride.slot;
  expect((await ride.partner.listManifest({ id })).items).toMatchObject([{ daily: true, startDate: day, meeting }]);
  expect((await sheetsOf(await ride.partner.getManifest({ id })))[0]).toMatchObject([
    { From: new Date(day), Time: '08:00', 'Meeting place': 'Terminal 1' },
  ]);
  expect(await outcomeOf(ride.partner.addOfficePilgrim({ id, name: 'Hasan' }))).toBe('400 invalid_request');
  expect(
    await outcomeOf(ride.partner.moveDeparture({ id, startDate: day, endDate: given.inDays(99), note: 'Later' })),
  ).toBe('400 invalid_request');
});

test('an order is found by half of its code, and by a name with any apostrophe', async () => {
  const { order } = await given.paidOrder({ partner, pilgrim: await given.pilgrim({ name: 'Muhammad Ma’ruf' }) });
  await db.$client.query("update orders set code = 'SF-RXKB-HDHN' where id = $1", [order.id]);
  const admin = await given.admin();
  for (const q of ['HDHN', 'rxkb', "Ma'ruf", 'ma`ruf muhammad']) {
    expect((await partner.listIncomingOrders({ q })).items, q).toMatchObject([{ id: order.id }]);
    expect((await admin.findOrders({ q })).items, q).toMatchObject([{ id: order.id }]);
  }
  expect((await partner.listIncomingOrders({ q: "Ma'(ruf" })).items).toEqual([]);
});

test('details are erased 90 days after the trip, and the seats stay counted', async () => {
  const {
    slot: { id },
    pilgrim,
    order,
  } = await given.confirmedOrder({ partner, startsInDays: 5 });
  await pilgrim.giveMinistryDetails({ id: order.id, travellerId: pilgrim.id, ...details });
  await partner.importRoster({ id, file: sheetFile(sampleRoster) });
  const fileKey = await given.file(partner);
  await partner.attachVisa({ id, personId: (await peopleOn(id))[1]!.id, fileKey });
  const kept = async () =>
    (
      await db.$client.query(
        `select count(nik)::int as niks, count(nullif(name, ''))::int as names, (select booked from slots where id = $1),
        (select count(*)::int from files where key = $2) as visas from roster_entries where slot_id = $1`,
        [id, fileKey],
      )
    ).rows[0];
  await stack.advanceClock((13 + 89) * 24 * 60);
  expect(await kept()).toEqual({ niks: 6, names: 5, booked: 6, visas: 1 });
  await stack.advanceClock(24 * 60);
  expect(await kept()).toEqual({ niks: 0, names: 0, booked: 6, visas: 0 });
});
