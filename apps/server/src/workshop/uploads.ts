export { findPdfFault } from '../pdf/inspect';

export { readRosterFile } from '../sheets/reading/read-roster-file';
