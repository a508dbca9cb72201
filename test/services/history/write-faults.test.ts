import {
  createHistoryStore,
  type HistoryStore,
} from '../../../src/services/history';
import { createReportSummary } from '../../../src/services/report';
import {
  createHistory,
  createRecord,
  DAY,
  listIds,
  relaunch,
} from '../../fixtures/history';

const RECORDS = [
  createRecord('a', { localDay: '2026-12-31' }),
  createRecord('b', { localDay: '2027-01-09' }),
  createRecord('c'),
  createRecord('d'),
  createRecord('e'),
];

/** After a stop, no later write reaches the storage either. */
const FAULTS = [
  {
    fault: 'a failed write',
    isFailing: (index: number, faultIndex: number) => index === faultIndex,
  },
  {
    fault: 'a process stop',
    isFailing: (index: number, faultIndex: number) => index >= faultIndex,
  },
];

type Action = (history: HistoryStore) => void;

function readState(history: HistoryStore) {
  const { totals } = createReportSummary(history, 'month', DAY);
  return {
    passedIds: listIds(history, 'passed'),
    deniedIds: listIds(history, 'denied'),
    passed: totals.passed,
    denied: totals.denied,
  };
}

function createExpectedState(passedIds: string[], deniedIds: string[] = []) {
  return {
    passedIds,
    deniedIds,
    passed: passedIds.length,
    denied: deniedIds.length,
  };
}

function listWriteIndexes(action: Action): number[] {
  const { history, storage } = createHistory(RECORDS);
  const { writeCount } = storage.measureUsage(() => action(history));
  return Array.from({ length: writeCount }, (_, index) => index);
}

describe.each(FAULTS)('$fault', ({ isFailing }) => {
  /** Returns the store that ran `action`, and the store of the next process. */
  function runWithFault(action: Action, faultIndex: number) {
    const { history, storage } = createHistory(RECORDS);
    let hasThrown = false;
    storage.failWritesWhere(index => isFailing(index, faultIndex));
    try {
      action(history);
    } catch {
      hasThrown = true;
    }
    const stores = [history, relaunch(storage)];
    storage.failWrites(false);
    return { hasThrown, stores, storage };
  }

  describe.each<{
    name: string;
    action: Action;
    passedIds: string[];
    deniedIds: string[];
  }>([
    {
      name: 'a save',
      action: history =>
        history.saveRecord(createRecord('f', { decision: 'denied' })),
      passedIds: ['e', 'd', 'c', 'b', 'a'],
      deniedIds: ['f'],
    },
    {
      name: 'the first save of a day',
      action: history =>
        history.saveRecord(createRecord('f', { localDay: '2027-01-02' })),
      passedIds: ['e', 'd', 'c', 'b', 'f', 'a'],
      deniedIds: [],
    },
    {
      name: 'a change of the last decision',
      action: history => history.changeDecision(createRecord('e'), 'denied'),
      passedIds: ['d', 'c', 'b', 'a'],
      deniedIds: ['e'],
    },
    {
      name: 'a change of an earlier decision',
      action: history => history.changeDecision(createRecord('c'), 'denied'),
      passedIds: ['e', 'd', 'b', 'a'],
      deniedIds: ['c'],
    },
  ])('during $name', ({ action, passedIds, deniedIds }) => {
    const unchangedState = createExpectedState(['e', 'd', 'c', 'b', 'a']);
    const changedState = createExpectedState(passedIds, deniedIds);

    it.each(listWriteIndexes(action))(
      'at write %i either throws and changes nothing, or completes',
      faultIndex => {
        const { hasThrown, stores } = runWithFault(action, faultIndex);

        const expected = hasThrown ? unchangedState : changedState;
        expect(stores.map(readState)).toEqual([expected, expected]);
      },
    );

    it.each(listWriteIndexes(action))(
      'at write %i is applied exactly once by a retry',
      faultIndex => {
        const { stores } = runWithFault(action, faultIndex);

        stores.forEach(action);

        expect(stores.map(readState)).toEqual([changedState, changedState]);
      },
    );
  });

  describe('during the first save of a month', () => {
    const saveRecord: Action = history =>
      history.saveRecord(createRecord('f', { localDay: '2027-02-01' }));

    it.each(listWriteIndexes(saveRecord))(
      'at write %i leaves no instance that a clear misses',
      faultIndex => {
        const { storage } = runWithFault(saveRecord, faultIndex);

        createHistoryStore(storage).clear();

        expect(storage.dumpContents()).toEqual({});
      },
    );
  });

  describe('during a clear', () => {
    const clearHistory: Action = history => history.clear();

    it.each([
      [0, ['e', 'd', 'c', 'b', 'a']],
      [1, ['e', 'd', 'c', 'b']],
      [2, ['e', 'd', 'c', 'b']],
      [3, ['e', 'd', 'c']],
      [4, []],
      [5, []],
    ])(
      'at write %i throws and leaves the records and totals of %j',
      (faultIndex, ids) => {
        const { hasThrown, stores } = runWithFault(clearHistory, faultIndex);

        const expected = createExpectedState(ids);
        expect(hasThrown).toBe(true);
        expect(stores.map(readState)).toEqual([expected, expected]);
      },
    );

    it.each(listWriteIndexes(clearHistory))(
      'at write %i is completed by a retry',
      faultIndex => {
        const { storage } = runWithFault(clearHistory, faultIndex);

        createHistoryStore(storage).clear();

        expect(storage.dumpContents()).toEqual({});
      },
    );

    it('does not add the totals of a deleted day to its next save', () => {
      const { storage } = runWithFault(clearHistory, 4);

      createHistoryStore(storage).saveRecord(createRecord('f'));

      expect(readState(relaunch(storage))).toEqual(createExpectedState(['f']));
    });
  });
});
