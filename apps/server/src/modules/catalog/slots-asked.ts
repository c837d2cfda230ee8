import { and, sql, type SQL } from 'drizzle-orm';
import type { CatalogFilters } from '@sesafar/contract';
import { MAX_STAY_DAYS, MIN_NOTICE_DAYS } from '@sesafar/rules';
import { salesAreOpen } from './on-sale';
import { mostLeftOn, todayInRiyadh } from './season-days';

export type Filter = Exclude<keyof CatalogFilters, 'q'>;

/** The time, and the value of each filter that is set, as a statement's arguments. */
export type Asked = Partial<Record<Filter, SQL>> & { now: SQL };

export const slotFilters = [
  'price',
  'minPrice',
  'seats',
  'deposit',
  'date',
  'dateTo',
  'departFrom',
  'departTo',
  'checkIn',
  'checkOut',
] as const;
export type SlotFilter = (typeof slotFilters)[number];

/** Which of the slots with a seat a card shows. */
export type Shown = 'next' | 'cheapest';

export const allOf = (...conditions: (SQL | undefined)[]): SQL => and(...conditions) ?? sql`true`;
export const commas = (...parts: (SQL | undefined)[]): SQL => sql.join(parts.filter(Boolean), sql`, `);

export const isSeason = sql`slots.days_version is not null`;
const bySale = (season: SQL, block: SQL): SQL => sql`case when ${isSeason} then ${season} else ${block} end`;
const asDate = (value?: SQL): SQL | undefined => value && sql`${value}::date`;
const slotPrice = sql`(listings.price_idr + slots.extra_idr)`;
/** The check-out day takes no room. */
const daysUntaken = sql`(listings.category = 'hotel')::integer`;

/** What a season offers on the days that are asked for. */
type SeasonOffer = Record<'firstDay' | 'lastStart' | 'dayCount' | 'hasSeats' | 'price' | 'left', SQL>;

function anyDayOf(from: SQL, to: SQL, seats: SQL): SeasonOffer {
  const within = sql`day between ${from} and ${to}`;
  const freeDays = sql`slot_days where slot_id = slots.id and ${within} and quota - booked >= ${seats}`;
  const firstFree = sql`(select day from ${freeDays} order by day limit 1)`;
  return {
    firstDay: sql`coalesce(${firstFree}, ${from})`,
    lastStart: to,
    dayCount: sql`1`,
    hasSeats: sql`${firstFree} is not null`,
    // One free day with no extra spares reading the rest.
    price: sql`${slotPrice} + coalesce(
      (select 0 from ${freeDays} and extra_idr = 0 order by day limit 1), (select min(extra_idr) from ${freeDays}), 0)`,
    left: mostLeftOn(within),
  };
}

function everyDayOf(from: SQL, to: SQL, seats: SQL): SeasonOffer {
  const days = sql`slot_days where slot_id = slots.id and day between ${from} and ${to}`;
  const left = sql`(select min(quota - booked) from ${days})`;
  return {
    firstDay: from,
    lastStart: from,
    dayCount: sql`(${to} - ${from} + 1)`,
    hasSeats: sql`${left} >= ${seats}`,
    price: sql`(select sum(${slotPrice} + extra_idr)::bigint from ${days})`,
    left,
  };
}

/** SQL about a row of `slots` and its row of `listings`. It works out what `quotePrice` and `depositOffer` do. */
interface SlotsAsked extends Record<'passes' | 'startDate' | 'price' | 'mostLeft' | 'dayCount' | 'stay', SQL> {
  /** A listing's slots that pass, to follow `from`. */
  passing: SQL;
  /** Numbers by which the slot to show comes first. */
  rank: Record<Shown, SQL>;
  /** Aggregates over a listing's slots that give what the shown one is sorted by, without sorting them. */
  shownKeys: Record<Shown, { start_date?: SQL; price_idr: SQL }>;
  takesDeposit: (price: SQL) => SQL;
}

/** `rank` counts a slot's start from here. */
const firstRankedDay = sql`date '2000-01-01'`;

