import { randomUUID } from 'node:crypto';
import type { Account } from '../../dev/accounts';

/** The partner invites the leader, who accepts. */
export async function appointLeader(partner: Account, slot: { id: string }, leader: Account & { email: string }) {
  await partner.inviteLeader({ id: slot.id, name: 'Rombongan Syawal', target: leader.email });
  const { items } = await leader.listLeaderInvitations();
  const { id } = items.find(({ departure }) => departure.slotId === slot.id)!;
  return leader.acceptLeaderInvitation({ id, phone: '+966 50 000 0100' });
}

/** A new roll call, in which these people were marked present as it began. */
export const rollSheet = (group: { id: string }, at: Date, ...personIds: string[]) => ({
  id: group.id,
  rollCallId: randomUUID(),
  startedAt: at.toISOString(),
  marks: personIds.map((personId) => ({ personId, present: true, at: at.toISOString() })),
});
