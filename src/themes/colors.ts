import type { Outcome } from '../types';

export const DARK_COLORS = {
  background: '#000000',
  card: '#1C1C1C',
  raised: '#2A2A2A',
  sheet: '#161616',
  tabBar: '#111111',
  border: '#363636',
  track: '#4A4A4A',
  thumb: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.66)',
  text: '#FFFFFF',
  secondaryText: '#A6ABA7',
  primary: '#62C268',
  onPrimary: '#06130A',
  danger: '#B3151B',
  onDanger: '#FFFFFF',
  green: '#62C268',
  red: '#FF6B66',
  amber: '#FFB020',
  deniedBar: '#E53131',
};

export type ThemeColors = typeof DARK_COLORS;

export type ColorName = keyof ThemeColors;

export const LIGHT_COLORS: ThemeColors = {
  ...DARK_COLORS,
  background: '#FFFFFF',
  card: '#F4F5F4',
  raised: '#E4E7E4',
  sheet: '#FFFFFF',
  tabBar: '#F5F5F5',
  border: '#D5D8D5',
  track: '#B9BEBA',
  backdrop: 'rgba(0, 0, 0, 0.45)',
  text: '#0B0F0C',
  secondaryText: '#5B615C',
  green: '#1E7A33',
  red: '#B3151B',
  amber: '#8A5A00',
};

export interface ColorPair {
  background: string;
  foreground: string;
}

/** The Result panel has the same colors in both themes. */
export const OUTCOME_COLORS: Record<Outcome, ColorPair> = {
  pass: { background: '#62C268', foreground: '#06130A' },
  underage: { background: '#B3151B', foreground: '#FFFFFF' },
  expired: { background: '#FFB020', foreground: '#1A1100' },
};
