import { anyone, idOf, row, users } from '../row';

const hiddenDraft = { of: 'a draft', others: '404 not_found' };

export const catalogRows = [
  row('listOfferings', anyone, (s) => ({ partnerId: s.partner.partnerId })),
  row('listOfferings', anyone, () => ({ q: 'kurma', sort: 'cheapest' }), { of: 'a search' }),
  row('listDepartureCities', anyone),
  row('getOffering', anyone, (s) => idOf(s.offering)),
  row('getOffering', [], (s) => idOf(s.draft), hiddenDraft),
  row('getOfferingPhoto', anyone, (s) => ({ id: s.offering.id, key: s.photoKey })),
  row('getOfferingPhoto', [], (s) => ({ id: s.draft.id, key: s.draftPhotoKey }), hiddenDraft),
  row('getOfferingPhoto', [], (s) => ({ id: s.offering.id, key: s.orderFile.key }), {
    of: "an order's file",
    others: '404 not_found',
  }),
  row('listSimilarOfferings', anyone, (s) => idOf(s.offering)),
  row('listOfferingReviews', anyone, (s) => idOf(s.offering)),
  row('getPartnerPage', anyone, (s) => ({ id: s.partner.partnerId })),
  row('listPartnerReviews', anyone, (s) => ({ id: s.partner.partnerId })),
  row('deleteSlot', ['partner'], async (s) => idOf((await s.fresh.offering()).slots[0]!)),
  row('setSeasonDays', [], (s) => ({ id: s.slot.id, from: s.slot.startDate, to: s.slot.startDate, quota: 1 }), {
    // This partner sells extras, which have no seasons. Nobody else gets far enough to be told so.
    but: { partner: '400 invalid_request' },
  }),
  row('saveOffering', users, (s) => idOf(s.offering)),
  row('saveOffering', [], (s) => idOf(s.draft), { ...hiddenDraft, but: { guest: '401', suspended: '403' } }),
  row('listSavedOfferings', users),
  row('unsaveOffering', users, (s) => idOf(s.offering)),
];
