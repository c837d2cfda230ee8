import type { Handlers } from '../../http/handler';
import { getArrangements, getTravellerVisa, giveMinistryDetails } from './arrangements';
import { listDepartureChanges, moveDeparture, reviseDeparture } from './change-departure';
import { getRosterDownload } from './downloads';
import { importRoster } from './import-roster';
import { addOfficePilgrim, removeOfficePilgrims, updateRosterPerson } from './office-pilgrims';
import { previewDepartureChange } from './preview-change';
import { getRoster } from './read-roster';
import { remindRoster } from './reminders';
import { assignRooms, proposeBuses, proposeRooms } from './rooms-and-buses';
import { attachVisa, getRosterVisa, markRoster } from './visa-desk';

export const departuresHandlers = {
  getArrangements,
  giveMinistryDetails,
  getTravellerVisa,
  getRoster,
  addOfficePilgrim,
  importRoster,
  updateRosterPerson,
  removeOfficePilgrims,
  markRoster,
  remindRoster,
  attachVisa,
  getRosterVisa,
  proposeRooms,
  assignRooms,
  proposeBuses,
  getRosterDownload,
  previewDepartureChange,
  moveDeparture,
  reviseDeparture,
  listDepartureChanges,
} satisfies Partial<Handlers>;
