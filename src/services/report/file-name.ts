import type { ReportSummary } from '../../types';

export type ExportFormat = 'pdf' | 'csv';

export function getExportFileName(
  { rangeStart, rangeEnd }: ReportSummary,
  format: ExportFormat,
): string {
  return `age-check-summary-${rangeStart}-${rangeEnd}.${format}`;
}
