import { tryRead } from './failures';

/** Returns undefined when `text` is not valid JSON. */
export function parseJson(text: string): unknown {
  return tryRead<unknown>(() => JSON.parse(text), undefined);
}
