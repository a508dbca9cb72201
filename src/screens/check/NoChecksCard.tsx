import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, layoutStyles, Typography } from '../../components';
import { SPACING, useTheme } from '../../themes';

export function NoChecksCard(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card accessible style={[layoutStyles.row, styles.card]}>
      <ClipboardList size={26} color={colors.secondaryText} />
      <View style={layoutStyles.fill}>
        <Typography weight="medium">{t('check.noChecks.title')}</Typography>
        <Typography variant="label" isSecondary>
          {t('check.noChecks.text')}
        </Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 64, paddingVertical: SPACING.small },
});
