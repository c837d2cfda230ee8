import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import type { Person } from '../support/given';
import { outcomeOf, testStack } from './test-stack';

const { stack, given, guest } = await testStack();

async function codeFor(to: { email: string } | { phone: string }) {
  const { target } = await guest.requestCode(to);
  return { target, code: stack.inbox.latestCode(target)! };
}

describe('a phone or e-mail', () => {
  test('is added with its code, however it is typed, and then signs in to the same account', async () => {
    const pilgrim = await given.pilgrim();
    const { code } = await codeFor({ phone: '0812-0000-0071' });
    expect(await pilgrim.changeContact({ target: '+62 812 0000 0071', code })).toMatchObject({
      phone: '+6281200000071',
      email: pilgrim.email,
    });
    expect((await guest.verifyCode(await codeFor({ phone: '6281200000071' }))).user.id).toBe(pilgrim.id);
  });

  test('once changed, warns the old address, which no longer opens the account', async () => {
    const pilgrim = await given.pilgrim();
    await pilgrim.changeContact(await codeFor({ email: `${randomUUID()}@example.test` }));
    await expect
      .poll(() => stack.inbox.list(pilgrim.email)[0]?.text, { timeout: 20_000 })
      .toContain('If this was not you');
    expect((await guest.verifyCode(await codeFor({ email: pilgrim.email }))).user.id).not.toBe(pilgrim.id);
  });

  test('shows that another account has it only to whoever proves the code', async () => {
    const [pilgrim, other] = [await given.pilgrim(), await given.pilgrim()];
    const [taken, free] = [
      await codeFor({ email: other.email }),
      await codeFor({ email: `${randomUUID()}@example.test` }),
    ];
    for (const { target, code } of [taken, free]) {
      const wrong = code === '000000' ? '000001' : '000000';
      expect(await outcomeOf(pilgrim.changeContact({ target, code: wrong }))).toBe('401 invalid_code');
    }
    expect(await outcomeOf(pilgrim.changeContact(taken))).toBe('409 contact_taken');
    expect([(await pilgrim.getMe()).email, (await other.getMe()).email]).toEqual([pilgrim.email, other.email]);
  });
});

describe('removing a traveller', () => {
  const addMother = (pilgrim: Person) => pilgrim.addTraveller({ name: 'Sumarni', birthDate: '1958-08-17' });

  test('erases their documents, and is for their own account alone', async () => {
    const pilgrim = await given.pilgrim();
    const { id } = await addMother(pilgrim);
    const { fileKey } = await given.document(pilgrim, 'passport', { travellerId: id });
    const { member } = await given.member(pilgrim, { canBook: true });
    expect(await outcomeOf(member.removeTraveller({ id }))).toBe('403 forbidden');
    expect(await outcomeOf(pilgrim.removeTraveller({ id: pilgrim.id }))).toBe('400 invalid_request');

    await pilgrim.removeTraveller({ id });
    expect((await pilgrim.listTravellers()).items).toMatchObject([{ id: pilgrim.id }]);
    expect((await pilgrim.listDocuments()).items).toEqual([]);
    expect(await outcomeOf(pilgrim.getFile({ key: fileKey }))).toBe('404 not_found');
  });

  test('waits for their active order, which keeps their name afterwards', async () => {
    const pilgrim = await given.pilgrim();
    const { id } = await addMother(pilgrim);
    const { order } = await given.order({ pilgrim, checkout: { travellerIds: [id] } });
    expect(await outcomeOf(pilgrim.removeTraveller({ id }))).toBe('409 traveller_in_use');
    await pilgrim.cancelOrder({ id: order.id });
    await pilgrim.removeTraveller({ id });
    expect((await pilgrim.getOrder({ id: order.id })).travellers).toEqual([{ id, name: 'Sumarni' }]);
  });
});

describe('the schedule', () => {
  const facts = {
    visaIncluded: true,
    itinerary: [{ title: 'Fly; then rest', description: 'Meet at 06:00\r\nEND:VEVENT' }],
  };

  test('reaches a follower until the link ends, even once the offering is archived', async () => {
    const { pilgrim, partner, offering, order } = await given.confirmedOrder({ facts });
    const { member, link } = await given.member(pilgrim);
    await partner.archiveOffering({ id: offering.id });
    expect(await member.getOrderPlan({ id: order.id })).toEqual(facts);
    expect(await (await member.getCalendarFile({ pilgrimId: pilgrim.id })).text()).toContain(order.code);

    await pilgrim.revokeFamilyLink({ id: link.id });
    expect(await outcomeOf(member.getOrderPlan({ id: order.id }))).toBe('403 forbidden');
    expect(await outcomeOf(member.getCalendarFile({ pilgrimId: pilgrim.id }))).toBe('403 forbidden');
  });

  test('is a calendar file of whole days, in which a partner’s text stays text', async () => {
    const { pilgrim } = await given.order({ facts });
    const lines = (await (await pilgrim.getCalendarFile()).text()).split(/\r\n|\r|\n/);
    const day = (days: number): string => given.inDays(days).replaceAll('-', '');
    expect(lines).toEqual(
      expect.arrayContaining([
        'SUMMARY:Umrah Syawal\\, 9 days',
        `DTSTART;VALUE=DATE:${day(60)}`,
        `DTEND;VALUE=DATE:${day(69)}`,
        'SUMMARY:Fly\\; then rest',
      ]),
    );
    expect(lines.filter((line) => line === 'END:VEVENT')).toHaveLength(2);
  });

  test('is an empty calendar where nothing is booked', async () => {
    const file = await (await (await given.pilgrim()).getCalendarFile()).text();
    expect(file).toContain('END:VCALENDAR');
    expect(file).not.toContain('VEVENT');
  });
});
