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
  /** True when `payload` is the one that was added last. */
  isLatest(payload: string): boolean;
  /** Records a sighting. True when `payload` was added and has stayed in view. */
  checkRepeat(payload: string): boolean;
}

/**
 * Recognizes checked cards, by hash, until they have been out of view for two
 * seconds. The clock runs only with the camera, which sees nothing otherwise.
 */
export function createRepeatGuard(): RepeatGuard {
  const lastSeenByHash = new Map<number, number>();
  let latestHash: number | null = null;
  let accumulatedMs = 0;
  let startedAt: number | null = null;

  function getRunningMs(): number {
    return accumulatedMs + (startedAt === null ? 0 : Date.now() - startedAt);
  }

  return {
    addPayload(payload) {
      latestHash = hashPayload(payload);
      lastSeenByHash.set(latestHash, getRunningMs());
    },
    isLatest: payload => hashPayload(payload) === latestHash,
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
      const payloadHash = hashPayload(payload);
      const isRepeat = lastSeenByHash.has(payloadHash);
      if (isRepeat) {
        lastSeenByHash.set(payloadHash, getRunningMs());
      }
      return isRepeat;
    },
  };
}
