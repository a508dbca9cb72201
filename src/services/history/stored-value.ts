import { parseJson } from '../../utils';

const FORMAT_VERSION = 1;

/** Every stored value is a JSON array that starts with the format version. */
export function encodeFields(fields: unknown[]): string {
  return JSON.stringify([FORMAT_VERSION, ...fields]);
}

/** Returns null when `text` is missing, malformed or of another version. */
export function decodeFields(text: string | undefined): unknown[] | null {
  const value = text === undefined ? null : parseJson(text);
  return Array.isArray(value) && value[0] === FORMAT_VERSION
    ? value.slice(1)
    : null;
}

export function isCount(value: unknown): value is number {
  return typeof value === 'number' && Number.isSafeInteger(value) && value >= 0;
}

const TIMESTAMP_PATTERN =
  /^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/;

export function isTimestamp(value: unknown): value is string {
  return typeof value === 'string' && TIMESTAMP_PATTERN.test(value);
}
