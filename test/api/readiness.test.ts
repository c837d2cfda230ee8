import { describe, expect, test } from 'vitest';
import { tasksOf, type ReadinessOrder, type TravellerFacts, assessTrip, tripsOf } from '@sesafar/rules';
import {
  aPlannedOrder as order,
  aTraveller as traveller,
  type Papers,
  siti,
  sumarni,
  TODAY,
} from '../support/trip-records';

function assess(orders: ReturnType<typeof order>[], ...people: TravellerFacts[]) {
  const records = { orders, entries: [], people };
  const onlooker = { id: siti.id, payableIds: orders.map(({ id }) => id) };
  const verdict = assessTrip({ ...tripsOf(records, siti.id)[0]!, pilgrimId: siti.id }, records, onlooker, TODAY);
  return { ...verdict, mostUrgent: tasksOf(verdict, TODAY)[0] };
}

describe('readiness', () => {
  test.each<[string, Papers, Partial<ReadinessOrder>, string | undefined]>([
    ['everything verified', {}, {}, undefined],
    ['a document that awaits checking', { photo: { state: 'uploaded' } }, {}, undefined],
    ['a passport that lasts six months', { passport: { expiryDate: '2028-02-29' } }, {}, undefined],
    ['a passport a day short', { passport: { expiryDate: '2028-02-28' } }, {}, 'passport expires_too_soon'],
    [
      'a short passport that no order asks for',
      { passport: { expiryDate: '2028-02-28' } },
      { requiredDocs: [] },
      'passport expires_too_soon',
    ],
    ['a visa that ends before departure', { visa: { expiryDate: '2027-08-22' } }, {}, 'visa expires_too_soon'],
    [
      'last trip’s visa, where the package brings a new one',
      { visa: { expiryDate: '2026-01-01' } },
      { visaIncluded: true },
      undefined,
    ],
    ['a rejected photo', { photo: { state: 'rejected' } }, {}, 'photo rejected'],
    ['no photo, where none is asked for', { photo: null }, { requiredDocs: [] }, undefined],
    ['no photo, where one is due later', { photo: null }, { requiredDocs: [], laterDocs: ['photo'] }, 'photo missing'],
    ['no vaccination', { vaccination: null }, {}, 'vaccination missing'],
    [
      'a shot from 2012',
      { vaccination: { issuedDate: '2012-05-01', expiryDate: null } },
      {},
      'vaccination expires_too_soon',
    ],
    [
      'a shot of four years ago',
      { vaccination: { issuedDate: '2023-05-01', expiryDate: null } },
      {},
      'vaccination depends_on_vaccine',
    ],
    [
      'a certificate that expires before the trip',
      { vaccination: { expiryDate: '2027-08-01' } },
      {},
      'vaccination expires_too_soon',
    ],
    ['no visa', { visa: null }, {}, 'visa missing'],
    ['no visa, where the package has it', { visa: null }, { visaIncluded: true }, undefined],
    [
      'a visa that the agency has issued',
      { visa: null },
      { travellers: [{ ...siti, visaState: 'issued' }] },
      undefined,
    ],
    [
      'a package’s visa that was refused',
      { visa: null },
      { visaIncluded: true, travellers: [{ ...siti, visaState: 'refused' }] },
      'visa visa_refused',
    ],
    ['a visa on order', { visa: null }, { category: 'visa' }, 'visa ordered'],
    ['another document that is asked for', {}, { requiredDocs: ['other'] }, 'other missing'],
    ['a paid order', {}, { status: 'paid' }, 'confirmation unconfirmed'],
    ['a balance', {}, { balanceIdr: 1, balanceDueDate: '2027-07-24' }, 'payment balance'],
    [
      'a balance that is due this week, which goes first',
      { passport: null },
      { balanceIdr: 1, balanceDueDate: '2027-06-05' },
      'payment balance',
    ],
    [
      'a hold, which runs out first',
      { passport: null },
      { status: 'awaiting_payment', balanceIdr: 1 },
      'payment unpaid',
    ],
    ['a week’s guide and no hotel', {}, { category: 'guide' }, 'beds no_bed'],
  ])('with %s', (_, papers, changes, urgent) => {
    const { mostUrgent, done, total } = assess([order(changes)], traveller(papers));
    expect(mostUrgent && `${mostUrgent.step} ${mostUrgent.finding}`).toBe(urgent);
    expect(done === total).toBe(urgent === undefined);
  });

  test('counts a step once it is done for everyone, and puts the most urgent on top', () => {
    const readiness = assess(
      [order({ travellers: [siti, sumarni] })],
      traveller({}, { gender: null }),
      traveller({ photo: { state: 'rejected' } }, sumarni),
    );
    expect(readiness).toMatchObject({ done: 5, total: 7, mostUrgent: { step: 'photo', traveller: sumarni } });
    expect(readiness.checklists.map(({ checks }) => checks[0]?.step)).toEqual(['details', 'photo']);
  });

  test('leaves out an account owner who stays at home', () => {
    const readiness = assess([order({ travellers: [sumarni] })], traveller({ passport: null }), traveller({}, sumarni));
    expect(readiness).toMatchObject({ done: 7, checklists: [{ traveller: sumarni }] });
  });

  test('takes the visa that a relative ordered, and says nothing of their order', () => {
    const theirs = { ...order({ category: 'visa', status: 'completed', visaUntil: '2027-09-01' }), userId: 'son' };
    const { done, checklists } = assess([order(), theirs], traveller({ visa: null }));
    expect(done).toBe(7);
    expect(checklists[0]?.checks).toContainEqual({ step: 'visa', finding: 'arranged' });
  });

  test.each([
    ['2027-08-13', ['one_word_name']],
    ['2027-08-14', ['one_word_name', 'late_vaccination']],
  ])('a one-word name and a shot on %s are advice, and block nothing', (issuedDate, advice) => {
    const readiness = assess([order({ travellers: [sumarni] })], traveller({ vaccination: { issuedDate } }, sumarni));
    expect(readiness).toMatchObject({ done: 7, total: 7, checklists: [{ advice }] });
  });
});
