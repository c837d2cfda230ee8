export { findPdfFault } from '../pdf/inspect';
