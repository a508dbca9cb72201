import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  ChangeDecisionSheet,
  LastCheckCard,
  layoutStyles,
  Logo,
  Screen,
  Typography,
} from '../../components';
import {
  useCurrentDate,
  useFormatters,
  useHistoryRevision,
  useIsAppActive,
  useIsCompact,
  useServices,
} from '../../hooks';
import { isClockBehind } from '../../services/clock';
import { SPACING } from '../../themes';
import type { CheckRecord } from '../../types';
import { CaptureTiles } from './CaptureTiles';
import { ClockWarning } from './ClockWarning';
import { CutoffCard } from './CutoffCard';
import { NoChecksCard } from './NoChecksCard';
import { ScanBarcodeButton } from './ScanBarcodeButton';

export function CheckScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { history } = useServices();
  const currentDate = useCurrentDate();
  const isCompact = useIsCompact();
  const [selectedRecord, setSelectedRecord] = useState<CheckRecord | null>(
    null,
  );
  useHistoryRevision();
  // Renders again on return from the phone's clock settings.
  useIsAppActive();

  const lastRecord = history.getLastRecord(currentDate);
  const hasClockWarning = isClockBehind(history.getLastSavedAt());
  const gap = isCompact ? SPACING.small : SPACING.gap;

  return (
    <Screen isTab>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.summary}
        contentContainerStyle={[layoutStyles.content, { gap, paddingTop: gap }]}
      >
        <View style={layoutStyles.spread}>
          <View style={layoutStyles.row}>
            <Logo size={isCompact ? 28 : 36} />
            <Typography role="heading" variant="heading">
              {t('common.appName')}
            </Typography>
          </View>
          <Typography variant="label" isSecondary>
            {formatDate(
              currentDate,
              isCompact ? 'medium' : 'mediumWithWeekday',
            )}
          </Typography>
        </View>
        {hasClockWarning && <ClockWarning currentDate={currentDate} />}
        <CutoffCard
          currentDate={currentDate}
          counts={history.getDaySummary(currentDate)}
        />
        {lastRecord ? (
          <LastCheckCard
            record={lastRecord}
            onChange={() => setSelectedRecord(lastRecord)}
          />
        ) : (
          !hasClockWarning && <NoChecksCard />
        )}
        <CaptureTiles />
      </ScrollView>
      <ScanBarcodeButton />
      {selectedRecord && (
        <ChangeDecisionSheet
          record={selectedRecord}
          onDismiss={() => setSelectedRecord(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Scrolls only when the scan button below is at its minimum height.
  summary: { flexGrow: 0 },
});
