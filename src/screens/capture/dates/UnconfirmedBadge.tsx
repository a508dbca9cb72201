import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../../components';
import { useTheme } from '../../../themes';

export function UnconfirmedBadge(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.badge}>
      <TriangleAlert size={16} color={colors.amber} />
      <Typography variant="label" weight="bold" color={colors.amber}>
        {t('confirm.unconfirmed')}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
