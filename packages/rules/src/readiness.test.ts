import { describe, expect, test } from 'vitest';
import { assessReadiness, type OwnTraveller, type ReadinessOrder } from './readiness';
import { nextTrip } from './trip';
import type { DocumentType } from './vocabulary';

const TODAY = '2027-06-01';
const siti = { id: 'siti', name: 'Siti Rahmawati' };
const sumarni = { id: 'sumarni', name: 'Sumarni' };

function order(changes: Partial<ReadinessOrder> = {}): ReadinessOrder {
  return {
    category: 'package',
    status: 'confirmed',
    startDate: '2027-08-23',
    endDate: '2027-08-31',
    requiredDocs: ['passport', 'photo'],
    visaIncluded: false,
    travellers: [siti],
    documentProblems: [],
    allowedActions: [],
    ...changes,
  };
}

type Papers = Partial<Record<DocumentType, Partial<OwnTraveller['documents'][number]> | null>>;

/** Has the four usual documents, verified, unless `papers` changes one or takes it away with null. */
function traveller(papers: Papers = {}, changes: Partial<OwnTraveller> = {}): OwnTraveller {
  const documents = (['passport', 'photo', 'vaccination', 'visa'] as const)
    .filter((type) => papers[type] !== null)
    .map((type) => ({
      type,
      state: 'verified' as const,
      expiryDate: '2034-01-01',
      issuedDate: null,
      rejectReason: null,
      ...papers[type],
    }));
  return { id: siti.id, birthDate: '1958-08-17', gender: 'female', documents, queued: [], ...changes };
}

const assess = (orders: ReadinessOrder[], ...own: OwnTraveller[]) => assessReadiness(nextTrip(orders, TODAY)!, own);

describe('the next trip', () => {
  test('joins services that follow one another, and leaves a later trip out', () => {
    const hotel = order({ category: 'hotel', startDate: '2027-09-02', endDate: '2027-09-05' });
    const kit = order({ category: 'extra', startDate: '2027-05-01', endDate: '2027-07-01' });
    const nextYear = order({ startDate: '2028-02-01', endDate: '2028-02-09' });
    expect(nextTrip([nextYear, hotel, kit, order()], TODAY)).toEqual({
      orders: [order(), hotel, kit],
      dates: { startDate: '2027-08-23', endDate: '2027-09-05' },
    });
  });

  test('lasts through its last day, even if nobody completes the order', () => {
    expect(nextTrip([order()], '2027-08-31')).toBeDefined();
    expect(nextTrip([order()], '2027-09-01')).toBeUndefined();
  });

  test('can start from a visa, without dates, and never from an extra', () => {
    expect(nextTrip([order({ category: 'visa' })], TODAY)).toEqual({ orders: [order({ category: 'visa' })] });
    expect(nextTrip([order({ category: 'extra' })], TODAY)).toBeUndefined();
  });
});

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
    ['no vaccination', { vaccination: null }, {}, 'vaccination missing'],
    ['no visa', { visa: null }, {}, 'visa missing'],
    ['no visa, where the package has it', { visa: null }, { visaIncluded: true }, undefined],
    ['a visa on order', { visa: null }, { category: 'visa' }, 'visa ordered'],
    ['another document that is asked for', {}, { requiredDocs: ['other'] }, 'other missing'],
    ['a paid order', {}, { status: 'paid' }, 'confirmation unconfirmed'],
    [
      'a hold, which runs out first',
      { passport: null },
      { status: 'awaiting_payment', allowedActions: ['pay'] },
      'payment unpaid',
    ],
    ['a hold that is someone else’s to pay', {}, { status: 'awaiting_payment' }, 'payment others_unpaid'],
  ])('with %s', (_, papers, changes, urgent) => {
    const { mostUrgent, done, total } = assess([order(changes)], traveller(papers));
    expect(mostUrgent && `${mostUrgent.step} ${mostUrgent.finding}`).toBe(urgent);
    expect(done === total).toBe(urgent === undefined);
  });

  test('counts a step once it is done for everyone, and puts the most urgent on top', () => {
    const readiness = assess(
      [order({ travellers: [siti, sumarni] })],
      traveller({}, { gender: null }),
      traveller({ photo: { state: 'rejected' } }, { id: sumarni.id }),
    );
    expect(readiness).toMatchObject({ done: 5, total: 7, mostUrgent: { step: 'photo', traveller: sumarni } });
    expect(readiness.checklists.map(({ checks }) => checks[0]?.step)).toEqual(['details', 'photo']);
  });

  test('leaves out an account owner who stays at home', () => {
    const readiness = assess(
      [order({ travellers: [sumarni] })],
      traveller({ passport: null }),
      traveller({}, { id: sumarni.id }),
    );
    expect(readiness).toMatchObject({ done: 7, checklists: [{ traveller: sumarni }] });
  });

  test('does not ask again for a file that is queued', () => {
    expect(assess([order()], traveller({ photo: null }, { queued: ['photo'] })).mostUrgent?.finding).toBe('queued');
  });

  test('tells of someone else’s traveller only whether their documents pass', () => {
    const [checklist] = assess([order({ documentProblems: [{ travellerId: siti.id }] })]).checklists;
    expect(checklist?.checks.map(({ step, finding }) => `${step} ${finding}`)).toEqual([
      'documents others_not_ready',
      'payment fine',
      'confirmation fine',
    ]);
  });

  test.each([
    ['2027-08-13', ['one_word_name']],
    ['2027-08-14', ['one_word_name', 'late_vaccination']],
  ])('a one-word name and a shot on %s are advice, and block nothing', (issuedDate, advice) => {
    const readiness = assess(
      [order({ travellers: [sumarni] })],
      traveller({ vaccination: { issuedDate } }, { id: sumarni.id }),
    );
    expect(readiness).toMatchObject({ done: 7, total: 7, checklists: [{ advice }] });
  });
});
