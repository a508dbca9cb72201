import { countTotal } from '../../../src/services/history';
import {
  createCsv,
  createReportSummary,
  getExportFileName,
} from '../../../src/services/report';
import {
  createHistory,
  createRecord,
  createRecords,
  DAY,
} from '../../fixtures/history';

describe('createReportSummary', () => {
  it.each([
    ['today', '2027-01-10', 1],
    ['week', '2027-01-04', 7],
    ['month', '2026-12-12', 30],
  ] as const)('starts the range %s on %s', (range, rangeStart, dayCount) => {
    const summary = createReportSummary(createHistory().history, range, DAY);

    expect(summary).toMatchObject({ rangeStart, rangeEnd: '2027-01-10' });
    expect(summary.perDay).toHaveLength(dayCount);
  });

  it.each([
    [
      'the start of daylight-saving time',
      '2027-03-15',
      ['2027-03-13', '2027-03-14', '2027-03-15'],
    ],
    [
      'the end of daylight-saving time',
      '2027-11-08',
      ['2027-11-06', '2027-11-07', '2027-11-08'],
    ],
    ['a leap day', '2028-03-01', ['2028-02-28', '2028-02-29', '2028-03-01']],
  ])('has each day once across %s', (_, currentDate, expectedDays) => {
    const { perDay } = createReportSummary(
      createHistory().history,
      'week',
      currentDate,
    );

    expect(perDay.slice(4).map(({ day }) => day)).toEqual(expectedDays);
  });

  it('totals the days of the range only', () => {
    const { history } = createHistory([
      createRecord('a', { localDay: '2027-01-03' }),
      createRecord('b', { localDay: '2027-01-04', outcome: 'underage' }),
      createRecord('c', { outcome: 'expired', decision: 'allowed' }),
      createRecord('d', { expiryDetected: false }),
      createRecord('e', { localDay: '2027-01-11' }),
    ]);

    expect(createReportSummary(history, 'week', DAY).totals).toEqual({
      passed: 2,
      denied: 1,
      underage: 1,
      expired: 1,
      noExpiry: 1,
      overridden: 1,
    });
  });
});

describe('countTotal', () => {
  it('adds passed and denied', () => {
    expect(countTotal({ passed: 5, denied: 2 })).toBe(7);
  });
});

describe('createCsv', () => {
  it('has a header and a CRLF row for every day, oldest first', () => {
    const { history } = createHistory([
      createRecord('a', { localDay: '2027-01-05' }),
      ...createRecords('b', 4, { expiryDetected: false }),
      ...createRecords('c', 2, { outcome: 'underage' }),
      createRecord('d', { outcome: 'expired' }),
      createRecord('e'),
    ]);

    expect(createCsv(createReportSummary(history, 'week', DAY))).toBe(
      'day,passed,denied,underage,expired,no_expiry\r\n' +
        '2027-01-04,0,0,0,0,0\r\n' +
        '2027-01-05,1,0,0,0,0\r\n' +
        '2027-01-06,0,0,0,0,0\r\n' +
        '2027-01-07,0,0,0,0,0\r\n' +
        '2027-01-08,0,0,0,0,0\r\n' +
        '2027-01-09,0,0,0,0,0\r\n' +
        '2027-01-10,5,3,2,1,4\r\n',
    );
  });
});

describe('getExportFileName', () => {
  it.each([
    ['csv', 'age-check-summary-2027-01-04-2027-01-10.csv'],
    ['pdf', 'age-check-summary-2027-01-04-2027-01-10.pdf'],
  ] as const)('names the %s file %s', (format, expectedName) => {
    const summary = createReportSummary(createHistory().history, 'week', DAY);

    expect(getExportFileName(summary, format)).toBe(expectedName);
  });
});
