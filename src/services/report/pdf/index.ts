import type { TFunction } from 'i18next';
import { LOGO_SVG } from '../../../constants';
import type { Formatters } from '../../../i18n';
import type { CheckCounts, ReportSummary } from '../../../types';
import { countTotal } from '../../history';
import { renderChart } from './chart';
import { escapeHtml, renderText } from './html';
import { PDF_STYLES } from './styles';

const COUNT_NAMES = [
  'total',
  'passed',
  'denied',
  'underage',
  'expired',
  'noExpiry',
] as const;

/** A longer table gets smaller text and rows, so that 30 days fit one page. */
const MAX_REGULAR_ROW_COUNT = 14;

type CountName = (typeof COUNT_NAMES)[number];

export interface PdfLocale {
  t: TFunction;
  formatters: Formatters;
  language: string;
}

function getCount(counts: CheckCounts, name: CountName): number {
  return name === 'total' ? countTotal(counts) : counts[name];
}

function renderTotals(
  { totals }: ReportSummary,
  { t, formatters }: PdfLocale,
): string {
  const tiles = COUNT_NAMES.map(
    name => `<div class="tile">
${renderText('b', formatters.formatNumber(getCount(totals, name)), name)}
${renderText('span', t(`reports.counts.${name}`))}
</div>`,
  );
  const overriddenText = t('reports.overridden', { count: totals.overridden });
  return `<div class="tiles">${tiles.join('')}</div>
${totals.overridden > 0 ? renderText('p', overriddenText, 'overridden') : ''}`;
}

/** One day is charted by hour, a longer period by day. */
function renderActivity(
  { perDay }: ReportSummary,
  { t, formatters }: PdfLocale,
): string {
  const perHour = perDay.length === 1 ? perDay[0]?.perHour : undefined;
  const columns =
    perHour?.map((counts, hour) => ({
      label: formatters.formatHour(hour),
      counts,
    })) ??
    perDay.map(counts => ({
      label: formatters.formatDate(counts.day, 'monthDay'),
      counts,
    }));
  const chart = renderChart(
    columns.map(column => ({
      ...column,
      totalText: formatters.formatNumber(countTotal(column.counts)),
    })),
  );
  return `<div class="chart-title">
${renderText('h2', t(perHour ? 'reports.byHour' : 'reports.byDay'))}
${renderText('span', `■ ${t('reports.counts.passed')}`, 'passed')}
${renderText('span', `■ ${t('reports.counts.denied')}`, 'denied')}
</div>
${chart}`;
}

function renderTable(
  { perDay, totals }: ReportSummary,
  { t, formatters }: PdfLocale,
): string {
  function renderRow(tag: string, label: string, counts: CheckCounts): string {
    const texts = COUNT_NAMES.map(name =>
      formatters.formatNumber(getCount(counts, name)),
    );
    return [label, ...texts].map(text => renderText(tag, text)).join('');
  }
  const headings = [
    t('pdf.day'),
    ...COUNT_NAMES.map(name => t(`reports.counts.${name}`)),
  ];
  const rows = perDay.map(
    summary =>
      `<tr>${renderRow(
        'td',
        formatters.formatDate(summary.day, 'mediumWithWeekday'),
        summary,
      )}</tr>`,
  );
  return `<table>
<thead><tr>${headings
    .map(heading => renderText('th', heading))
    .join('')}</tr></thead>
<tbody>${rows.join('\n')}
<tr class="sum">${renderRow(
    'th',
    t('reports.counts.total'),
    totals,
  )}</tr></tbody>
</table>`;
}

/** Returns the HTML of a one-page report that holds counts only. */
export function createPdfHtml(
  summary: ReportSummary,
  locale: PdfLocale,
): string {
  const { t, formatters, language } = locale;
  const period = formatters.formatPeriod(summary.rangeStart, summary.rangeEnd);
  const isDense = summary.perDay.length > MAX_REGULAR_ROW_COUNT;
  return `<!DOCTYPE html>
<html lang="${escapeHtml(language)}">
<head>
<meta charset="utf-8">
<title>${escapeHtml(t('pdf.title'))}</title>
<style>${PDF_STYLES}</style>
</head>
<body class="${isDense ? 'dense' : ''}">
<header>
${LOGO_SVG}
<div>${renderText('h1', t('pdf.title'))}${renderText(
    'p',
    period,
    'period',
  )}</div>
${renderText('b', t('common.appName'), 'brand')}
</header>
${renderTotals(summary, locale)}
${renderActivity(summary, locale)}
${renderTable(summary, locale)}
<footer>${renderText('p', t('pdf.definitions'))}${renderText(
    'p',
    t('pdf.limits'),
  )}</footer>
</body>
</html>`;
}
