import { createFormatters, createI18n } from '../../src/i18n';
import { createHistoryStore } from '../../src/services/history';
import {
  createReportSummary,
  type ReportRange,
} from '../../src/services/report';
import { createPdfHtml } from '../../src/services/report/pdf';
import type { Language } from '../../src/types';
import { getCurrentDate } from '../../src/utils';
import { createFakeStorage } from '../../test/fakes/storage';
import { loadSampleHistory } from '../sample-history';

export function createSamplePdfHtml(
  range: ReportRange,
  language: Language,
): string {
  const history = createHistoryStore(createFakeStorage());
  loadSampleHistory(history);
  return createPdfHtml(createReportSummary(history, range, getCurrentDate()), {
    t: createI18n(language).t,
    formatters: createFormatters(language, false),
    language,
  });
}
