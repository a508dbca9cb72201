export { findZones } from './find-zones';
export { applyPrintedDates } from './printed-dates';
export { createZoneResult } from './zone-result';
