import { createFormatters } from '../../src/i18n';

it.each([
  ['en', 'March 4, 1990'],
  ['es', '4 de marzo de 1990'],
  ['fr', '4 mars 1990'],
])(
  'spells the month in %s, on the same day west of UTC',
  (language, expected) => {
    expect(
      createFormatters(language, false).formatDate('1990-03-04', 'long'),
    ).toBe(expected);
  },
);

it('formats a time in the zone where it was recorded', () => {
  expect(
    createFormatters('en', true).formatTime('2027-01-10T23:41:05.120-08:00'),
  ).toBe('23:41');
});

it('formats midnight as 00 on a 24-hour clock', () => {
  expect(
    createFormatters('en', true).formatTime('2027-01-10T00:05:00.000-05:00'),
  ).toBe('00:05');
});

it.each([
  ['2027-01-10', 'Jan 10, 2027'],
  ['2027-01-04', 'Jan 4 – Jan 10, 2027'],
  ['2026-12-12', 'Dec 12, 2026 – Jan 10, 2027'],
])('formats the period from %s as %s', (firstDay, expected) => {
  expect(
    createFormatters('en', false).formatPeriod(firstDay, '2027-01-10'),
  ).toBe(expected);
});
