import {
  createHistoryStore,
  type HistoryStore,
} from '../../../src/services/history';
import { createReportSummary } from '../../../src/services/report';
import type { CheckRecord } from '../../../src/types';
import type { StorageUsage } from '../../fakes/storage';
import {
  createHistory,
  createQuery,
  createRecord,
  createRecords,
  DAY,
} from '../../fixtures/history';

type Action = (history: HistoryStore) => void;

const THREE_DAYS = [
  createRecord('a', { localDay: '2026-12-31', decision: 'denied' }),
  createRecord('b', { localDay: '2027-01-09' }),
  createRecord('c', { localDay: '2027-01-10' }),
];

/** Measures `action` in a new process, on a storage that holds `records`. */
function measureAction(records: CheckRecord[], action: Action): StorageUsage {
  const { storage } = createHistory(records);
  return storage.measureUsage(() => action(createHistoryStore(storage)));
}

function listOpenedInstances(action: Action): string[] {
  return [...measureAction(THREE_DAYS, action).openedInstanceIds].sort();
}

describe('opened instances', () => {
  it('are those of today and its month for a launch and a save', () => {
    const instanceIds = listOpenedInstances(history => {
      history.getLastSavedAt();
      history.getDaySummary(DAY);
      history.getLastRecord(DAY);
      history.saveRecord(createRecord('d'));
    });

    expect(instanceIds).toEqual([
      'history',
      'history-2027-01',
      'history-2027-01-10',
    ]);
  });

  it.each<[string, Action]>([
    ['a report', history => createReportSummary(history, 'month', DAY)],
    ['the record count', history => history.countRecords()],
  ])('hold no records for %s', (_, action) => {
    expect(listOpenedInstances(action)).toEqual([
      'history-2026-12',
      'history-2027-01',
    ]);
  });

  it('exclude the days without denials for a page of denials', () => {
    const instanceIds = listOpenedInstances(history =>
      history.getRecordPage(createQuery('denied')),
    );

    expect(instanceIds).toEqual([
      'history-2026-12',
      'history-2026-12-31',
      'history-2027-01',
    ]);
  });
});

describe('values read', () => {
  it.each<[string, Action]>([
    ['a save', history => history.saveRecord(createRecord('new'))],
    ['the last record', history => history.getLastRecord(DAY)],
    ['a page', history => history.getRecordPage(createQuery())],
    [
      'a page of rare denials',
      history => history.getRecordPage(createQuery('denied')),
    ],
    [
      'a change of the last decision',
      history => history.changeDecision(createRecord('last'), 'denied'),
    ],
  ])('for %s are as many with 1,000 records as with 100', (_, action) => {
    const countReads = (recordCount: number) =>
      measureAction(
        [
          createRecord('first', { decision: 'denied' }),
          ...createRecords('a', recordCount),
          createRecord('last'),
        ],
        action,
      ).readCount;

    expect(countReads(1_000)).toBe(countReads(100));
  });
});

describe('bytes written', () => {
  it('stay under 400 for a save on a day of 1,000 records', () => {
    const usage = measureAction(createRecords('a', 1_000), history =>
      history.saveRecord(createRecord('V1StGXR8_Z5jdHi6B-myT')),
    );

    expect(usage.writtenCharacterCount).toBeLessThan(400);
  });
});
