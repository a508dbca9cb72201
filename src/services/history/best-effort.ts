/** Returns `fallback` when `read` throws. */
export function tryRead<T>(read: () => T, fallback: T): T {
  try {
    return read();
  } catch {
    return fallback;
  }
}

/** Ignores a failure of `write`, which must store derived data only. */
export function tryWrite(write: () => void): void {
  tryRead(write, undefined);
}
