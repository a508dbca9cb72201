import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACING, useTheme } from '../../themes';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.card }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.inner, borderRadius: RADIUS.card },
});
