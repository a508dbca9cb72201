import type { DateField, IsoDate, TextScanResult } from '../../../types';
import { validateExpiryDate } from '../../age';
import { createEmptyField, createValueField } from '../date-field';
import { isPlausibleBirthDate, isPlausibleExpiryDate } from '../plausibility';
import type { Zone } from './find-zones';

/** True when `zone` equals `bestZone`, or is a misreading of one of its dates. */
function isSameDocument(zone: Zone, bestZone: Zone): boolean {
  const isSameBirth = zone.birthDate === bestZone.birthDate;
  const isSameExpiry = zone.expiryDate === bestZone.expiryDate;
  return zone.failedCheckCount > bestZone.failedCheckCount
    ? isSameBirth || isSameExpiry
    : isSameBirth && isSameExpiry;
}

function createBirthField(zone: Zone, currentDate: IsoDate): DateField {
  return createValueField(
    zone.birthDate,
    zone.failedCheckCount > 0 ||
      !isPlausibleBirthDate(zone.birthDate, currentDate),
  );
}

function createExpiryField(zone: Zone, currentDate: IsoDate): DateField {
  if (!zone.expiryDate) {
    return createEmptyField();
  }
  return createValueField(
    zone.expiryDate,
    zone.failedCheckCount > 0 ||
      !isPlausibleExpiryDate(zone.expiryDate, currentDate) ||
      validateExpiryDate(zone.expiryDate, zone.birthDate) !== null,
  );
}

/** Returns null when `zones` is empty or comes from more than one document. */
export function createZoneResult(
  zones: Zone[],
  currentDate: IsoDate,
): TextScanResult | null {
  const [bestZone] = [...zones].sort(
    (left, right) => left.failedCheckCount - right.failedCheckCount,
  );
  if (!bestZone || !zones.every(zone => isSameDocument(zone, bestZone))) {
    return null;
  }
  return {
    source: 'passport',
    birthDate: createBirthField(bestZone, currentDate),
    expiryDate: createExpiryField(bestZone, currentDate),
  };
}
