import { createHistoryStore } from '../../../src/services/history';
import { createFakeStorage } from '../../fakes/storage';
import {
  createHistory,
  createRecord,
  DAY,
  listIds,
  relaunch,
} from '../../fixtures/history';

describe('an empty history', () => {
  it('has no last record, last save or count', () => {
    const { history } = createHistory();

    expect(history.getLastRecord(DAY)).toBeNull();
    expect(history.getLastSavedAt()).toBeNull();
    expect(history.countRecords()).toBe(0);
  });

  it('creates no instance when it is read', () => {
    const { history, storage } = createHistory();

    history.getDaySummary(DAY);
    history.getLastSavedAt();
    listIds(history);

    expect(storage.dumpContents()).toEqual({});
  });
});

describe('saveRecord', () => {
  it('keeps the record after a relaunch', () => {
    const record = createRecord('a', { method: 'manual', editedDates: true });
    const { storage } = createHistory([record]);

    expect(relaunch(storage).getLastRecord(DAY)).toEqual(record);
  });

  it('counts outcomes whatever the decision', () => {
    const { storage } = createHistory([
      createRecord('a', { decision: 'allowed' }),
      createRecord('b', { expiryDetected: false, decision: 'denied' }),
      createRecord('c', { outcome: 'underage', decision: 'allowed' }),
      createRecord('d', { outcome: 'underage' }),
      createRecord('e', { outcome: 'expired', decision: 'denied' }),
    ]);

    expect(relaunch(storage).getDaySummary(DAY)).toMatchObject({
      passed: 2,
      denied: 3,
      underage: 2,
      expired: 1,
      noExpiry: 1,
      overridden: 1,
    });
  });

  it('ignores an id that an earlier process stored', () => {
    const { storage } = createHistory([createRecord('a'), createRecord('b')]);
    const history = relaunch(storage);

    history.saveRecord(createRecord('a'));

    expect(listIds(history)).toEqual(['b', 'a']);
  });

  it('stores no field outside CheckRecord', () => {
    const record = { ...createRecord('a'), birthDate: '1990-01-15' };
    const { storage } = createHistory([record]);

    expect(JSON.stringify(storage.dumpContents())).not.toContain('1990');
  });

  it.each(['1969-12-31', '2100-01-01'])(
    'refuses %s, which a clear would not find',
    localDay => {
      const { history } = createHistory();

      expect(() => history.saveRecord(createRecord('a', { localDay }))).toThrow(
        RangeError,
      );
    },
  );
});

describe('changeDecision', () => {
  it('moves the record from passed to denied', () => {
    const record = createRecord('a', {
      outcome: 'expired',
      decision: 'allowed',
    });
    const { history, storage } = createHistory([record]);

    history.changeDecision(record, 'denied');

    expect(relaunch(storage).getDaySummary(DAY)).toMatchObject({
      passed: 0,
      denied: 1,
      expired: 1,
      overridden: 0,
    });
  });

  it('starts from the stored decision when its argument is out of date', () => {
    const record = createRecord('a');
    const { history } = createHistory([record]);

    history.changeDecision(record, 'denied');
    history.changeDecision(record, 'denied');

    expect(history.getDaySummary(DAY)).toMatchObject({ passed: 0, denied: 1 });
  });

  it('lists a record as denied from the middle of passed records', () => {
    const { history } = createHistory(
      ['a', 'b', 'c'].map(id => createRecord(id)),
    );

    history.changeDecision(createRecord('b'), 'denied');

    expect(listIds(history, 'denied')).toEqual(['b']);
  });

  it('throws for a record that is not stored', () => {
    const { history } = createHistory([createRecord('a')]);

    expect(() => history.changeDecision(createRecord('b'), 'denied')).toThrow(
      'No readable record has the id b',
    );
  });
});

describe('getLastSavedAt', () => {
  it('follows the order of saving when the clock was set back', () => {
    const { storage } = createHistory([
      createRecord('a'),
      createRecord('b', { localDay: '2025-06-01' }),
    ]);

    expect(relaunch(storage).getLastSavedAt()).toBe(
      '2025-06-01T21:30:00.000-05:00',
    );
  });
});

describe('countRecords', () => {
  it('counts passed and denied records of every year', () => {
    const { storage } = createHistory([
      createRecord('a', { localDay: '1970-01-01' }),
      createRecord('b', { decision: 'denied' }),
      createRecord('c', { localDay: '2099-12-31' }),
    ]);

    expect(relaunch(storage).countRecords()).toBe(3);
  });
});

describe('clear', () => {
  it('deletes every history instance and keeps the settings', () => {
    const storage = createFakeStorage({ settings: { soundOn: 'false' } });
    const history = createHistoryStore(storage);
    history.saveRecord(createRecord('a', { localDay: '2024-02-29' }));
    history.saveRecord(createRecord('b'));

    history.clear();

    expect(storage.dumpContents()).toEqual({ settings: { soundOn: 'false' } });
  });

  it('counts from zero afterwards', () => {
    const { history } = createHistory([createRecord('a'), createRecord('b')]);

    history.clear();

    expect(history.getDaySummary(DAY).passed).toBe(0);
  });

  it('accepts new records afterwards', () => {
    const { history } = createHistory([createRecord('a')]);

    history.clear();
    history.saveRecord(createRecord('b'));

    expect(listIds(history)).toEqual(['b']);
  });
});
