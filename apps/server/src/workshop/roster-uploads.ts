export { readRosterFile } from '../sheets/reading/read-roster-file';
