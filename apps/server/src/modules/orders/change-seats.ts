import { sql } from 'drizzle-orm';
import { sqlStatement } from '@sesafar/database';
import { lastDayTaken, type SlotDates } from '@sesafar/rules';
import type { Transaction } from '../../transaction';
import type { WholeOrder } from './load-order';

type Seats = SlotDates & { slotId: string; termsId: string; seats: number };

// A slot that was closed, moved or revised since it was read gets -1, which PostgreSQL refuses just as it does overselling.
const changeSlot = sqlStatement<Seats>(
  ({ slotId, termsId, seats, startDate, endDate }) => sql`
    update slots set booked = case
      when ${seats} < 0 or (not closed and days_version is null and start_date = ${startDate} and end_date = ${endDate}
        and (terms_id = ${termsId}) is not false) then booked + ${seats}
      else -1 end
    where id = ${slotId}`,
);

const lockSeason = sqlStatement<Seats>(({ slotId }) => sql`select from slots where id = ${slotId} for no key update`);

const changeDays = sqlStatement<Seats>(
  ({ slotId, seats, startDate, endDate }) =>
    sql`update slot_days set booked = booked + ${seats} where slot_id = ${slotId} and day between ${startDate} and ${endDate}`,
);

const countFullestDay = sqlStatement<Seats>(
  ({ slotId, seats, startDate, endDate }) => sql`
    update slots set booked = case
      when ${seats} < 0 or (not closed and days_version is not null and start_date <= ${startDate} and end_date >= ${endDate})
      then (select max(booked) from slot_days where slot_id = slots.id)
      else -1 end
    where id = ${slotId}`,
);

/** Takes an order's seats or, below 0, gives them back, in the commit's round trip: on all of its days, or on none. */
export function changeSeats(tx: Transaction, order: WholeOrder, seats: number): void {
  const { slotId, termsId, startDate, category, daily } = order;
  const endDate = daily ? lastDayTaken(category, order.endDate) : order.endDate;
  for (const step of daily ? [lockSeason, changeDays, countFullestDay] : [changeSlot])
    tx.withCommit(step(tx, { slotId, termsId, startDate, endDate, seats }));
}
