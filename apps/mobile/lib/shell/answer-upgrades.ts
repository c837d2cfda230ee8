import { plainSaleTerms, type Order, type RouteName } from '@sesafar/contract';
import { upgradeConversation, upgradeGroup, upgradeThread, upgradeTicket } from './upgrade-conversations';
import { upgradeOrder } from './upgrade-order';

interface AnswerUpgrade {
  routes: RouteName[];
  /** It may be given an answer that needs nothing. */
  upgrade: (answer: never) => object;
}

const eachItem =
  <Item>(upgrade: (item: Item) => object) =>
  (page: { items: Item[] }): object => ({ ...page, items: page.items.map(upgrade) });

const upgradeArticle = (article: object): object => ({ language: 'id', ...article });
const upgradeDeparture = (departure: object): object => ({ daily: false, extraIdr: 0, ...departure });

/**
 * Bring what an earlier release saved on the device up to today's schemas. A required field that an answer gains needs
 * one of these, or a pilgrim who updates abroad would lose that answer. Only add to the list.
 */
export const answerUpgrades: AnswerUpgrade[] = [
  {
    routes: ['getOffering', 'getOwnOffering'],
    // No terms have this version, so a checkout from the saved copy is shown today's first.
    upgrade: (offering: { slots: object[] }) => ({
      ...offering,
      slots: offering.slots.map((slot) => ({ termsVersion: '', ...slot })),
    }),
  },
  {
    routes: ['getOffering', 'getOwnOffering'],
    upgrade: (offering: { slots: object[] }) => ({
      ...plainSaleTerms,
      ...offering,
      slots: offering.slots.map((slot) => ({ extraIdr: 0, ...slot })),
    }),
  },
  {
    routes: ['listOfferings', 'listSimilarOfferings', 'listSavedOfferings'],
    upgrade: eachItem((card: object) => ({
      roomUpgrades: [],
      daily: false,
      dayPriceIdr: null,
      depositIdr: null,
      stay: null,
      ...card,
    })),
  },
  { routes: ['listOfferings'], upgrade: (page: object) => ({ nearest: false, elsewhere: [], ...page }) },
  { routes: ['getArticle', 'getAnyArticle'], upgrade: upgradeArticle },
  { routes: ['listArticles', 'listSavedArticles', 'listAllArticles'], upgrade: eachItem(upgradeArticle) },
  { routes: ['getDeparture'], upgrade: upgradeDeparture },
  { routes: ['listDepartures'], upgrade: eachItem(upgradeDeparture) },
  { routes: ['getThread'], upgrade: upgradeThread },
  { routes: ['listThreads'], upgrade: eachItem(upgradeThread) },
  { routes: ['getTicket'], upgrade: upgradeTicket },
  { routes: ['listTickets'], upgrade: eachItem(upgradeConversation) },
  { routes: ['listGroups'], upgrade: eachItem(upgradeGroup) },
  { routes: ['getOrder'], upgrade: upgradeOrder },
  { routes: ['listOrders', 'listIncomingOrders'], upgrade: eachItem<Order>(upgradeOrder) },
];

export function upgradeAnswer(route: RouteName, saved: unknown): unknown {
  return answerUpgrades.reduce(
    (answer, { routes, upgrade }) => (routes.includes(route) ? upgrade(answer as never) : answer),
    saved,
  );
}
