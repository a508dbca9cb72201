import { createHistoryStore } from '../../../src/services/history';
import { createFakeStorage } from '../../fakes/storage';
import {
  createHistory,
  createRecord,
  DAY,
  listIds,
} from '../../fixtures/history';

const DAY_ID = 'history-2027-01-10';
const MONTH_ID = 'history-2027-01';
const RECORDS = [
  createRecord('a'),
  createRecord('b', { decision: 'denied' }),
  createRecord('c'),
];

describe('an instance that lost its last writes', () => {
  it.each([
    [MONTH_ID, ['d', 'c', 'b', 'a']],
    [DAY_ID, ['d', 'a']],
  ])(
    'as %s leaves the records and count of %j after a save',
    (id, expectedIds) => {
      const earlier = createHistory(RECORDS.slice(0, 1)).storage.dumpContents();
      const later = createHistory(RECORDS).storage.dumpContents();
      const history = createHistoryStore(
        createFakeStorage({ ...later, [id]: earlier[id] ?? {} }),
      );

      history.saveRecord(createRecord('d'));

      expect(listIds(history)).toEqual(expectedIds);
      expect(history.countRecords()).toBe(expectedIds.length);
    },
  );
});

describe('an instance that cannot be opened', () => {
  function launchWithUnopenable(isFailing: (id: string) => boolean) {
    const { storage } = createHistory([
      createRecord('old', { localDay: '2027-01-09' }),
      ...RECORDS,
    ]);
    storage.failOpeningWhere(isFailing);
    return { storage, history: createHistoryStore(storage) };
  }

  it('makes no read throw', () => {
    const { history } = launchWithUnopenable(() => true);

    expect(history.getDaySummary(DAY).passed).toBe(0);
    expect(history.getLastRecord(DAY)).toBeNull();
    expect(history.getLastSavedAt()).toBeNull();
    expect(history.countRecords()).toBe(0);
    expect(listIds(history)).toEqual([]);
  });

  it('omits only that day from the list when it is a day', () => {
    const { history } = launchWithUnopenable(id => id === DAY_ID);

    expect(listIds(history)).toEqual(['old']);
  });

  it('leaves the totals intact when it is a month', () => {
    const { history } = launchWithUnopenable(id => id === MONTH_ID);

    expect(history.countRecords()).toBe(4);
  });

  it('is read once it opens again', () => {
    const { history, storage } = launchWithUnopenable(() => true);
    history.getDaySummary(DAY);

    storage.failOpeningWhere(() => false);

    expect(history.getDaySummary(DAY).passed).toBe(2);
  });

  it('is deleted by a clear', () => {
    const { history, storage } = launchWithUnopenable(() => true);

    history.clear();

    expect(storage.dumpContents()).toEqual({});
  });
});
