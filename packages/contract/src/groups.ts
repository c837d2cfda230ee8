import { z } from 'zod';
import { cities, medicalConditions, parseClockTime, parseJoinCode } from '@sesafar/rules';
import {
  calendarDate,
  id,
  instant,
  line,
  optionalText,
  phone,
  phoneOrNone,
  problem,
  properName,
  target,
  typedMoment,
  type FieldProblem,
} from './fields';

function readBy(parse: (typed: string) => string | undefined, otherwise: FieldProblem): z.ZodString {
  return z
    .string()
    .trim()
    .max(40)
    .refine((typed) => parse(typed) !== undefined, problem(otherwise))
    .overwrite((typed) => parse(typed) ?? typed);
}

/** The number that a member chooses to show to one group. */
export const memberPhone = z.object({ phone: phoneOrNone });
export const newGroup = memberPhone.extend({ name: line(60) });
export const groupToJoin = memberPhone.extend({ code: readBy(parseJoinCode, 'join_code') });

export const meetingPlan = z.object({
  place: line(120),
  date: calendarDate,
  /** HH:mm on the clock at that place. It is never converted, so a phone left on Jakarta's time shows it right. */
  time: readBy(parseClockTime, 'time'),
  note: optionalText(300).default(''),
});

export const leaderWanted = z.object({ name: line(60), target });
/** A departure's pilgrims carry this number on their lost cards, so its leader must give one. */
export const leaderPhone = z.object({ phone });

/** So many fit in one request. */
export const MAX_MARKS_AT_ONCE = 500;

/** A roll call as the leader's phone has it. */
export const rollSheet = z.object({
  rollCallId: id,
  startedAt: typedMoment,
  ended: z.boolean().default(false),
  marks: z
    .array(z.object({ personId: id, present: z.boolean(), at: typedMoment }))
    .max(MAX_MARKS_AT_ONCE)
    .default([]),
});

const groupMember = z.object({
  id: z.string(),
  name: z.string(),
  phone: z.string(),
  /** When they answered the roll call under way. */
  presentAt: instant.nullable(),
});
export type GroupMember = z.output<typeof groupMember>;

/** Someone to be counted, with an account or without. A member's own entry has the member's id. */
const rollEntry = groupMember.omit({ phone: true }).extend({
  /** The member who answers for them: themselves, or whoever has them in their care. Null where only the leader can. */
  memberId: z.string().nullable(),
  rooms: z.array(z.object({ city: z.enum(cities), room: z.string() })),
  bus: z.number().nullable(),
});
export type RollEntry = z.output<typeof rollEntry>;

const meeting = z
  .object({ place: z.string(), date: z.string(), time: z.string(), note: z.string(), sentAt: instant })
  .nullable();
const groupDeparture = z.object({
  slotId: z.string(),
  partnerName: z.string(),
  startDate: z.string(),
  endDate: z.string(),
});
const leader = groupMember.pick({ name: true, phone: true });

export const companionGroup = z.object({
  id: z.string(),
  name: z.string(),
  /** The leader. */
  ownerId: z.string(),
  memberIds: z.array(z.string()),
  /** In the order of joining. */
  members: z.array(groupMember),
  roll: z.array(rollEntry),
  /** Null for a pilgrim's own group. In a departure's, only the leader gets everyone and the code: others, their own party. */
  departure: groupDeparture.nullable(),
  joinCode: z.string(),
  meeting,
  rollCall: z.object({ id: z.string(), startedAt: instant }).nullable(),
});
export type CompanionGroup = z.output<typeof companionGroup>;

/** A departure's group as those see it who can see an order on it. It has that order's id. */
export const orderGroup = z.object({
  id: z.string(),
  groupId: z.string(),
  name: z.string(),
  leader,
  meeting,
  /** The viewer travels on the order, and so can open the group. */
  member: z.boolean(),
  /** When each of the order's travellers was last marked present. */
  presence: z.array(z.object({ travellerId: z.string(), name: z.string(), presentAt: instant.nullable() })),
});
export type OrderGroup = z.output<typeof orderGroup>;

/** The same as its partner sees it. */
export const slotGroup = z.object({
  name: z.string(),
  leader: leader.nullable(),
  invitation: z.object({ target: z.string(), expiresAt: instant }).nullable(),
  meeting,
  /** The latest, whether or not it has ended. */
  rollCall: z.object({ startedAt: instant, present: z.number(), total: z.number() }).nullable(),
});
export type SlotGroup = z.output<typeof slotGroup>;

/** With the id of its group. */
export const leaderInvitation = z.object({ id: z.string(), name: z.string(), departure: groupDeparture });
export type LeaderInvitation = z.output<typeof leaderInvitation>;

const cardLine = optionalText(200).default('');

export const MAX_CARD_STAYS = 12;

const cardStay = z.object({
  name: line(200),
  city: z.enum(cities).nullish(),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  address: optionalText(200).optional(),
  arabicName: optionalText(100).optional(),
  room: optionalText(40).optional(),
});

export const lostCardDetails = z.object({
  stays: z.array(cardStay).max(MAX_CARD_STAYS).optional(),
  name: properName(100),
  leaderPhone: phoneOrNone,
  leaderName: cardLine,
  makkahHotel: cardLine,
  madinahHotel: cardLine,
  jeddahHotel: cardLine,
  organiser: cardLine,
  familyPhone: phoneOrNone,
  medicalNotes: cardLine,
  conditions: z.array(z.enum(medicalConditions)).max(medicalConditions.length).default([]),
});
export type LostCardDetails = z.output<typeof lostCardDetails>;

/** With the id of its traveller. */
export const lostCard = lostCardDetails.extend({
  /** Of every trip that has not ended, so that a device with no network can tell which is tonight's. */
  stays: z
    .array(
      cardStay.extend({
        lat: z.number().optional(),
        lng: z.number().optional(),
        inPackage: z.boolean(),
        tripEndDate: z.string(),
      }),
    )
    .optional(),
  id: z.string(),
  name: z.string(),
  leaderPhone: cardLine,
  familyPhone: cardLine,
});
export type LostCard = z.output<typeof lostCard>;
