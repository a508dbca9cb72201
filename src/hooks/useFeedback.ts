import type { FeedbackSignal, VibrationStrength } from '../types';
import { ignoreFailure } from '../utils';
import { useServices } from './useServices';

interface Feedback {
  playPattern(signal: FeedbackSignal, strength: VibrationStrength): void;
  playTone(signal: FeedbackSignal, volume: number): void;
}

/** Vibration and sound whose failures never reach the screen. */
export function useFeedback(): Feedback {
  const { haptics, sound } = useServices();
  return {
    playPattern: (signal, strength) =>
      ignoreFailure(() => haptics.playPattern(signal, strength)),
    playTone: (signal, volume) =>
      ignoreFailure(() => sound.playTone(signal, volume)),
  };
}
