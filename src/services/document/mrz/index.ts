export { findZones } from './find-zones';
export { createZoneResult } from './zone-result';
