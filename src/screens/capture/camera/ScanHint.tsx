import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../../components';
import { DARK_COLORS, RADIUS, SPACING } from '../../../themes';

interface ScanHintProps {
  text: string;
  icon?: LucideIcon;
  isWarning?: boolean;
}

export function ScanHint({
  text,
  icon: Icon,
  isWarning = false,
}: ScanHintProps): ReactElement {
  const color = isWarning ? DARK_COLORS.amber : DARK_COLORS.text;
  return (
    <View style={[styles.hint, isWarning && styles.warning]}>
      {Icon && <Icon size={20} color={color} />}
      <Typography
        variant="control"
        weight={isWarning ? 'bold' : 'medium'}
        color={color}
        isCentered={!Icon}
      >
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.card,
    backgroundColor: 'rgba(0, 0, 0, 0.82)',
  },
  warning: { borderWidth: 1.5, borderColor: DARK_COLORS.amber },
});
