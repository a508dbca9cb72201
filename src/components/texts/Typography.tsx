import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  FONT_FAMILIES,
  TEXT_VARIANTS,
  useTheme,
  type FontWeight,
  type TextVariant,
} from '../../themes';

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: string;
  isSecondary?: boolean;
  isCentered?: boolean;
  ref?: Ref<Text>;
}

export function Typography({
  variant = 'body',
  weight = TEXT_VARIANTS[variant].weight,
  color,
  isSecondary = false,
  isCentered = false,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const { colors } = useTheme();
  const { fontSize, lineHeight, maxScale } = TEXT_VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[
        styles.text,
        isCentered && styles.centered,
        {
          fontSize,
          lineHeight,
          fontFamily: FONT_FAMILIES[weight],
          color: color ?? (isSecondary ? colors.secondaryText : colors.text),
        },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
