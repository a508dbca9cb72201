import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../themes';

interface ColumnsProps {
  gap?: number;
  children: ReactNode;
}

/** Columns of equal width that wrap when long or enlarged text needs more. */
export function Columns({
  gap = SPACING.gap,
  children,
}: ColumnsProps): ReactElement {
  const minWidth = `${Math.floor(100 / Children.count(children))}%` as const;
  return (
    <View style={[styles.row, { margin: -gap / 2 }]}>
      {Children.map(children, child => (
        <View style={[styles.column, { minWidth, padding: gap / 2 }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, maxWidth: '100%' },
});
