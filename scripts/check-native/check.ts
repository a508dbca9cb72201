import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { resolveProjectPath } from '../project-paths';

/** Maps each requirement to a function that throws when it is not met. */
export type Checks = Record<string, () => void>;

export const APPLICATION_ID = 'app.doorlight';
export const LANGUAGES = ['en', 'es', 'fr'];

/** `filePath` is absolute or relative to the project root. */
export function readText(filePath: string): string {
  return readFileSync(resolveProjectPath(filePath), 'utf8');
}

/** Compares `actual` and `expected` ignoring order and duplicates. */
export function assertSameMembers(actual: string[], expected: string[]): void {
  assert.deepEqual([...new Set(actual)].sort(), [...new Set(expected)].sort());
}

export function assertFileContains(filePath: string, text: string): void {
  assert.ok(readText(filePath).includes(text), `${filePath} lacks ${text}`);
}
