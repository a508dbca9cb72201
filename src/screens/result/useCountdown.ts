import { useEffect, useEffectEvent, useRef, useState } from 'react';

const TICK_MS = 1000;

/** Returns the seconds that remain, and calls `onEnd` when none do. */
export function useCountdown(
  totalSeconds: number,
  isRunning: boolean,
  onEnd: () => void,
): number {
  const [remainingSeconds, setRemainingSeconds] = useState(totalSeconds);
  const remainingRef = useRef(totalSeconds);

  const handleTick = useEffectEvent(() => {
    remainingRef.current -= 1;
    setRemainingSeconds(remainingRef.current);
    if (remainingRef.current === 0) {
      onEnd();
    }
  });

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(() => handleTick(), TICK_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  return remainingSeconds;
}
