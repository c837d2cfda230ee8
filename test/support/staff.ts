import type { Account } from '../../dev/accounts';
import type { Person, Seller } from './given';

export type Clerk = Seller & { staffId: string };

/** The owner invites the person, who accepts. */
export async function hire(owner: Account & { partnerId: string }, person: Person): Promise<Clerk> {
  const { id } = await owner.inviteStaff({ target: person.email });
  await person.acceptStaffInvitation({ id });
  const session = { ...person.session, user: await person.getMe() };
  return { ...person, session, partnerId: owner.partnerId, staffId: id };
}
