import { relations } from 'drizzle-orm';
import { offerings, offeringTerms, partners } from './catalog';
import { paymentLinks, payments, refunds } from './money';
import { cancelRequests, orders, orderTravellers, orderEvents } from './orders';
import { travellers, users } from './people';
import { reviews } from './reviews';

export const orderParts = relations(orders, ({ one, many }) => ({
  pilgrim: one(users, { fields: [orders.userId], references: [users.id] }),
  booker: one(users, { fields: [orders.bookerId], references: [users.id] }),
  partner: one(partners, { fields: [orders.partnerId], references: [partners.id] }),
  offering: one(offerings, { fields: [orders.offeringId], references: [offerings.id] }),
  terms: one(offeringTerms, { fields: [orders.termsId], references: [offeringTerms.id] }),
  travellers: many(orderTravellers),
  events: many(orderEvents),
  payments: many(payments),
  refunds: many(refunds),
  links: many(paymentLinks),
  cancelRequests: many(cancelRequests),
  review: one(reviews),
}));

export const orderTravellerRelations = relations(orderTravellers, ({ one }) => ({
  order: one(orders, { fields: [orderTravellers.orderId], references: [orders.id] }),
  person: one(travellers, { fields: [orderTravellers.travellerId], references: [travellers.id] }),
}));

const partOfOrder = <
  Part extends
    | typeof orderEvents
    | typeof payments
    | typeof refunds
    | typeof paymentLinks
    | typeof cancelRequests
    | typeof reviews,
>(
  part: Part,
) => relations(part, ({ one }) => ({ order: one(orders, { fields: [part.orderId], references: [orders.id] }) }));

export const orderEventRelations = partOfOrder(orderEvents);
export const paymentRelations = partOfOrder(payments);
export const refundRelations = partOfOrder(refunds);
export const cancelRequestRelations = partOfOrder(cancelRequests);
export const reviewRelations = partOfOrder(reviews);

export const paymentLinkRelations = partOfOrder(paymentLinks);
