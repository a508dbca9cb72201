import type { DaySummary, ReportSummary } from '../../types';

const COLUMNS: { header: string; field: keyof DaySummary }[] = [
  { header: 'day', field: 'day' },
  { header: 'passed', field: 'passed' },
  { header: 'denied', field: 'denied' },
  { header: 'underage', field: 'underage' },
  { header: 'expired', field: 'expired' },
  { header: 'no_expiry', field: 'noExpiry' },
];

/** Every cell is an ISO date or an integer, so none needs quoting. */
export function createCsv(summary: ReportSummary): string {
  const rows = [
    COLUMNS.map(column => column.header),
    ...summary.perDay.map(day => COLUMNS.map(column => day[column.field])),
  ];
  return rows.map(cells => `${cells.join(',')}\r\n`).join('');
}
