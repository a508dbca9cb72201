import type { Settings } from '../types';

export const VIBRATION_STRENGTHS = ['light', 'medium', 'strong'] as const;

export const APPEARANCES = ['dark', 'light', 'system'] as const;

export const LANGUAGES = ['en', 'es', 'fr'] as const;

export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;

export const VOLUME_RANGE = { min: 0, max: 100 };

export const AUTO_RETURN_RANGE = { min: 2, max: 10 };

export const DEFAULT_SETTINGS: Settings = {
  disclaimerAccepted: false,
  vibrationOn: true,
  vibrationStrength: 'medium',
  soundOn: true,
  soundVolume: 70,
  autoReturnSeconds: 8,
  continuousScanOn: false,
  appearance: 'dark',
  language: 'system',
};
