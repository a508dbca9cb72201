import { DARK_COLORS, LIGHT_COLORS, OUTCOME_COLORS } from '../../src/themes';

const MIN_CONTRAST = 4.5;

/** The relative luminance of WCAG 2. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(color.slice(index, index + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors: string[]) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...['text', 'secondaryText', 'green', 'red', 'amber'].flatMap(text =>
    ['background', 'card', 'sheet', 'tabBar'].map(surface => [text, surface]),
  ),
  ['text', 'raised'],
  ['secondaryText', 'raised'],
  ['onPrimary', 'primary'],
  ['onDanger', 'danger'],
];

it.each([
  ['dark', DARK_COLORS],
  ['light', LIGHT_COLORS],
])('has no text pair below 4.5:1 in the %s theme', (_theme, colors) => {
  const failingPairs = TEXT_PAIRS.filter(
    ([text, surface]) =>
      getContrast(colors[text], colors[surface]) < MIN_CONTRAST,
  );

  expect(failingPairs).toEqual([]);
});

it.each(Object.entries(OUTCOME_COLORS))(
  'has text of at least 4.5:1 on the %s panel',
  (_outcome, { background, foreground }) => {
    expect(getContrast(background, foreground)).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  },
);
