import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks';
import { RADIUS, SIZES, SPACING, useTheme } from '../../themes';
import type { CheckRecord } from '../../types';
import { Touchable } from '../buttons/Touchable';
import { Card } from '../containers/Card';
import { layoutStyles } from '../containers/layout-styles';
import { OutcomeIcon } from '../images/OutcomeIcon';
import { Typography } from '../texts/Typography';

interface LastCheckCardProps {
  record: CheckRecord;
  /** In the scanner, an outcome color could be taken for the next result. */
  isInScanner?: boolean;
  onChange: () => void;
}

export function LastCheckCard({
  record,
  isInScanner = false,
  onChange,
}: LastCheckCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime } = useFormatters();
  return (
    <Card style={[layoutStyles.row, styles.card]}>
      {isInScanner ? (
        <RotateCcwClock size={26} color={colors.secondaryText} />
      ) : (
        <OutcomeIcon outcome={record.outcome} />
      )}
      <View style={[layoutStyles.fill, layoutStyles.spread]}>
        <View accessible style={styles.summary}>
          <Typography
            variant={isInScanner ? 'control' : 'body'}
            weight="medium"
          >
            {t(`outcome.${record.outcome}`)} ·{' '}
            {t(`decision.${record.decision}`)}
          </Typography>
          <Typography variant={isInScanner ? 'caption' : 'label'} isSecondary>
            {t(isInScanner ? 'lastCheck.previous' : 'lastCheck.last', {
              time: formatTime(record.createdAt),
            })}
          </Typography>
        </View>
        <Touchable
          label={t('lastCheck.change')}
          accessibilityHint={t('lastCheck.changeTitle')}
          onPress={onChange}
          style={styles.change}
        >
          <Typography
            variant="control"
            weight="bold"
            color={isInScanner ? colors.text : colors.green}
          >
            {t('lastCheck.change')}
          </Typography>
        </Touchable>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.small },
  summary: { flexGrow: 1, flexBasis: 130 },
  change: {
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    borderRadius: RADIUS.input,
  },
});
