import type { IsoDate } from '../types';

export const AGE_THRESHOLD = 21;

export const MAX_AGE = 120;

/** A clock earlier than this date is wrong. Update it with each release. */
export const RELEASE_DATE: IsoDate = '2027-01-10';
