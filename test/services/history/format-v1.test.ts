import { createHistoryStore } from '../../../src/services/history';
import { createReportSummary } from '../../../src/services/report';
import { createFakeStorage } from '../../fakes/storage';
import { createRecord, listIds, readAllPages } from '../../fixtures/history';
// Phones hold data in this format, so the file must never change.
import contents from '../../fixtures/history-v1.json';

function openFixture() {
  return createHistoryStore(createFakeStorage(contents));
}

describe('stored data of format version 1', () => {
  it('lists every record with its fields', () => {
    expect(readAllPages(openFixture())).toEqual([
      {
        id: 'b8Pn2Ky-Ua7Fr3Xe9Ml_G',
        createdAt: '2027-01-01T01:15:42.007-05:00',
        localDay: '2027-01-01',
        method: 'passport',
        outcome: 'pass',
        expiryDetected: true,
        decision: 'denied',
        editedDates: false,
      },
      {
        id: 'Tq4_mE6uJx0Dg5Wv1oZiC',
        createdAt: '2026-12-31T23:59:59.999-05:00',
        localDay: '2026-12-31',
        method: 'manual',
        outcome: 'underage',
        expiryDetected: false,
        decision: 'none',
        editedDates: false,
      },
      {
        id: 'k3Lw9pQz7Rb-Yc2Nf8HsA',
        createdAt: '2026-12-31T22:40:00.500-05:00',
        localDay: '2026-12-31',
        method: 'front',
        outcome: 'expired',
        expiryDetected: true,
        decision: 'allowed',
        editedDates: true,
      },
      {
        id: 'V1StGXR8_Z5jdHi6B-myT',
        createdAt: '2026-12-31T21:05:10.120-05:00',
        localDay: '2026-12-31',
        method: 'barcode',
        outcome: 'pass',
        expiryDetected: true,
        decision: 'allowed',
        editedDates: false,
      },
    ]);
  });

  it('gives the totals of its summarized day and its stale day', () => {
    const summary = createReportSummary(openFixture(), 'week', '2027-01-01');

    expect(summary.totals).toEqual({
      passed: 2,
      denied: 2,
      underage: 1,
      expired: 1,
      noExpiry: 1,
      overridden: 1,
    });
  });

  it('gives the counts per hour', () => {
    const { perHour } = openFixture().getDaySummary('2026-12-31');

    expect(perHour.slice(21)).toEqual([
      { passed: 1, denied: 0 },
      { passed: 1, denied: 0 },
      { passed: 0, denied: 1 },
    ]);
  });

  it('gives the time of the last save', () => {
    expect(openFixture().getLastSavedAt()).toBe(
      '2027-01-01T01:15:42.007-05:00',
    );
  });

  it('accepts a new record after the stored ones', () => {
    const history = openFixture();

    history.saveRecord(createRecord('new', { localDay: '2026-12-31' }));

    expect(listIds(history, 'passed')).toEqual([
      'new',
      'k3Lw9pQz7Rb-Yc2Nf8HsA',
      'V1StGXR8_Z5jdHi6B-myT',
    ]);
  });

  it('is deleted by a clear', () => {
    const storage = createFakeStorage(contents);

    createHistoryStore(storage).clear();

    expect(storage.dumpContents()).toEqual({});
  });
});
