import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters, useServices } from '../../hooks';
import { exportReport } from '../../services/export';
import {
  createCsv,
  getExportFileName,
  type ExportFormat,
} from '../../services/report';
import { createPdfHtml } from '../../services/report/pdf';
import type { ReportSummary } from '../../types';

interface ReportExport {
  /** The format whose file is being written. */
  pendingFormat: ExportFormat | null;
  hasFailed: boolean;
  startExport: (format: ExportFormat) => void;
}

export function useReportExport(
  summary: ReportSummary,
  onShared: () => void,
): ReportExport {
  const { t, i18n } = useTranslation();
  const formatters = useFormatters();
  const services = useServices();
  const [pendingFormat, setPendingFormat] = useState<ExportFormat | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const abortRef = useRef<AbortController>(null);

  // Closing the sheet cancels the export before the share sheet can open.
  useEffect(() => () => abortRef.current?.abort(), []);

  async function startExport(format: ExportFormat): Promise<void> {
    const controller = new AbortController();
    abortRef.current = controller;
    setPendingFormat(format);
    setHasFailed(false);
    try {
      await exportReport(services, {
        format,
        fileName: getExportFileName(summary, format),
        contents:
          format === 'csv'
            ? createCsv(summary)
            : createPdfHtml(summary, {
                t,
                formatters,
                language: i18n.language,
              }),
        signal: controller.signal,
        onFileReady: () => setPendingFormat(null),
      });
      if (!controller.signal.aborted) {
        onShared();
      }
    } catch {
      setPendingFormat(null);
      setHasFailed(true);
    }
  }

  return { pendingFormat, hasFailed, startExport };
}
