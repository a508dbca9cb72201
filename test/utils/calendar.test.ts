import {
  addDays,
  addYears,
  createIsoDate,
  getCurrentDate,
  getDaysInMonth,
  isSameMonthAndDay,
} from '../../src/utils';

describe('getCurrentDate', () => {
  afterEach(() => jest.useRealTimers());

  it('returns the local date when UTC is already on the next day', () => {
    jest.useFakeTimers({ now: new Date('2027-01-10T23:30:00-05:00') });

    expect(getCurrentDate()).toBe('2027-01-10');
  });
});

describe('createIsoDate', () => {
  it.each([
    [1990, 1, 5, '1990-01-05'],
    [2004, 2, 29, '2004-02-29'],
    [90, 1, 5, '0090-01-05'],
  ])(
    'formats year %i, month %i, day %i as %s',
    (year, month, day, expected) => {
      expect(createIsoDate(year, month, day)).toBe(expected);
    },
  );

  it.each([
    [2005, 2, 29],
    [1900, 2, 29],
    [1990, 4, 31],
    [1990, 13, 1],
    [1990, 0, 1],
    [1990, 1, 0],
  ])('returns null for year %i, month %i, day %i', (year, month, day) => {
    expect(createIsoDate(year, month, day)).toBeNull();
  });
});

describe('getDaysInMonth', () => {
  it('counts 29 days in February of a leap year', () => {
    expect(getDaysInMonth(2028, 2)).toBe(29);
  });
});

describe('addDays', () => {
  it('crosses a year boundary backwards', () => {
    expect(addDays('2027-01-03', -6)).toBe('2026-12-28');
  });

  it('advances one day at the end of daylight-saving time', () => {
    expect(addDays('2027-11-07', 1)).toBe('2027-11-08');
  });
});

describe('addYears', () => {
  it('clamps 29 February to 28 February in a non-leap year', () => {
    expect(addYears('2028-02-29', -21)).toBe('2007-02-28');
  });
});

describe('isSameMonthAndDay', () => {
  it('ignores the year', () => {
    expect(isSameMonthAndDay('1990-01-15', '2011-01-15')).toBe(true);
  });

  it('distinguishes January from November', () => {
    expect(isSameMonthAndDay('1990-01-15', '1990-11-15')).toBe(false);
  });
});
