export const SPACING = { edge: 20, inner: 16, gap: 12, small: 8, tiny: 4 };

export const RADIUS = { input: 14, card: 20, sheet: 28, pill: 999 };

export const SIZES = {
  touchTarget: 48,
  button: 60,
  resultButton: 68,
  progressBar: 5,
  maxContentWidth: 600,
  /** How far the tab bar's center button rises over a tab screen. */
  tabBarOverlap: 26,
};

export const DURATIONS = { press: 150, enter: 220 };
