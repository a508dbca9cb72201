import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZES, SPACING, useTheme } from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { layoutStyles } from '../containers/layout-styles';
import type { ChoiceProps } from '../inputs/choice';
import { InlineAlert } from '../messages/InlineAlert';
import { Typography } from '../texts/Typography';
import { ModalSheet } from './ModalSheet';

interface PickerSheetProps<Value> extends ChoiceProps<Value> {
  subtitle?: string;
  errorMessage?: string;
  onDismiss: () => void;
}

export function PickerSheet<Value extends string>({
  label,
  subtitle,
  errorMessage,
  options,
  selected,
  getOptionLabel,
  onSelect,
  onDismiss,
}: PickerSheetProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <ModalSheet title={label} subtitle={subtitle} onDismiss={onDismiss}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map(option => {
          const isSelected = option === selected;
          return (
            <Touchable
              key={option}
              role="radio"
              label={getOptionLabel(option)}
              aria-checked={isSelected}
              onPress={() => onSelect(option)}
              style={[
                layoutStyles.row,
                styles.option,
                { borderColor: isSelected ? colors.green : colors.border },
              ]}
            >
              <Typography
                variant="button"
                weight={isSelected ? 'bold' : 'medium'}
                style={layoutStyles.fill}
              >
                {getOptionLabel(option)}
              </Typography>
              {isSelected && <Check size={22} color={colors.green} />}
            </Touchable>
          );
        })}
      </View>
      {errorMessage && <InlineAlert message={errorMessage} />}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.small },
  option: {
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.inner,
    borderWidth: 1.5,
    borderRadius: RADIUS.card,
  },
});
