import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZES, SPACING, useTheme } from '../../themes';
import { layoutStyles } from '../containers/layout-styles';
import { RadioGroup, type ChoiceProps } from '../inputs/RadioGroup';
import { InlineAlert } from '../messages/InlineAlert';
import { Typography } from '../texts/Typography';
import { ModalSheet } from './ModalSheet';

interface PickerSheetProps<Value> extends ChoiceProps<Value> {
  subtitle?: string;
  errorMessage?: string;
  onDismiss: () => void;
}

export function PickerSheet<Value extends string>({
  subtitle,
  errorMessage,
  onDismiss,
  ...choiceProps
}: PickerSheetProps<Value>): ReactElement {
  const { colors } = useTheme();

  function renderRow(label: string, isSelected: boolean): ReactElement {
    return (
      <View
        style={[
          layoutStyles.row,
          styles.row,
          { borderColor: isSelected ? colors.green : colors.border },
        ]}
      >
        <Typography
          variant="button"
          weight={isSelected ? 'bold' : 'medium'}
          style={layoutStyles.fill}
        >
          {label}
        </Typography>
        {isSelected && <Check size={22} color={colors.green} />}
      </View>
    );
  }

  return (
    <ModalSheet
      title={choiceProps.label}
      subtitle={subtitle}
      onDismiss={onDismiss}
    >
      <RadioGroup
        {...choiceProps}
        style={styles.options}
        optionStyle={styles.option}
        renderOption={renderRow}
      />
      {errorMessage && <InlineAlert message={errorMessage} />}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.small },
  option: { borderRadius: RADIUS.card },
  row: {
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.inner,
    borderWidth: 1.5,
    borderRadius: RADIUS.card,
  },
});
