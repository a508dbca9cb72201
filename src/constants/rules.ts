export const AGE_THRESHOLD = 21;

export const MAX_AGE = 120;
