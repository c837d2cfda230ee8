import { z } from 'zod';
import { medicalConditions, parseClockTime, parseJoinCode } from '@sesafar/rules';
import {
  calendarDate,
  instant,
  line,
  optionalText,
  phoneOrNone,
  problem,
  properName,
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

const groupMember = z.object({
  id: z.string(),
  name: z.string(),
  phone: z.string(),
  /** When they answered the roll call under way. */
  presentAt: instant.nullable(),
});
export type GroupMember = z.output<typeof groupMember>;

export const companionGroup = z.object({
  id: z.string(),
  name: z.string(),
  /** The leader. */
  ownerId: z.string(),
  memberIds: z.array(z.string()),
  /** In the order of joining. */
  members: z.array(groupMember),
  joinCode: z.string(),
  meeting: z
    .object({ place: z.string(), date: z.string(), time: z.string(), note: z.string(), sentAt: instant })
    .nullable(),
  rollCall: z.object({ id: z.string(), startedAt: instant }).nullable(),
});
export type CompanionGroup = z.output<typeof companionGroup>;

const cardLine = optionalText(200).default('');

export const lostCardDetails = z.object({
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
  id: z.string(),
  name: z.string(),
  leaderPhone: cardLine,
  familyPhone: cardLine,
});
export type LostCard = z.output<typeof lostCard>;
