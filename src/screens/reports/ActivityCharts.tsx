import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks';
import { countTotal } from '../../services/history';
import type { DaySummary } from '../../types';
import { BarChart, type BarRow } from './BarChart';

const DAYS_IN_WEEK = 7;

interface ActivityChartsProps {
  perDay: DaySummary[];
}

/** Bars per day, newest first, and per hour when the range is one day. */
export function ActivityCharts({ perDay }: ActivityChartsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatHour } = useFormatters();

  const dayRows = [...perDay].reverse().map(
    (summary): BarRow => ({
      label:
        perDay.length > DAYS_IN_WEEK
          ? formatDate(summary.day, 'monthDay')
          : `${formatDate(summary.day, 'weekday')} ${Number(
              summary.day.slice(-2),
            )}`,
      spokenLabel: formatDate(summary.day, 'long'),
      counts: summary,
    }),
  );

  const perHour = perDay.length === 1 ? perDay[0]?.perHour ?? [] : [];
  const hourRows = perHour
    .map((counts, hour): BarRow => ({ label: formatHour(hour), counts }))
    .filter(({ counts }) => countTotal(counts) > 0)
    .reverse();

  return (
    <>
      <BarChart title={t('reports.byDay')} rows={dayRows} />
      {hourRows.length > 0 && (
        <BarChart title={t('reports.byHour')} rows={hourRows} />
      )}
    </>
  );
}
