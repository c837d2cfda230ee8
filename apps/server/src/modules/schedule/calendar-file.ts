import { and, desc, eq, gte, inArray, sql } from 'drizzle-orm';
import { createEvents, type DateArray, type EventAttributes } from 'ics';
import type { OfferingFacts, Parsed } from '@sesafar/contract';
import { offeringTerms, orders, partners, tripEntries, type Database } from '@sesafar/database';
import {
  addDays,
  calendarEvents,
  dayInRiyadh,
  isActive,
  MAX_ENTRY_DAYS,
  planOf,
  tabStatuses,
  type CalendarDate,
  type CalendarEvent,
  type SlotDates,
} from '@sesafar/rules';
import type { Download, Viewer } from '../../http/handler';
import { permit } from '../../http/records';
import { words } from '../../locales';
import type { Services } from '../../services';
import { readTies } from '../family/ties';

const MOST_OF_EACH = 500;

/** The events of one order or entry, and all those that an earlier file may have held for it. */
interface Revised {
  now: CalendarEvent[];
  ever: CalendarEvent[];
  revision: number;
}

async function readOrderEvents(db: Database, pilgrimId: string, since: CalendarDate): Promise<Revised[]> {
  const booked = await db
    .select({
      order: orders,
      terms: offeringTerms,
      partnerName: partners.companyName,
      promised: sql<OfferingFacts | null>`(select facts from offering_terms promised where promised.id = promised_terms_id)`,
      revision: sql<number>`(select count(*)::int from order_events where order_id = orders.id)`,
      formerDates: sql<
        SlotDates[]
      >`array(select data -> 'from' from order_events where order_id = orders.id and kind = 'reschedule')`,
    })
    .from(orders)
    .innerJoin(offeringTerms, eq(offeringTerms.id, orders.termsId))
    .innerJoin(partners, eq(partners.id, orders.partnerId))
    .where(
      and(
        eq(orders.userId, pilgrimId),
        inArray(orders.status, [...tabStatuses.active, ...tabStatuses.cancelled]),
        gte(orders.endDate, since),
      ),
    )
    .orderBy(desc(orders.id))
    .limit(MOST_OF_EACH);

  return booked.map(({ order, terms, partnerName, promised, revision, formerDates }) => {
    function eventsOn({ startDate, endDate }: SlotDates, facts = terms.facts): CalendarEvent[] {
      const bought = { ...order, startDate, endDate, partnerName, orderedOn: dayInRiyadh(order.createdAt) };
      return calendarEvents([{ ...bought, ...planOf(bought, { ...terms, facts }) }]);
    }
    return {
      revision,
      now: isActive(order.status) ? eventsOn(order) : [],
      ever: [...formerDates, order].flatMap((dates) => [
        ...(promised ? eventsOn(dates, promised) : []),
        ...eventsOn(dates),
      ]),
    };
  });
}

async function readEntryEvents(db: Database, pilgrimId: string, since: CalendarDate): Promise<Revised[]> {
  const entries = await db
    .select()
    .from(tripEntries)
    .where(and(eq(tripEntries.userId, pilgrimId), gte(tripEntries.endDate, since)))
    .orderBy(desc(tripEntries.removedAt), desc(tripEntries.id))
    .limit(MOST_OF_EACH);
  return entries.map((entry) => {
    const ever = calendarEvents([entry]);
    return { ever, now: entry.removedAt ? [] : ever, revision: entry.revision };
  });
}

const wholeDay = (date: CalendarDate): DateArray => date.split('-').map(Number) as DateArray;

function toIcs({ uid, title, notes, startDate, endDate }: CalendarEvent, sequence: number): EventAttributes {
  // iCalendar's end is the first day that is not part of the event.
  return { uid, title, sequence, description: notes, start: wholeDay(startDate), end: wholeDay(addDays(endDate, 1)) };
}

export async function getCalendarFile(
  { db, clock }: Services,
  viewer: Viewer,
  { pilgrimId = viewer.id }: Parsed<'getCalendarFile'>,
): Promise<Download> {
  permit(pilgrimId === viewer.id || (await readTies(db, viewer.id)).followed.includes(pilgrimId));
  const since = addDays(dayInRiyadh(clock.now()), -MAX_ENTRY_DAYS);
  const parts = await Promise.all([readOrderEvents(db, pilgrimId, since), readEntryEvents(db, pilgrimId, since)]);

  const events = parts.flat().flatMap(({ now, ever, revision }): EventAttributes[] => {
    // A calendar keeps an imported event that a later file merely leaves out. Some ignore its status too, hence the title.
    const calledOff = new Map(ever.map((event) => [event.uid, event]));
    for (const { uid } of now) calledOff.delete(uid);
    return [
      ...now.map((event) => ({ ...toIcs(event, revision), status: 'CONFIRMED' as const })),
      ...[...calledOff.values()].map((event) => ({
        ...toIcs(event, revision),
        title: words[viewer.language].trips.calledOff(event.title),
        status: 'CANCELLED' as const,
      })),
    ];
  });
  const { error, value } = createEvents(events, { productId: 'Sesafar', calName: 'Sesafar' });
  if (!value) throw new Error('The calendar could not be written', { cause: error });
  return { mediaType: 'text/calendar', fileName: 'sesafar.ics', body: Buffer.from(value) };
}
