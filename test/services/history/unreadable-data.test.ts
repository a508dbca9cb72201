import { createHistoryStore } from '../../../src/services/history';
import {
  createHistory,
  createRecord,
  DAY,
  listIds,
  relaunch,
} from '../../fixtures/history';

const DAY_ID = 'history-2027-01-10';
const MONTH_ID = 'history-2027-01';
const RECORDS = [
  createRecord('a'),
  createRecord('b', { decision: 'denied' }),
  createRecord('c'),
];

type Corruption = (text: string) => string;

const CORRUPTIONS: [string, Corruption][] = [
  ['truncated', text => text.slice(0, -3)],
  ['empty', () => ''],
  ['null', () => 'null'],
  ['an object', () => '{"0":1}'],
  ['wrongly typed', text => text.replace(/^\[1,[^,\]]+/, '[1,true')],
  ['of a newer version', text => text.replace('[1,', '[2,')],
];

/** Launches on `RECORDS` after passing one stored value through `corrupt`. */
function launchWithCorruption(id: string, key: string, corrupt: Corruption) {
  const { storage } = createHistory(RECORDS);
  const instance = storage.openInstance(id);
  const corruptText = corrupt(instance.getString(key) ?? '');
  instance.setString(key, corruptText);
  return {
    storage,
    instance,
    corruptText,
    history: createHistoryStore(storage),
  };
}

describe.each(CORRUPTIONS)('a value that is %s', (_, corrupt) => {
  it('omits only that record when it is a record', () => {
    const { history } = launchWithCorruption(DAY_ID, '1', corrupt);

    expect(listIds(history)).toEqual(['c', 'a']);
  });

  it('is rebuilt from the records when it is a summary', () => {
    const { history } = launchWithCorruption(MONTH_ID, DAY, corrupt);

    expect(history.getDaySummary(DAY)).toMatchObject({ passed: 2, denied: 1 });
  });

  it('does not keep later saves out of the totals when it is a summary', () => {
    const { history, storage } = launchWithCorruption(MONTH_ID, DAY, corrupt);

    history.saveRecord(createRecord('d'));

    expect(relaunch(storage).getDaySummary(DAY).passed).toBe(3);
  });

  it('gives null when it is the time of the last save', () => {
    const { history } = launchWithCorruption('history', 'lastSavedAt', corrupt);

    expect(history.getLastSavedAt()).toBeNull();
  });

  it.each([
    [DAY_ID, '2'],
    [MONTH_ID, DAY],
    ['history', 'lastSavedAt'],
  ])('is not overwritten in instance %s at key %s', (id, key) => {
    const { history, instance, corruptText } = launchWithCorruption(
      id,
      key,
      corrupt,
    );

    history.saveRecord(createRecord('d'));
    history.changeDecision(createRecord('a'), 'denied');

    expect(instance.getString(key)).toBe(corruptText);
  });
});

describe('an unreadable record', () => {
  it.each([
    ['createdAt', 'T21:', 'T24:'],
    ['method', '"barcode"', '"nfc"'],
    ['outcome', '"pass"', '"maybe"'],
    ['expiryDetected', 'true', '"yes"'],
    ['decision', '"none"', 'null'],
    ['editedDates', 'false', '0'],
    ['runLength', ',1]', ',0]'],
  ])('is one with an invalid %s', (_, validText, invalidText) => {
    const { history } = launchWithCorruption(DAY_ID, '2', text =>
      text.replace(validText, invalidText),
    );

    expect(history.getLastRecord(DAY)?.id).toBe('b');
  });

  it('keeps its index when the summary is rebuilt', () => {
    const { history, storage, instance } = launchWithCorruption(
      DAY_ID,
      '2',
      () => '[2]',
    );
    storage.deleteInstance(MONTH_ID);

    history.saveRecord(createRecord('d'));

    expect(instance.getString('2')).toBe('[2]');
    expect(history.getDaySummary(DAY)).toMatchObject({ passed: 2, denied: 1 });
  });
});

describe('an id key of a newer version', () => {
  it('is not overwritten when its record is saved', () => {
    const { history, instance } = launchWithCorruption(
      DAY_ID,
      'id:d',
      () => '[2]',
    );

    history.saveRecord(createRecord('d'));

    expect(instance.getString('id:d')).toBe('[2]');
  });
});

describe('a summary', () => {
  it.each([
    ['a negative count', '[1,3,0', '[1,3,-1'],
    ['23 hours', '[0,0,', '[0,'],
    ['a text among its hours', '[0,0,', '["0",0,'],
  ])('with %s is rebuilt', (_, validText, invalidText) => {
    const { history } = launchWithCorruption(MONTH_ID, DAY, text =>
      text.replace(validText, invalidText),
    );

    expect(history.getDaySummary(DAY)).toEqual(
      createHistory(RECORDS).history.getDaySummary(DAY),
    );
  });

  it('that was stale is stored again, so the next launch reads no records', () => {
    const { history, storage } = launchWithCorruption(
      MONTH_ID,
      DAY,
      () => '[1,"stale"]',
    );
    history.getDaySummary(DAY);

    const usage = storage.measureUsage(() =>
      createHistoryStore(storage).getDaySummary(DAY),
    );

    expect([...usage.openedInstanceIds]).toEqual([MONTH_ID]);
  });

  it('that was stale is rebuilt while writes fail', () => {
    const { history, storage } = launchWithCorruption(
      MONTH_ID,
      DAY,
      () => '[1,"stale"]',
    );
    storage.failWrites(true);

    expect(history.getDaySummary(DAY).passed).toBe(2);
  });
});
