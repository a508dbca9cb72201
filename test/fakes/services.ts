import type {
  FeedbackSignal,
  PlatformServices,
  VibrationStrength,
} from '../../src/types';
import { createFakeCamera } from './camera';
import { createFakeExportFiles, createFakeSharing } from './export';
import { createFakeStorage } from './storage';

function createFakeHaptics() {
  const patterns: { signal: FeedbackSignal; strength: VibrationStrength }[] =
    [];
  return {
    patterns,
    playPattern(signal: FeedbackSignal, strength: VibrationStrength) {
      patterns.push({ signal, strength });
    },
  };
}

function createFakeSound() {
  const tones: { signal: FeedbackSignal; volume: number }[] = [];
  return {
    tones,
    playTone(signal: FeedbackSignal, volume: number) {
      tones.push({ signal, volume });
    },
  };
}

function createFakeScreenReader() {
  const screenReader = {
    isRunning: false,
    announcements: [] as string[],
    focusMoveCount: 0,
    isEnabled: async (): Promise<boolean> => screenReader.isRunning,
    subscribe: () => () => {},
    announce(message: string) {
      screenReader.announcements.push(message);
    },
    moveFocus() {
      screenReader.focusMoveCount += 1;
    },
  };
  return screenReader;
}

function createFakeSystem() {
  const system = {
    languageTags: ['en-US'],
    settingsOpenCount: 0,
    isKeptAwake: false,
    isSplashScreenVisible: true,
    async openSettings() {
      system.settingsOpenCount += 1;
    },
    setKeepAwake(isKeptAwake: boolean) {
      system.isKeptAwake = isKeptAwake;
    },
    getLanguageTags: (): string[] => system.languageTags,
    uses24HourClock: () => false,
    hideSplashScreen() {
      system.isSplashScreenVisible = false;
    },
  };
  return system;
}

export function createFakeServices() {
  return {
    camera: createFakeCamera(),
    storage: createFakeStorage(),
    haptics: createFakeHaptics(),
    sound: createFakeSound(),
    exportFiles: createFakeExportFiles(),
    sharing: createFakeSharing(),
    screenReader: createFakeScreenReader(),
    system: createFakeSystem(),
  } satisfies PlatformServices;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
