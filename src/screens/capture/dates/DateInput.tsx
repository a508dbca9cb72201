import Check from 'lucide-react-native/icons/check';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import {
  layoutStyles,
  Typography,
  useFieldRevealer,
} from '../../../components';
import { useAnnouncement, useFormatters, useIsCompact } from '../../../hooks';
import { maskDateEdit, type DateFieldName } from '../../../services/date-input';
import {
  FONT_FAMILIES,
  RADIUS,
  SIZES,
  SPACING,
  TEXT_VARIANTS,
  useTheme,
} from '../../../themes';
import { UnconfirmedBadge } from './UnconfirmedBadge';
import type { DateForm } from './useDateForm';

const MAX_TEXT_LENGTH = 32;
const { fontSize, maxScale } = TEXT_VARIANTS.title;

/** Keeps the keyboard and autofill services from learning or offering dates. */
const PRIVATE_INPUT_PROPS = {
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
  spellCheck: false,
  textContentType: 'none',
} as const;

interface DateInputProps {
  form: DateForm;
  name: DateFieldName;
  label: string;
  /** Shown below the field while it is empty. */
  emptyHint?: string;
  /** `unconfirmed` marks the date as doubtful; `valid` gives it a check mark. */
  mark?: 'valid' | 'unconfirmed';
  autoFocus?: boolean;
  onEdit?: (text: string) => void;
  onSubmit?: () => void;
  /** Shown between the label and the field. */
  children?: ReactNode;
}

export function DateInput({
  form,
  name,
  label,
  emptyHint,
  mark,
  autoFocus,
  onEdit,
  onSubmit,
  children,
}: DateInputProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { formatDate } = useFormatters();
  const isCompact = useIsCompact();
  const revealField = useFieldRevealer();
  const containerRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);
  const { field, formState } = useController({ control: form.control, name });
  const { date, error } = form.readings[name];

  const isLeftUnfinished = !isFocused && field.value !== '';
  const errorMessage =
    error && (!error.isPending || isLeftUnfinished || formState.isSubmitted)
      ? t(`dates.errors.${error.code}`, {
          month: error.month && formatDate(error.month.firstDay, 'longMonth'),
          dayCount: error.month?.dayCount,
        })
      : null;
  const hint =
    field.value === '' ? emptyHint : date && formatDate(date, 'long');
  useAnnouncement(errorMessage);

  function getBorderColor(): string {
    if (errorMessage) {
      return colors.red;
    }
    if (mark === 'unconfirmed') {
      return colors.amber;
    }
    return isFocused ? colors.green : colors.border;
  }

  function changeText(editedText: string): void {
    const text = maskDateEdit(field.value, editedText);
    field.onChange(text);
    onEdit?.(text);
  }

  function handleFocus(): void {
    setIsFocused(true);
    revealField(containerRef.current);
  }

  return (
    <View ref={containerRef} collapsable={false} style={styles.container}>
      <View style={layoutStyles.spread}>
        <Typography variant="label" weight="medium" isSecondary>
          {label}
        </Typography>
        {mark === 'unconfirmed' && <UnconfirmedBadge />}
      </View>
      {children}
      <View
        style={[
          styles.box,
          { backgroundColor: colors.card, borderColor: getBorderColor() },
        ]}
      >
        <TextInput
          {...PRIVATE_INPUT_PROPS}
          ref={field.ref}
          aria-label={label}
          accessibilityHint={errorMessage ?? undefined}
          value={field.value}
          placeholder={t('dates.placeholder')}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          keyboardType="number-pad"
          maxLength={MAX_TEXT_LENGTH}
          maxFontSizeMultiplier={maxScale}
          autoFocus={autoFocus}
          onChangeText={changeText}
          onFocus={handleFocus}
          onBlur={() => setIsFocused(false)}
          onSubmitEditing={onSubmit}
          style={[
            styles.input,
            isCompact && styles.compactInput,
            field.value === '' && styles.placeholder,
            { color: colors.text },
          ]}
        />
        {mark === 'valid' && <Check size={24} color={colors.green} />}
      </View>
      <Typography
        variant="label"
        role={errorMessage ? 'alert' : undefined}
        color={errorMessage ? colors.red : colors.secondaryText}
        style={styles.message}
      >
        {errorMessage ?? hint}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.tiny },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.gap,
    borderWidth: 2,
    borderRadius: RADIUS.input,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.button,
    paddingLeft: SPACING.inner,
    paddingVertical: 0,
    fontSize,
    fontFamily: FONT_FAMILIES.bold,
  },
  compactInput: { minHeight: SIZES.touchTarget },
  placeholder: { fontFamily: FONT_FAMILIES.regular },
  // Reserves a line, so that the next field does not move while typing.
  message: { minHeight: TEXT_VARIANTS.label.lineHeight },
});
