import { z } from 'zod';
import { MAX_BUSES, MAX_ROSTER_PEOPLE, visaStates } from '@sesafar/rules';
import { byId, count, flag, id, pageOf, pageQuery } from '../fields';
import { slot } from '../offerings';
import {
  busForm,
  changePreview,
  departureChange,
  moveForm,
  newDates,
  officePilgrimForm,
  revisionForm,
  roomNumber,
  roster,
  rosterDownloads,
} from '../roster';
import { importChoices, importReport } from '../roster-import';
import { download, upload, type RouteTable } from '../route';

const read = { method: 'GET', access: 'partner' } as const;
const write = { method: 'POST', access: 'partner', changes: ['roster'] } as const;
const takesSeats = { ...write, changes: ['roster', 'offerings', 'seats'] } as const;
const reachesOrders = { ...write, changes: ['roster', 'offerings', 'orders', 'vouchers'] } as const;

const ofPerson = byId.extend({ personId: id });
const ofPeople = byId.extend({ personIds: z.array(id).min(1).max(MAX_ROSTER_PEOPLE) });
const hotel = z.string().max(20);
const proposed = z.object({ placed: z.number() });

export const departuresRoutes = {
  getRoster: {
    ...read,
    path: '/partner/slots/:id/roster',
    summary: "A departure's roster of booked travellers and office pilgrims, with their visa, rooms and bus",
    reads: ['roster', 'orders', 'offerings', 'sharedDocuments'],
    input: byId,
    output: roster,
    confidential: true,
  },
  addOfficePilgrim: {
    ...takesSeats,
    path: '/partner/slots/:id/roster',
    summary: "Adds a pilgrim who booked at the agency's office. They use a seat",
    input: byId.extend(officePilgrimForm.shape),
    output: z.object({ id: z.string() }),
    creates: true,
  },
  importRoster: {
    ...takesSeats,
    path: '/partner/slots/:id/import',
    summary: 'Imports office pilgrims from an .xlsx, .xlsm or .csv file, atomically. `preview` saves nothing',
    body: 'file',
    input: byId.extend({ file: upload, preview: flag.default(false), ...importChoices.shape }),
    output: importReport,
  },
  updateRosterPerson: {
    ...write,
    method: 'PATCH',
    path: '/partner/slots/:id/roster/:personId',
    summary: "Corrects an office pilgrim, or the ministry's details of a booked traveller",
    input: ofPerson.extend(officePilgrimForm.partial().shape),
  },
  removeOfficePilgrims: {
    ...takesSeats,
    path: '/partner/slots/:id/removals',
    summary: 'Deletes office pilgrims, and frees their seats',
    input: ofPeople,
  },
  markRoster: {
    ...write,
    path: '/partner/slots/:id/marks',
    summary: 'Sets the visa state or the bus of many people, or marks them as one family',
    input: ofPeople.extend({
      visaState: z.enum(visaStates).optional(),
      bus: count(1, MAX_BUSES).nullish(),
      family: flag.optional(),
    }),
  },
  remindRoster: {
    ...write,
    path: '/partner/slots/:id/reminders',
    summary: 'Reminds booked travellers of what is missing, each at most once a day',
    input: ofPeople,
    output: z.object({ reminded: z.number() }),
    once: true,
  },
  attachVisa: {
    ...write,
    method: 'PUT',
    path: '/partner/slots/:id/roster/:personId/visa',
    summary: "Attaches a person's visa and marks it issued. A null `fileKey` removes the file",
    input: ofPerson.extend({ fileKey: id.nullable() }),
  },
  getRosterVisa: {
    ...read,
    path: '/partner/slots/:id/roster/:personId/visa',
    summary: 'The attached visa',
    input: ofPerson,
    output: download,
  },
  proposeRooms: {
    ...write,
    path: '/partner/slots/:id/room-proposal',
    summary: 'Assigns rooms in each hotel to those without one, by room type, sex and family',
    input: byId,
    output: proposed,
    once: true,
  },
  assignRooms: {
    ...write,
    path: '/partner/slots/:id/rooms',
    summary: "Moves people between one hotel's rooms, atomically. A null `number` unassigns the room",
    input: byId.extend({
      hotel,
      places: z
        .array(z.object({ personId: id, number: roomNumber.nullable() }))
        .min(1)
        .max(MAX_ROSTER_PEOPLE),
    }),
  },
  proposeBuses: {
    ...write,
    path: '/partner/slots/:id/bus-proposal',
    summary: 'Assigns buses to those without one, keeping orders and families together',
    input: byId.extend(busForm.shape),
    output: proposed,
    once: true,
  },
  getRosterDownload: {
    ...read,
    path: '/partner/slots/:id/downloads/:kind',
    summary:
      'Downloads the flight manifest, rooming list, SISKOPATUH sheet, “I am lost” cards or a ZIP of shared documents',
    input: byId.extend({ kind: z.enum(rosterDownloads) }),
    output: download,
  },
  previewDepartureChange: {
    ...read,
    access: 'user',
    path: '/partner/slots/:id/move',
    summary: 'Previews who a move would affect and whose documents would expire too soon. For its partner or an admin',
    reads: ['roster', 'orders'],
    input: newDates.safeExtend({ id }),
    output: changePreview,
    confidential: true,
  },
  moveDeparture: {
    ...reachesOrders,
    access: 'user',
    path: '/partner/slots/:id/move',
    summary:
      'Reschedules a departure and its orders, as its partner or an admin. Only an admin can shorten it or give short notice',
    input: moveForm.safeExtend({ id }),
    output: slot,
  },
  reviseDeparture: {
    ...reachesOrders,
    path: '/partner/slots/:id/revision',
    summary: "Changes one departure's hotels or itinerary, and tells each pilgrim why",
    input: revisionForm.extend({ id }),
    output: slot,
  },
  listDepartureChanges: {
    ...read,
    path: '/partner/slots/:id/changes',
    summary: "A departure's moves and revisions, newest first",
    reads: ['roster'],
    input: pageQuery.extend({ id }),
    output: pageOf(departureChange),
  },
} as const satisfies RouteTable;
