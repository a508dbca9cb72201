import { createFormatters, createI18n } from '../../../src/i18n';
import { createReportSummary } from '../../../src/services/report';
import { createPdfHtml } from '../../../src/services/report/pdf';
import { createHistory, createRecord, DAY } from '../../fixtures/history';

const RECORDS = [
  createRecord('a', { localDay: '2027-01-09' }),
  createRecord('b', { expiryDetected: false }),
  createRecord('c', { outcome: 'underage' }),
  createRecord('d', { outcome: 'expired', decision: 'allowed' }),
];

function createHtml({
  range = 'week',
  language = 'en',
  records = RECORDS,
  t = createI18n(language).t,
} = {}) {
  const summary = createReportSummary(
    createHistory(records).history,
    range,
    DAY,
  );
  return createPdfHtml(summary, {
    t,
    language,
    formatters: createFormatters(language, false),
  });
}

function getTableRows(html: string) {
  return [...html.matchAll(/<tr.*?<\/tr>/g)].map(([row]) =>
    [...row.matchAll(/>([^<]+)</g)].map(([, text]) => text).join('|'),
  );
}

it('names the period', () => {
  expect(createHtml()).toContain('Jan 4 – Jan 10, 2027');
});

it("ends the table with the last day's counts and the totals", () => {
  expect(getTableRows(createHtml()).slice(-2)).toEqual([
    'Sun, Jan 10, 2027|3|2|1|1|1|1',
    'Total|4|3|1|1|1|1',
  ]);
});

it('has a heading, 30 days and the totals in a 30-day table', () => {
  expect(getTableRows(createHtml({ range: 'month' }))).toHaveLength(32);
});

it('charts one day by hour', () => {
  expect(createHtml({ range: 'today' })).toContain('By hour');
});

it('says what the app does not verify', () => {
  expect(createHtml()).toContain('It does not authenticate documents');
});

it('is in the chosen language', () => {
  expect(createHtml({ language: 'es' })).toContain(
    'Resumen de verificaciones de edad',
  );
});

it('draws a chart with finite coordinates for a period with no checks', () => {
  expect(createHtml({ records: [] })).not.toMatch(/NaN|Infinity/);
});

it('writes markup in a translation as text', () => {
  const html = createHtml({ t: () => '<script>&' });

  expect(html).toContain('&lt;script&gt;&amp;');
  expect(html).not.toContain('<script>');
});
