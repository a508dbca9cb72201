import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles, Touchable, Typography } from '../../../components';
import { SIZES, SPACING, useTheme } from '../../../themes';

interface CheckboxProps {
  label: string;
  hint: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({
  label,
  hint,
  isChecked,
  onChange,
}: CheckboxProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="checkbox"
      label={label}
      accessibilityHint={hint}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[layoutStyles.row, styles.checkbox]}
    >
      <View
        style={[
          styles.box,
          isChecked
            ? { borderColor: colors.primary, backgroundColor: colors.primary }
            : { borderColor: colors.amber },
        ]}
      >
        {isChecked && (
          <Check size={18} strokeWidth={3} color={colors.onPrimary} />
        )}
      </View>
      <Typography weight="medium">{label}</Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: { minHeight: SIZES.touchTarget },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 28,
    height: 28,
    borderWidth: 2,
    borderRadius: SPACING.small,
  },
});
