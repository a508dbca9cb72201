import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles, Typography } from '../../../components';
import { useIsTextLarge } from '../../../hooks';
import { SPACING, useTheme } from '../../../themes';

export interface RowLayoutProps {
  icon: LucideIcon;
  label: string;
  description?: string;
  color?: string;
  /** The row's control or value, which moves below a label that needs the width. */
  children?: ReactNode;
}

export function RowLayout({
  icon: Icon,
  label,
  description,
  color,
  children,
}: RowLayoutProps): ReactElement {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[layoutStyles.spread, styles.row]}>
      <View
        style={[
          layoutStyles.row,
          isTextLarge ? styles.wideLabel : styles.label,
        ]}
      >
        <Icon size={22} color={color ?? colors.text} />
        <View style={layoutStyles.fill}>
          <Typography weight="medium" color={color}>
            {label}
          </Typography>
          {description && (
            <Typography variant="caption" weight="regular" isSecondary>
              {description}
            </Typography>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignContent: 'center',
    justifyContent: 'flex-end',
    rowGap: SPACING.tiny,
    minHeight: 52,
    paddingVertical: SPACING.small,
  },
  label: { flexGrow: 1, flexBasis: 130 },
  wideLabel: { flexGrow: 1, flexBasis: '75%' },
});
