import { randomInt } from 'node:crypto';
import type { Offering } from '@sesafar/contract';
import { openAccount } from '../../dev/accounts';
import { bankAccount } from '../support/admin-cases';
import { checkoutOf, newEmail, type Given } from '../support/given';
import { backdate } from '../support/holds';
import { application, type Cast } from './cast';
import type { Stage } from './scene';

/** For what an account may have only a few of: making one ends the one before. */
function oneAtATime<Made>(make: () => Promise<Made>, end: (made: Made) => Promise<unknown>[]) {
  let last: Made | undefined;
  return async () => {
    // The call that was tried on it may have ended it already.
    if (last) await Promise.allSettled(end(last));
    return (last = await make());
  };
}

/** Makes new records of the owner and the partner, for the calls that use one up. */
export function freshRecords(stage: Stage, given: Given, cast: Cast, offering: Offering) {
  const { inbox, db } = stage;
  const { owner, bookingMember, partner, admin } = cast;

  const paid = () => owner.placeOrder(checkoutOf(offering, owner, { paymentMethod: 'wallet' }));
  const confirmed = async () => partner.acceptOrder({ id: (await paid()).id });
  const started = async () => partner.startOrder({ id: (await confirmed()).id });
  const completed = async () => partner.completeOrder({ id: (await started()).id });

  return {
    hold: oneAtATime(
      () => owner.placeOrder(checkoutOf(offering, owner)),
      ({ id }) => [owner.cancelOrder({ id }), backdate(db, id)],
    ),
    paid,
    confirmed,
    started,
    completed,
    offering: async () => (await given.offering({ partner })).offering,
    ticket: oneAtATime(
      () => owner.openTicket({ subject: 'Koper', body: 'Berapa kilo?' }),
      ({ id }) => [owner.closeTicket({ id })],
    ),
    /** The owner leads it, and of the family only the booking member is in it. */
    group: oneAtATime(
      async () => bookingMember.joinGroup({ code: (await owner.createGroup({ name: 'Rombongan' })).joinCode }),
      ({ id }) => [
        bookingMember
          .removeGroupMember({ id, memberId: bookingMember.id })
          .finally(() => owner.removeGroupMember({ id, memberId: owner.id })),
      ],
    ),
    /** From the owner to the stranger. */
    invitation: () => owner.inviteFamily({ target: cast.stranger.email }),

    async review() {
      await owner.reviewOrder({ id: (await completed()).id, stars: 4 });
      return (await admin.listModeratedReviews({ partnerId: partner.partnerId })).items[0]!;
    },
    async travellerChange() {
      const { id: travellerId } = await owner.addTraveller({ name: 'Sumarni' });
      await given.document(owner, 'passport', { travellerId });
      const { id } = await owner.placeOrder(checkoutOf(offering, { id: travellerId }, { paymentMethod: 'wallet' }));
      return { id, travellerId, seen: await owner.updateTraveller({ id: travellerId, name: 'Sumarni Harjo' }) };
    },
    async orderFile() {
      const [{ id }, key] = [await confirmed(), await given.file(partner)];
      await partner.attachOrderFile({ id, fileKey: key, title: 'Tiket' });
      return { id, key };
    },
    /** One that the gateway refused, without the wait for the job that asks it. */
    async refund() {
      const { id } = await given.pay(owner, await owner.placeOrder(checkoutOf(offering, owner)), 'bank_transfer');
      const refund = (await owner.cancelOrder({ id })).refunds[0]!;
      await db.$client.query("update refunds set state = 'needs_account' where id = $1", [refund.id]);
      return owner.setRefundAccount({ id: refund.id, ...bankAccount });
    },
    /** Another one of the owner's. */
    async session() {
      await openAccount(stage, owner.email);
      return (await owner.listSessions()).items[0]!;
    },
    async adminsPhone() {
      await db.$client.query('update users set phone = $1 where id = $2', [`+62812${randomInt(1e7, 1e8)}`, admin.id]);
    },
    application: async () => (await given.pilgrim()).applyAsPartner(application),
    async code() {
      const { target } = await owner.requestCode({ email: newEmail() });
      return { target, code: inbox.latestCode(target)! };
    },
  };
}
