import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ChipGroup,
  layoutStyles,
  Screen,
  SegmentedControl,
  StateMessage,
  Typography,
} from '../../components';
import { useCurrentDate, useHistoryRevision, useServices } from '../../hooks';
import { countTotal } from '../../services/history';
import { createReportSummary, type ReportRange } from '../../services/report';
import { SPACING } from '../../themes';
import type { RecordFilter } from '../../types';
import { ActivityCharts } from './ActivityCharts';
import { ExportButton } from './ExportButton';
import { RecordList } from './RecordList';
import { SummaryTiles } from './SummaryTiles';

const RANGES: ReportRange[] = ['today', 'week', 'month'];
const FILTERS: RecordFilter[] = ['all', 'passed', 'denied'];

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const { history } = useServices();
  const currentDate = useCurrentDate();
  const revision = useHistoryRevision();
  const [range, setRange] = useState<ReportRange>('today');
  const [filter, setFilter] = useState<RecordFilter>('all');

  const summary = createReportSummary(history, range, currentDate);
  const { rangeStart, rangeEnd, totals } = summary;
  const hasChecks = countTotal(totals) > 0;

  const header = (
    <View style={styles.header}>
      <View style={layoutStyles.spread}>
        <Typography role="heading" variant="title">
          {t('tabs.Reports')}
        </Typography>
        <ExportButton summary={summary} />
      </View>
      <SegmentedControl
        label={t('reports.period')}
        options={RANGES}
        selected={range}
        getOptionLabel={option => t(`reports.ranges.${option}`)}
        onSelect={setRange}
      />
      <SummaryTiles totals={totals} />
      {hasChecks && (
        <>
          <ActivityCharts perDay={summary.perDay} />
          <View style={layoutStyles.spread}>
            <Typography role="heading" weight="bold">
              {t('reports.checks')}
            </Typography>
            <ChipGroup
              label={t('reports.checks')}
              options={FILTERS}
              selected={filter}
              getOptionLabel={option => t(`reports.filters.${option}`)}
              onSelect={setFilter}
            />
          </View>
        </>
      )}
    </View>
  );

  const emptyMessage =
    hasChecks && filter !== 'all' ? (
      <StateMessage
        icon={ListFilter}
        title={t(`reports.emptyFilter.${filter}`)}
        text={t('reports.emptyFilter.text')}
      />
    ) : (
      <StateMessage
        icon={ClipboardList}
        title={t('reports.empty.title')}
        text={t('reports.empty.text')}
      />
    );

  return (
    <Screen isTab>
      <RecordList
        query={{ rangeStart, rangeEnd, filter }}
        revision={revision}
        header={header}
        emptyMessage={emptyMessage}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap },
});
