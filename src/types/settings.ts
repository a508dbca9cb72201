export type VibrationStrength = 'light' | 'medium' | 'strong';

export type Appearance = 'dark' | 'light' | 'system';

export type Language = 'en' | 'es' | 'fr';

export interface Settings {
  disclaimerAccepted: boolean;
  vibrationOn: boolean;
  vibrationStrength: VibrationStrength;
  soundOn: boolean;
  soundVolume: number;
  autoReturnSeconds: number;
  continuousScanOn: boolean;
  appearance: Appearance;
  language: Language | 'system';
}
