import type { HistoryStore } from '../../../src/services/history';
import { createHistory, createRecord } from '../../fixtures/history';

describe('subscribe', () => {
  it.each<[string, (history: HistoryStore) => void]>([
    ['a save', history => history.saveRecord(createRecord('b'))],
    [
      'a decision change',
      history => history.changeDecision(createRecord('a'), 'denied'),
    ],
    ['a clear', history => history.clear()],
  ])('calls the listener with a new revision after %s', (_, changeHistory) => {
    const { history } = createHistory([createRecord('a')]);
    const revisions: number[] = [];
    history.subscribe(() => revisions.push(history.getRevision()));

    changeHistory(history);

    expect(revisions).toEqual([2]);
  });

  it('calls the listener after a failed clear, which may have deleted days', () => {
    const { history, storage } = createHistory([createRecord('a')]);
    const listener = jest.fn();
    history.subscribe(listener);
    storage.failWritesWhere(writeIndex => writeIndex === 1);

    expect(history.clear).toThrow();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not call a removed listener', () => {
    const { history } = createHistory();
    const listener = jest.fn();
    const unsubscribe = history.subscribe(listener);

    unsubscribe();
    history.saveRecord(createRecord('a'));

    expect(listener).not.toHaveBeenCalled();
  });
});
