import { triggerPattern } from 'react-native-haptic-feedback';
import type {
  FeedbackSignal,
  HapticsService,
  VibrationStrength,
} from '../../types';

/** Milliseconds from the start of the pattern, at medium strength. */
interface Pulse {
  time: number;
  duration: number;
}

const PULSES: Record<FeedbackSignal, Pulse[]> = {
  pass: [{ time: 0, duration: 120 }],
  passWithoutExpiry: [
    { time: 0, duration: 80 },
    { time: 220, duration: 80 },
  ],
  underage: [
    { time: 0, duration: 200 },
    { time: 380, duration: 200 },
    { time: 760, duration: 200 },
  ],
  expired: [
    { time: 0, duration: 400 },
    { time: 700, duration: 400 },
  ],
};

/** Duration varies too, because many Android motors have a single amplitude. */
const STRENGTHS: Record<
  VibrationStrength,
  { intensity: number; durationFactor: number }
> = {
  light: { intensity: 0.4, durationFactor: 0.6 },
  medium: { intensity: 0.7, durationFactor: 1 },
  strong: { intensity: 1, durationFactor: 1.5 },
};

export const haptics: HapticsService = {
  playPattern(signal, strength) {
    const { intensity, durationFactor } = STRENGTHS[strength];
    triggerPattern(
      PULSES[signal].map(({ time, duration }) => ({
        type: 'continuous',
        time,
        duration: duration * durationFactor,
        intensity,
      })),
      // The app's own setting decides, also when the ringer is silent.
      { enableVibrateFallback: true, ignoreAndroidSystemSettings: true },
    );
  },
};
