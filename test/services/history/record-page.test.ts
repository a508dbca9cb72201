import {
  createHistory,
  createQuery,
  createRecord,
  createRecords,
  listIds,
} from '../../fixtures/history';

describe('getRecordPage', () => {
  it('lists the range from its last day to its first', () => {
    const { history } = createHistory([
      createRecord('before', { localDay: '2026-12-11' }),
      createRecord('first', { localDay: '2026-12-12' }),
      createRecord('last', { localDay: '2027-01-10' }),
      createRecord('after', { localDay: '2027-01-11' }),
    ]);

    expect(listIds(history)).toEqual(['last', 'first']);
  });

  it.each([
    ['all', ['d', 'c', 'b', 'a']],
    ['passed', ['d', 'a']],
    ['denied', ['c', 'b']],
  ] as const)('with the filter %s lists %j', (filter, expectedIds) => {
    const { history } = createHistory([
      createRecord('a'),
      createRecord('b', { outcome: 'underage' }),
      createRecord('c', { decision: 'denied' }),
      createRecord('d', { outcome: 'expired', decision: 'allowed' }),
    ]);

    expect(listIds(history, filter)).toEqual(expectedIds);
  });

  it('has no next page after exactly 50 records', () => {
    const { history } = createHistory(createRecords('a', 50));

    const page = history.getRecordPage(createQuery());

    expect(page.records).toHaveLength(50);
    expect(page.nextCursor).toBeNull();
  });

  it('continues in the previous day after a day of exactly 50 records', () => {
    const { history } = createHistory([
      ...createRecords('old', 2, { localDay: '2027-01-02' }),
      ...createRecords('new', 50),
    ]);
    const cursor = history.getRecordPage(createQuery()).nextCursor;

    const { records } = history.getRecordPage({ ...createQuery(), cursor });

    expect(records.map(record => record.id)).toEqual(['old1', 'old0']);
  });

  it('starts the previous day at its last record when a page spans days', () => {
    const { history } = createHistory([
      ...createRecords('old', 2, { localDay: '2027-01-09' }),
      ...createRecords('new', 51),
    ]);

    expect(listIds(history).slice(50)).toEqual(['new0', 'old1', 'old0']);
  });

  it('repeats no record when one is saved between two pages', () => {
    const { history } = createHistory(createRecords('a', 52));
    const cursor = history.getRecordPage(createQuery()).nextCursor;

    history.saveRecord(createRecord('b'));
    const { records } = history.getRecordPage({ ...createQuery(), cursor });

    expect(records.map(record => record.id)).toEqual(['a1', 'a0']);
  });

  it('returns an empty last page for a cursor from before a clear', () => {
    const { history } = createHistory(createRecords('a', 51));
    const cursor = history.getRecordPage(createQuery()).nextCursor;

    history.clear();

    expect(history.getRecordPage({ ...createQuery(), cursor })).toEqual({
      records: [],
      nextCursor: null,
    });
  });
});
