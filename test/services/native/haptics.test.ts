import type { HapticEvent } from 'react-native-haptic-feedback';
import { triggerPattern } from 'react-native-haptic-feedback';
import { haptics } from '../../../src/services/native/haptics';
import type { FeedbackSignal, VibrationStrength } from '../../../src/types';

jest.mock('react-native-haptic-feedback', () => ({
  triggerPattern: jest.fn(),
}));

const SIGNALS: FeedbackSignal[] = [
  'pass',
  'passWithoutExpiry',
  'underage',
  'expired',
];

function capturePattern(
  signal: FeedbackSignal,
  strength: VibrationStrength,
): HapticEvent[] {
  haptics.playPattern(signal, strength);
  return jest.mocked(triggerPattern).mock.lastCall?.[0] ?? [];
}

it('plays a different pattern for each signal', () => {
  const patterns = SIGNALS.map(signal =>
    JSON.stringify(capturePattern(signal, 'medium')),
  );

  expect(new Set(patterns).size).toBe(4);
});

it.each([
  ['light', 0.4, 72],
  ['medium', 0.7, 120],
  ['strong', 1, 180],
] as const)(
  'plays a %s pass at intensity %d for %d ms',
  (strength, intensity, duration) => {
    expect(capturePattern('pass', strength)).toEqual([
      { type: 'continuous', time: 0, duration, intensity },
    ]);
  },
);

it.each(['passWithoutExpiry', 'underage', 'expired'] as const)(
  'keeps the pulses of a strong %s at least 80 ms apart',
  signal => {
    const pulses = capturePattern(signal, 'strong');

    const gaps = pulses.map(
      ({ time, duration = 0 }, index) =>
        (pulses[index + 1]?.time ?? Infinity) - (time + duration),
    );

    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(80);
  },
);

it('vibrates with a silent ringer and without Core Haptics', () => {
  haptics.playPattern('underage', 'medium');

  expect(triggerPattern).toHaveBeenLastCalledWith(expect.any(Array), {
    enableVibrateFallback: true,
    ignoreAndroidSystemSettings: true,
  });
});
