import { application } from '../cast';
import { all, bookers, idOf, notStaff, partners, row } from '../row';
import type { Scene } from '../scene';

const theSlot = (s: Scene) => idOf(s.slot);
const newOffering = (s: Scene) => idOf(s.fresh.offering());
const dates = ({ given }: Scene) => ({ startDate: given.inDays(90), endDate: given.inDays(99), quota: 10 });
const approved = all(partners, '409 already_decided');
const neverApplied = all([...bookers, 'admin'], '404 not_found');

export const partnerRows = [
  row('applyAsPartner', ['applicant'], (s) => s.applicant.withdrawApplication().then(() => application), {
    alone: true,
    but: { ...all(bookers, '409 account_in_use'), ...approved },
  }),
  row('getPartnerApplication', [...partners, 'applicant'], undefined, { but: neverApplied }),
  row('withdrawApplication', ['applicant'], undefined, {
    alone: true,
    but: { ...neverApplied, ...approved },
  }),

  row('getPartnerOverview', partners),
  row('listOwnOfferings', partners),
  row('getOwnOffering', ['partner'], (s) => idOf(s.draft)),
  row('getOwnPhoto', ['partner'], (s) => ({ key: s.draftPhotoKey })),
  row('getOwnPhoto', [], (s) => ({ key: s.passport.fileKey }), { of: 'the passport' }),
  row('createOffering', ['otherPartner', 'partner'], (s) => ({
    title: 'Umrah Rajab',
    description: '',
    city: 'makkah',
    priceIdr: 30_000_000,
    requiredDocs: [],
    slots: [dates(s)],
  })),
  row('updateOffering', ['partner'], async (s) => ({ ...(await newOffering(s)), priceIdr: 20_000 })),
  row('updateOffering', [], async (s) => ({ id: s.draft.id, photos: [await s.given.file(s.owner)] }), {
    of: "with the owner's file",
  }),
  row('publishOffering', ['partner'], newOffering),
  row('archiveOffering', ['partner'], newOffering),
  row('duplicateOffering', ['partner'], (s) => ({ id: s.offering.id, title: 'Salinan' })),
  row('addOfferingSlots', ['partner'], async (s) => ({ ...(await newOffering(s)), ...dates(s), weeks: 2 })),
  row('updateSlot', ['partner'], async (s) => ({ id: (await s.fresh.offering()).slots[0]!.id, quota: 50 })),

  row('listDepartures', partners, (s) => ({ offeringId: s.draft.id })),
  row('getDeparture', ['partner'], theSlot),
  row('listManifest', ['partner'], theSlot),
  row('getManifest', ['partner'], theSlot),
  row('sendAnnouncement', ['partner'], (s) => ({ id: s.slot.id, text: 'Kumpul pukul enam' })),
  row('listAnnouncements', ['partner'], theSlot),
  row('listIncomingOrders', partners, (s) => ({ slotId: s.slot.id })),
  row('moveOrders', partners, (s) => ({ step: 'complete', orderIds: [s.order.id] })),
  row('writePartnerNote', ['partner'], (s) => ({ id: s.order.id, partnerNote: 'Lobi hotel' })),
  row('getSales', partners, undefined, notStaff),
  row('getSalesStatement', partners, undefined, notStaff),
];
