/** Runs `action` at once and discards its exception or rejection. */
export async function ignoreFailure(action: () => unknown): Promise<void> {
  try {
    await action();
  } catch {
    // Errors are not logged: a library's message could quote document text.
  }
}

/** Runs `action` and returns false when it throws. */
export function tryAction(action: () => void): boolean {
  try {
    action();
    return true;
  } catch {
    return false;
  }
}

/** Returns `fallback` when `read` throws. */
export function tryRead<T>(read: () => T, fallback: T): T {
  try {
    return read();
  } catch {
    return fallback;
  }
}
