import fc from 'fast-check';
import { isPassed, type HistoryStore } from '../../../src/services/history';
import { createCsv, createReportSummary } from '../../../src/services/report';
import type { CheckCounts, CheckRecord } from '../../../src/types';
import {
  createHistory,
  createQuery,
  createRecord,
  DAY,
  readAllPages,
  relaunch,
} from '../../fixtures/history';

const DAYS_IN_RANGE = [DAY, '2027-01-01', '2026-12-31', '2026-12-12'];
const DAYS_OUT_OF_RANGE = ['2027-01-11', '2026-12-11'];

const decisionArbitrary = fc.constantFrom('allowed', 'denied', 'none');

/** `laterDecision` is applied after every check has been saved. */
const checksArbitrary = fc.array(
  fc.record({
    localDay: fc.constantFrom(...DAYS_IN_RANGE, ...DAYS_OUT_OF_RANGE),
    hour: fc.integer({ min: 0, max: 23 }),
    outcome: fc.constantFrom('pass', 'underage', 'expired'),
    expiryDetected: fc.boolean(),
    decision: decisionArbitrary,
    laterDecision: fc.option(decisionArbitrary, { freq: 2 }),
  }),
  { maxLength: 250, size: 'max' },
);

/** Calls `assert` with random histories and their records in range. */
function assertForAnyHistory(
  assert: (history: HistoryStore, newestFirst: CheckRecord[]) => void,
): void {
  fc.assert(
    fc.property(checksArbitrary, fc.boolean(), (checks, isRelaunched) => {
      const saves = checks.map(({ hour, laterDecision, ...fields }, index) => {
        const time = `${String(hour).padStart(2, '0')}:00:00.000-05:00`;
        const createdAt = `${fields.localDay}T${time}`;
        return {
          record: createRecord(String(index), { ...fields, createdAt }),
          laterDecision,
        };
      });
      const { history, storage } = createHistory(
        saves.map(save => save.record),
      );
      const records = saves.map(({ record, laterDecision }) => {
        if (laterDecision) {
          history.changeDecision(record, laterDecision);
        }
        return { ...record, decision: laterDecision ?? record.decision };
      });

      assert(
        isRelaunched ? relaunch(storage) : history,
        DAYS_IN_RANGE.flatMap(day => selectDay(records, day).reverse()),
      );
    }),
    { numRuns: 30 },
  );
}

function selectDay(records: CheckRecord[], day: string): CheckRecord[] {
  return records.filter(record => record.localDay === day);
}

function countRecords(records: CheckRecord[]): CheckCounts {
  const countWhere = (isMatch: (record: CheckRecord) => boolean) =>
    records.filter(isMatch).length;
  return {
    passed: countWhere(isPassed),
    denied: countWhere(record => !isPassed(record)),
    underage: countWhere(record => record.outcome === 'underage'),
    expired: countWhere(record => record.outcome === 'expired'),
    noExpiry: countWhere(record => !record.expiryDetected),
    overridden: countWhere(
      record => record.outcome !== 'pass' && isPassed(record),
    ),
  };
}

describe('for any history', () => {
  it('the totals count the records in range', () => {
    assertForAnyHistory((history, records) => {
      const { totals } = createReportSummary(history, 'month', DAY);

      expect(totals).toEqual(countRecords(records));
    });
  });

  it('each day counts its records', () => {
    assertForAnyHistory((history, records) => {
      for (const summary of createReportSummary(history, 'month', DAY).perDay) {
        expect(summary).toMatchObject(
          countRecords(selectDay(records, summary.day)),
        );
      }
    });
  });

  it('each hour counts its records', () => {
    assertForAnyHistory((history, records) => {
      const expected = Array.from({ length: 24 }, (_, hour) => {
        const { passed, denied } = countRecords(
          selectDay(records, DAY).filter(
            record => new Date(record.createdAt).getHours() === hour,
          ),
        );
        return { passed, denied };
      });

      expect(history.getDaySummary(DAY).perHour).toEqual(expected);
    });
  });

  it.each([
    ['all', () => true],
    ['passed', isPassed],
    ['denied', (record: CheckRecord) => !isPassed(record)],
  ] as const)(
    'the pages of the filter %s list its records',
    (filter, isMatch) => {
      assertForAnyHistory((history, records) => {
        expect(readAllPages(history, createQuery(filter))).toEqual(
          records.filter(isMatch),
        );
      });
    },
  );

  it('each CSV row counts the records of its day', () => {
    assertForAnyHistory((history, records) => {
      const csv = createCsv(createReportSummary(history, 'month', DAY));

      for (const day of DAYS_IN_RANGE) {
        const { passed, denied, underage, expired, noExpiry } = countRecords(
          selectDay(records, day),
        );
        expect(csv.split('\r\n')).toContain(
          `${day},${passed},${denied},${underage},${expired},${noExpiry}`,
        );
      }
    });
  });
});
