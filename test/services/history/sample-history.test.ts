import { countTotal } from '../../../src/services/history';
import {
  generateHistory,
  loadSampleHistory,
} from '../../../dev/sample-history';
import { createReportSummary } from '../../../src/services/report';
import { createHistory, DAY } from '../../fixtures/history';

afterEach(() => {
  jest.useRealTimers();
});

describe('generateHistory', () => {
  it('saves the requested number of records on each day', () => {
    const { history } = createHistory();

    generateHistory(history, { lastDay: DAY, dayCount: 3, recordsPerDay: 40 });

    const { perDay } = createReportSummary(history, 'week', DAY);
    expect(perDay.map(countTotal)).toEqual([0, 0, 0, 0, 40, 40, 40]);
  });
});

describe('loadSampleHistory', () => {
  it('saves nothing later than the current time', () => {
    jest.useFakeTimers({ now: new Date('2027-01-09T20:00:00-05:00') });
    const { history } = createHistory();

    loadSampleHistory(history);

    expect(history.getLastSavedAt()).toMatch(/^2027-01-09T19:/);
  });
});
