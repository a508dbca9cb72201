export { createCsv } from './csv';
export { getExportFileName, type ExportFormat } from './file-name';
export { createReportSummary, type ReportRange } from './report-summary';
