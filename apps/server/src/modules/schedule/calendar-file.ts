import { and, asc, eq, inArray } from 'drizzle-orm';
import { createEvents, type DateArray } from 'ics';
import type { Parsed } from '@sesafar/contract';
import { offeringTerms, orders, partners } from '@sesafar/database';
import { addDays, calendarEvents, tabStatuses, type CalendarDate } from '@sesafar/rules';
import type { Download, Viewer } from '../../http/handler';
import { permit } from '../../http/records';
import type { Services } from '../../services';
import { readTies } from '../family/ties';

const wholeDay = (date: CalendarDate): DateArray => date.split('-').map(Number) as DateArray;

export async function getCalendarFile(
  { db }: Services,
  viewer: Viewer,
  { pilgrimId = viewer.id }: Parsed<'getCalendarFile'>,
): Promise<Download> {
  permit(pilgrimId === viewer.id || (await readTies(db, viewer.id)).followed.includes(pilgrimId));
  const active = await db
    .select({ order: orders, facts: offeringTerms.facts, partnerName: partners.companyName })
    .from(orders)
    .innerJoin(offeringTerms, eq(offeringTerms.id, orders.termsId))
    .innerJoin(partners, eq(partners.id, orders.partnerId))
    .where(and(eq(orders.userId, pilgrimId), inArray(orders.status, tabStatuses.active)))
    .orderBy(asc(orders.startDate));

  const events = calendarEvents(
    active.map(({ order, facts, partnerName }) => ({ ...order, partnerName, itinerary: facts.itinerary ?? [] })),
  );
  const { error, value } = createEvents(
    events.map(({ uid, title, notes, startDate, endDate }) => ({
      uid,
      title,
      description: notes,
      start: wholeDay(startDate),
      // iCalendar's end is the first day that is not part of the event.
      end: wholeDay(addDays(endDate, 1)),
    })),
    { productId: 'Sesafar', calName: 'Sesafar' },
  );
  if (!value) throw new Error('The calendar could not be written', { cause: error });
  return { mediaType: 'text/calendar', fileName: 'sesafar.ics', body: Buffer.from(value) };
}
