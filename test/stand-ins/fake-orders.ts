import { Refusal, type DocumentProblem, type Offering, type Order, type Slot, type User } from '@sesafar/contract';
import {
  allowedActions,
  documentFaults,
  findTransition,
  seatsLeft,
  tabStatuses,
  type Actor,
  type Move,
} from '@sesafar/rules';
import { findById, onePage, ownedBy, type FakeData, type FakeHandlers } from './fake-data';
import { anOffering, anOrder, cardOf } from './records';

/** Takes one step of the real transition table. */
export function moveOrder(order: Order, move: Move, by: Actor, note = ''): Order {
  const transition = findTransition(order.status, move, by);
  if (!transition) throw new Refusal('invalid_transition');
  order.status = transition.to;
  order.balanceIdr = 0;
  if (move === 'pay') order.paidIdr = order.totalIdr;
  order.timeline.push({ status: transition.to, at: new Date().toISOString(), by, note });
  return order;
}

function withActions(order: Order): Order {
  return {
    ...order,
    allowedActions: allowedActions({ ...order, expiresAt: new Date(order.expiresAt) }, order.relation, new Date()),
  };
}

export function orderHandlers(data: FakeData): FakeHandlers {
  function quote(
    viewer: User,
    choice: { offeringId: string; slotId: string },
  ): { offering: Offering; slot: Slot; problems: DocumentProblem[] } {
    const offering = findById(data.offerings, choice.offeringId);
    const slot = findById(offering.slots, choice.slotId);
    const faults = documentFaults(ownedBy(viewer, data.documents), {
      requiredDocs: offering.requiredDocs,
      ...slot,
    });
    return {
      offering,
      slot,
      problems: faults.map((fault) => ({ ...fault, travellerId: viewer.id, travellerName: viewer.name })),
    };
  }

  return {
    listOfferings({ category, city, date, dateTo = date, price = Infinity }) {
      const matches = data.offerings
        .filter((offering) => (!category || offering.category === category) && (!city || offering.city === city))
        .filter(({ priceIdr }) => priceIdr <= price)
        .filter(({ slots }) =>
          slots.some((slot) => (!date || slot.endDate >= date) && (!dateTo || slot.startDate <= dateTo)),
        );
      return { ...onePage(matches.map(cardOf)), nearest: false, elsewhere: [] };
    },
    getOffering: ({ id }) => findById(data.offerings, id),

    prepareCheckout: (choice, viewer) => ({
      travellers: [
        {
          id: viewer.id,
          name: viewer.name,
          kinship: '',
          tie: 'self',
          alreadyBooked: false,
          problems: quote(viewer, choice).problems,
        },
      ],
      pilgrims: [],
    }),
    placeOrder(checkout, viewer) {
      const { offering, slot, problems } = quote(viewer, checkout);
      if (checkout.termsVersion !== slot.termsVersion) throw new Refusal('terms_changed');
      if (seatsLeft(slot) < checkout.quantity) throw new Refusal('quota_full');
      if (problems.length > 0) throw new Refusal('document_missing', { problems });
      const order = anOrder(viewer, offering, checkout);
      slot.booked += order.quantity;
      data.orders.unshift(order);
      return withActions(order);
    },
    listOrders: ({ tab }, viewer) =>
      onePage(
        ownedBy(viewer, data.orders)
          .filter(({ status }) => !tab || tabStatuses[tab].includes(status))
          .map(withActions),
      ),
    getOrder: ({ id }) => withActions(findById(data.orders, id)),
    listPaymentLinks: () => onePage([]),
    getOrderTerms: ({ id }) =>
      data.offerings.find((each) => each.id === findById(data.orders, id).offeringId) ?? anOffering(),
    cancelOrder({ id, note }) {
      const order = moveOrder(findById(data.orders, id), 'cancel', 'pilgrim', note);
      const slot = data.offerings.flatMap(({ slots }) => slots).find((candidate) => candidate.id === order.slotId);
      if (slot) slot.booked -= order.quantity;
      return withActions(order);
    },
  };
}
