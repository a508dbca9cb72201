import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, Typography } from '../../../components';
import { SPACING } from '../../../themes';

interface SettingsGroupProps {
  title: string;
  /** Rows, which get a divider between them. */
  children: ReactNode;
}

export function SettingsGroup({
  title,
  children,
}: SettingsGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      <Typography
        role="heading"
        variant="label"
        weight="medium"
        isSecondary
        style={styles.title}
      >
        {title}
      </Typography>
      <Card style={styles.card}>
        {Children.map(children, (row, index) => (
          <>
            {index > 0 && <Divider />}
            {row}
          </>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  title: { paddingLeft: SPACING.tiny },
  card: { paddingVertical: 0 },
});
