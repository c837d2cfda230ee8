import { lackedDocuments, type Parsed } from '@sesafar/contract';
import { DAY_MS, groupedBy, later } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import type { Words } from '../../locales';
import type { Services } from '../../services';
import { notify, type Notice } from '../notifications/notify';
import { orderPage } from '../orders/pages';
import { companyNameOf } from '../partner-console/company';
import { changePeople, choose, lockRoster, readAudiences } from './change-roster';
import type { Person } from './read-roster';

const lacksPapers = (person: Person): boolean => lackedDocuments(person).length + person.missingDetails.length > 0;

function describeLack(person: Person, { documents, roster }: Words): string {
  const papers = lackedDocuments(person).map((type) => documents.names[type].toLowerCase());
  return `${person.name}: ${[...papers, ...(person.missingDetails.length > 0 ? [roster.ministryDetails] : [])].join(', ')}`;
}

export async function remindRoster(
  { transactOnce }: Services,
  partner: Viewer,
  { id, personIds }: Parsed<'remindRoster'>,
): Promise<Answer<'remindRoster'>> {
  const { count = 0 } = await transactOnce(async (tx) => {
    const roster = await lockRoster(tx, partner, id);
    const yesterday = later(tx.now, -DAY_MS);
    const due = choose(roster.people, partner, personIds).filter(
      ({ entry }) => !entry?.remindedAt || entry.remindedAt <= yesterday,
    );
    const [audiences, companyName] = [await readAudiences(tx, due), await companyNameOf(tx, partner)];
    const reminded = new Set<Person>();

    // Papers are asked of whoever keeps the traveller, and money of the order's pilgrim.
    const notices = [...groupedBy(due, ({ order }) => order)].flatMap(([order, party]) =>
      (audiences.get(order.userId) ?? []).flatMap((userId): Notice | [] => {
        const lacking = party.filter((person) => person.traveller?.userId === userId && lacksPapers(person));
        const owes = userId === order.userId && order.balanceIdr > 0;
        if (lacking.length === 0 && !owes) return [];
        for (const person of owes ? party : lacking) reminded.add(person);
        const missing = (words: Words): string[] => [
          ...lacking.map((person) => describeLack(person, words)),
          ...(owes ? [words.roster.balance(order.balanceIdr)] : []),
        ];
        return {
          userIds: [userId],
          target: orderPage(order),
          urgent: true,
          text: (words) => words.roster.reminder(companyName, roster.offering.title, missing(words)),
        };
      }),
    );
    notify(tx, ...notices);
    await changePeople(
      tx,
      roster,
      [...reminded].map((person) => [person, { remindedAt: tx.now }]),
    );
    return { id, count: reminded.size };
  });
  return { reminded: count };
}
