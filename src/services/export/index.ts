export { exportReport, type ExportRequest } from './export-report';
