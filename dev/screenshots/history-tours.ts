import type { TourDriver } from './tour';

export async function tourCheck(app: TourDriver): Promise<void> {
  await app.clickControl('Load sample history');
  await app.capture('check');
  await app.press('lastCheck.change');
  await app.capture('change-decision');
  await app.press('common.cancel');
}

export async function tourEmptyFilter(app: TourDriver): Promise<void> {
  await app.press('tabs.Reports', 'tab');
  await app.press('reports.filters.denied', 'radio');
  await app.scrollToText('reports.emptyFilter.text');
  await app.capture('reports-empty-filter');
  await app.press('tabs.Check', 'tab');
}

export async function tourReports(app: TourDriver): Promise<void> {
  await app.press('tabs.Reports', 'tab');
  await app.capture('reports-today');
  await app.press('reports.ranges.month', 'radio');
  await app.capture('reports-month');
  await app.press('reports.ranges.week', 'radio');
  await app.capture('reports-week');
  await app.scrollToText('reports.checks');
  await app.capture('reports-records');
  await app.press('reports.export');
  await app.capture('export');
  await app.clickControl('Fail sharing');
  await app.press('export.csv.title');
  await app.capture('export-failed');
  await app.clickControl('Stall document rendering');
  await app.press('export.pdf.title');
  await app.capture('export-in-progress');
  await app.press('common.cancel');
}

export async function tourSettings(app: TourDriver): Promise<void> {
  await app.press('tabs.Settings', 'tab');
  await app.capture('settings');
  await app.scrollToText('settings.clearHistory');
  await app.capture('settings-end');
  for (const name of ['appearance', 'language', 'clearHistory'] as const) {
    await app.press(`settings.${name}`);
    await app.capture(`settings-${name}`);
    await app.press('common.cancel');
  }
  await app.press('settings.notice');
  await app.capture('settings-notice');
  await app.press('common.back');
  await app.press('tabs.Check', 'tab');
}

export async function tourClockWarning(app: TourDriver): Promise<void> {
  await app.page.clock.setSystemTime('2025-06-01T12:00:00');
  await app.page.reload();
  await app.capture('check-clock-warning');
}
