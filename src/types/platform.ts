import type { HostInstance } from 'react-native';
import type { CameraService } from './camera';
import type { Outcome } from './document';
import type { VibrationStrength } from './settings';

/** Each write is atomic, synchronous, and throws when it fails. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  getAllKeys(): string[];
}

export interface StorageService {
  /** Loads the whole instance, creating it if needed. Throws on failure. */
  openInstance(id: string): KeyValueStorage;
  /** Neither loads nor creates the instance. */
  hasInstance(id: string): boolean;
  /** Deletes the files and invalidates open handles. Throws on failure. */
  deleteInstance(id: string): void;
}

export type FeedbackSignal = Outcome | 'passWithoutExpiry';

export interface HapticsService {
  playPattern(signal: FeedbackSignal, strength: VibrationStrength): void;
}

export interface SoundService {
  /** `volume` is 0 to 100. */
  playTone(signal: FeedbackSignal, volume: number): void;
}

/** Writes to the app's cache. Both writers resolve to the file's path. */
export interface ExportFileService {
  writeText(fileName: string, contents: string): Promise<string>;
  writePdf(fileName: string, html: string): Promise<string>;
  deleteAll(): Promise<void>;
}

export interface SharingService {
  /** Resolves when the share sheet closes, including on cancellation. */
  shareFile(path: string, mimeType: string): Promise<void>;
}

export interface ScreenReaderService {
  isEnabled(): Promise<boolean>;
  /** Returns the function that removes `listener`. */
  subscribe(listener: (isEnabled: boolean) => void): () => void;
  announce(message: string): void;
  moveFocus(element: HostInstance): void;
}

export interface SystemService {
  openSettings(): Promise<void>;
  setKeepAwake(isKeptAwake: boolean): void;
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  uses24HourClock(): boolean;
  hideSplashScreen(): void;
}

export interface PlatformServices {
  camera: CameraService;
  storage: StorageService;
  haptics: HapticsService;
  sound: SoundService;
  exportFiles: ExportFileService;
  sharing: SharingService;
  screenReader: ScreenReaderService;
  system: SystemService;
}