export function slotsAsked(asked: Asked): SlotsAsked {
  const [date, dateTo, departFrom, departTo, checkIn, checkOut] = [
    asked.date,
    asked.dateTo,
    asked.departFrom,
    asked.departTo,
    asked.checkIn,
    asked.checkOut,
  ].map(asDate);
  const seats = asked.seats ?? sql`1`;
  const today = todayInRiyadh(asked.now);
  const from = sql`greatest(${commas(sql`slots.start_date`, today, date, departFrom)})`;
  const to = sql`least(${commas(sql`slots.end_date`, dateTo, departTo)})`;
  const lastDay = checkOut ? sql`(${checkOut} - ${daysUntaken})` : checkIn;
  const season = checkIn && lastDay ? everyDayOf(checkIn, lastDay, seats) : anyDayOf(from, to, seats);

  const hasSeats = bySale(season.hasSeats, sql`slots.quota - slots.booked >= ${seats}`);
  const startDate = bySale(season.firstDay, sql`slots.start_date`);
  const price = bySale(season.price, slotPrice);
  const takesDeposit = (of: SQL): SQL => sql`coalesce(listings.deposit_idr < ${of}
    and ${bySale(season.lastStart, sql`slots.start_date`)} - listings.balance_due_days - ${today} >= ${MIN_NOTICE_DAYS}, false)`;
  const isTheStay = (start: SQL): SQL =>
    bySale(
      sql`${start} between ${from} and ${to} and ${lastDay} <= slots.end_date and ${season.dayCount} between 1 and ${MAX_STAY_DAYS}`,
      allOf(sql`slots.start_date = ${start}`, checkOut && sql`slots.end_date = ${checkOut}`),
    );

  const needsSeats = checkIn ?? asked.seats;
  const passes = allOf(
    salesAreOpen(asked.now),
    date && sql`slots.end_date >= ${date}`,
    dateTo && sql`slots.start_date <= ${dateTo}`,
    departFrom && sql`(slots.start_date >= ${departFrom} or ${isSeason})`,
    departTo && sql`slots.start_date <= ${departTo}`,
    (dateTo ?? departFrom ?? departTo) && sql`(slots.days_version is null or ${from} <= ${to})`,
    checkIn && isTheStay(checkIn),
    needsSeats && hasSeats,
    asked.price && sql`${price} <= ${asked.price}`,
    asked.minPrice && sql`${price} >= ${asked.minPrice}`,
    asked.deposit && sql`${takesDeposit(price)} = ${asked.deposit}`,
  );
  const [isFull, day] = [sql`(not ${hasSeats})::integer`, sql`${startDate} - ${firstRankedDay}`];
  const rank = { next: commas(isFull, day, price), cheapest: commas(isFull, price, day) };
  const leastWithSeats = (value: SQL): SQL =>
    needsSeats ? sql`min(${value})` : sql`coalesce(min(${value}) filter (where ${hasSeats}), min(${value}))`;
  return {
    passes,
    passing: sql`slots where slots.offering_id = listings.offering_id and ${passes}`,
    rank,
    shownKeys: {
      next: { start_date: leastWithSeats(startDate), price_idr: sql`(min(array[${rank.next}]))[3]` },
      cheapest: { price_idr: leastWithSeats(price) },
    },
    startDate,
    price,
    takesDeposit,
    mostLeft: season.left,
    dayCount: bySale(season.dayCount, sql`(slots.end_date - slots.start_date) * ${daysUntaken}`),
    stay: checkIn
      ? sql`json_build_object('startDate', ${checkIn}, 'endDate', ${bySale(sql`${lastDay} + ${daysUntaken}`, sql`slots.end_date`)})`
      : sql`null`,
  };
}

/** A query for these columns of the slot that a listing's card shows. */
export function shownSlot({ passing, rank }: SlotsAsked, shown: Shown, columns: SQL): SQL {
  return sql`(select ${columns} from ${passing} order by ${rank[shown]}, slots.id limit 1)`;
}
