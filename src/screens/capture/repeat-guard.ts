const OUT_OF_VIEW_MS = 2000;

/** A prime below 2^45, so that each step of the hash is an exact integer. */
const HASH_MODULUS = 35_184_372_088_777;
const HASH_BASE = 251;

function hashPayload(payload: string): number {
  let hash = 0;
  for (let index = 0; index < payload.length; index += 1) {
    hash = (hash * HASH_BASE + payload.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash;
}

export interface RepeatGuard {
  startClock(): void;
  stopClock(): void;
  addPayload(payload: string): void;
  /** Records a sighting. True when `payload` was added and has stayed in view. */
  checkRepeat(payload: string): boolean;
}

/**
 * Recognizes checked cards, by hash, until they have been out of view for two
 * seconds. The clock runs only with the camera, which sees nothing otherwise.
 */
export function createRepeatGuard(): RepeatGuard {
  const lastSeenByHash = new Map<number, number>();
  let accumulatedMs = 0;
  let startedAt: number | null = null;

  function getRunningMs(): number {
    return accumulatedMs + (startedAt === null ? 0 : Date.now() - startedAt);
  }

  function addPayload(payload: string): void {
    lastSeenByHash.set(hashPayload(payload), getRunningMs());
  }

  return {
    addPayload,
    startClock() {
      startedAt ??= Date.now();
    },
    stopClock() {
      accumulatedMs = getRunningMs();
      startedAt = null;
    },
    checkRepeat(payload) {
      for (const [hash, lastSeenMs] of lastSeenByHash) {
        if (getRunningMs() - lastSeenMs >= OUT_OF_VIEW_MS) {
          lastSeenByHash.delete(hash);
        }
      }
      const isRepeat = lastSeenByHash.has(hashPayload(payload));
      if (isRepeat) {
        addPayload(payload);
      }
      return isRepeat;
    },
  };
}
