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
  const columns = Children.toArray(children);
  // Just under 100% in total, so that rounding cannot wrap the last column.
  const minWidth = `${99.8 / columns.length}%` as const;
  return (
    <View style={[styles.row, { margin: -gap / 2 }]}>
      {columns.map((child, index) => (
        <View
          key={index}
          style={[styles.column, { minWidth, padding: gap / 2 }]}
        >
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
