import { appointLeader, rollSheet } from '../../support/groups';
import type { Caller } from '../cast';
import { once } from '../once';
import { family, idOf, row, users } from '../row';
import type { Scene } from '../scene';

const agency: Caller[] = ['otherPartner'];
const leader: Caller[] = ['stranger'];
const asLeader = { of: 'as a leader' };
const officePilgrim = { name: 'Yusuf Kantor', nik: '3201011503580007', passportNo: 'X5544332' };
const PRICE_IDR = 1_234_567;

/** A departure of the other partner's, on which the owner travels and which the stranger leads. */
const departure = once(async (s) => {
  const { slot, order } = await s.given.paidOrder({ partner: s.otherPartner, pilgrim: s.owner, priceIdr: PRICE_IDR });
  await s.otherPartner.addOfficePilgrim({ id: slot.id, ...officePilgrim });
  Object.assign(s.secrets, {
    'name on a roll': { text: officePilgrim.name, for: [...agency, ...leader, 'admin'] },
    'NIK behind a roll': { text: officePilgrim.nik, for: [...agency, 'admin'] },
    'passport behind a roll': { text: officePilgrim.passportNo, for: [...agency, 'admin'] },
    'money behind a roll': { text: `"totalIdr":${PRICE_IDR}`, for: [...agency, ...family, 'admin'] },
  });
  return { slot: { id: slot.id }, order, group: await appointLeader(s.otherPartner, slot, s.stranger) };
});
const ledSlot = async (s: Scene) => (await departure(s)).slot;

const spareSlot = once(async (s) => idOf((await s.given.offering({ partner: s.otherPartner })).slot));
const wanted = async (s: Scene) => ({ ...(await spareSlot(s)), name: 'Bus 1', target: s.stranger.email });

async function invitation(s: Scene) {
  await s.otherPartner.dismissLeader(await spareSlot(s));
  await s.otherPartner.inviteLeader(await wanted(s));
  return idOf((await s.stranger.listLeaderInvitations()).items[0]!);
}

export const departureGroupRows = [
  row('getSlotGroup', agency, ledSlot),
  row('listGroups', users, (s) => departure(s).then(() => undefined), asLeader),
  row('listOrderGroups', users),
  row('getRoster', agency, ledSlot, asLeader),
  row('getOrder', [...family, ...agency, 'admin'], async (s) => idOf((await departure(s)).order), asLeader),
  row('saveRollCall', leader, async (s) => rollSheet((await departure(s)).group, new Date(), s.owner.id)),
  row('inviteLeader', agency, wanted),
  row('listLeaderInvitations', users),
  row('acceptLeaderInvitation', leader, async (s) => ({ ...(await invitation(s)), phone: '0812-3456-7890' })),
  row('declineLeaderInvitation', leader, invitation),
  row('withdrawLeaderInvitation', agency, spareSlot),
  row('dismissLeader', agency, spareSlot),
];
