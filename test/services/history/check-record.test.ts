import {
  createCheckRecord,
  isPassed,
  type CheckResult,
} from '../../../src/services/history';
import type { CheckRecord } from '../../../src/types';
import { createHistory, createRecord, listIds } from '../../fixtures/history';

const RESULT: CheckResult = {
  method: 'front',
  outcome: 'pass',
  expiryDetected: false,
  editedDates: true,
};

function createRecordAt(instant: string): CheckRecord {
  jest.useFakeTimers({ now: new Date(instant) });
  return createCheckRecord(RESULT);
}

afterEach(() => {
  jest.useRealTimers();
});

describe('isPassed', () => {
  it.each([
    ['pass', 'allowed', true],
    ['pass', 'none', true],
    ['pass', 'denied', false],
    ['underage', 'allowed', true],
    ['underage', 'none', false],
    ['underage', 'denied', false],
    ['expired', 'allowed', true],
    ['expired', 'none', false],
    ['expired', 'denied', false],
  ] as const)(
    'for outcome %s and decision %s is %s',
    (outcome, decision, expected) => {
      expect(isPassed({ outcome, decision })).toBe(expected);
    },
  );
});

describe('createCheckRecord', () => {
  it('returns an undecided record with the local time and day', () => {
    expect(createRecordAt('2027-01-11T04:41:05.120Z')).toEqual({
      id: expect.stringMatching(/^[\w-]{21}$/),
      createdAt: '2027-01-10T23:41:05.120-05:00',
      localDay: '2027-01-10',
      method: 'front',
      outcome: 'pass',
      expiryDetected: false,
      decision: 'none',
      editedDates: true,
    });
  });

  it('gives each record its own id', () => {
    expect(createCheckRecord(RESULT).id).not.toBe(createCheckRecord(RESULT).id);
  });

  it('copies no other field of its argument', () => {
    const result = { ...RESULT, birthDate: '1990-01-15' };

    expect(createCheckRecord(result)).not.toHaveProperty('birthDate');
  });
});

describe('local days and hours', () => {
  it('counts checks on either side of midnight in different days', () => {
    const { history } = createHistory([
      createRecordAt('2027-01-01T04:59:59.999Z'),
      createRecordAt('2027-01-01T05:00:00.000Z'),
    ]);

    expect(history.getDaySummary('2026-12-31').perHour[23]?.passed).toBe(1);
    expect(history.getDaySummary('2027-01-01').perHour[0]?.passed).toBe(1);
  });

  it('leaves the skipped hour empty when daylight-saving time starts', () => {
    const { history } = createHistory([
      createRecordAt('2027-03-14T06:59:00Z'),
      createRecordAt('2027-03-14T07:00:00Z'),
    ]);

    const { perHour } = history.getDaySummary('2027-03-14');

    expect(perHour.slice(0, 4).map(hour => hour.passed)).toEqual([0, 1, 0, 1]);
  });

  it('counts the repeated hour as one when daylight-saving time ends', () => {
    const { history } = createHistory([
      createRecordAt('2027-11-07T05:50:00Z'),
      createRecordAt('2027-11-07T06:10:00Z'),
    ]);

    const { perHour } = history.getDaySummary('2027-11-07');

    expect(perHour.slice(0, 4).map(hour => hour.passed)).toEqual([0, 2, 0, 0]);
  });

  it('takes the second 01:10 as later than the first 01:50', () => {
    const { history } = createHistory([
      createRecordAt('2027-11-07T05:50:00Z'),
      createRecordAt('2027-11-07T06:10:00Z'),
    ]);

    expect(history.getLastRecord('2027-11-07')?.createdAt).toBe(
      '2027-11-07T01:10:00.000-05:00',
    );
  });

  it('keeps the day and hour of a check made in another time zone', () => {
    const { history } = createHistory([
      createRecord('tokyo', { createdAt: '2027-01-10T02:00:00.000+09:00' }),
    ]);

    expect(history.getDaySummary('2027-01-10').perHour[2]?.passed).toBe(1);
  });

  it('appends to an earlier day after a move to an earlier time zone', () => {
    const { history } = createHistory([
      createRecord('a', { localDay: '2027-01-09' }),
      createRecord('b', { createdAt: '2027-01-10T00:30:00.000-05:00' }),
      createRecord('c', {
        localDay: '2027-01-09',
        createdAt: '2027-01-09T23:45:00.000-06:00',
      }),
    ]);

    expect(listIds(history)).toEqual(['b', 'c', 'a']);
  });
});
