import path from 'node:path';
import type { Browser } from 'playwright-core';
import { LANGUAGES } from '../../src/constants';
import { createFormatters, createI18n } from '../../src/i18n';
import { createHistoryStore } from '../../src/services/history';
import { createReportSummary } from '../../src/services/report';
import { createPdfHtml } from '../../src/services/report/pdf';
import { getCurrentDate } from '../../src/utils';
import { createFakeStorage } from '../../test/fakes/storage';
import { loadSampleHistory } from '../sample-history';

/** Prints the summary of the sample history for each range and language. */
export async function renderPdfs(
  browser: Browser,
  outputDirectory: string,
): Promise<void> {
  const history = createHistoryStore(createFakeStorage());
  loadSampleHistory(history);
  const page = await browser.newPage();
  for (const language of LANGUAGES) {
    for (const range of ['today', 'week', 'month'] as const) {
      const summary = createReportSummary(history, range, getCurrentDate());
      await page.setContent(
        createPdfHtml(summary, {
          t: createI18n(language).t,
          formatters: createFormatters(language, false),
          language,
        }),
      );
      await page.pdf({
        path: path.join(outputDirectory, `${language}-${range}.pdf`),
        preferCSSPageSize: true,
      });
    }
  }
}
