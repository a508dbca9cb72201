import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import {
  FormScrollView,
  layoutStyles,
  PillButton,
  Screen,
  StackHeader,
} from '../../components';
import { readDateTexts, toDateText } from '../../services/date-input';
import { SPACING } from '../../themes';
import { getCurrentDate } from '../../utils';
import { DateInput } from './dates/DateInput';
import { useDateForm } from './dates/useDateForm';
import { createFormDocument, useOpenResult } from './useOpenResult';

const EMPTY_TEXTS = { birthDate: '', expiryDate: '' };

export function ManualEntryScreen(): ReactElement {
  const { t } = useTranslation();
  const openResult = useOpenResult();
  const form = useDateForm(EMPTY_TEXTS);

  const checkDates = form.handleSubmit(dates =>
    openResult(createFormDocument(dates, 'manual')),
  );

  function advanceAfterBirthDate(text: string): void {
    const { birthDate } = readDateTexts(
      { ...EMPTY_TEXTS, birthDate: text },
      getCurrentDate(),
    );
    // While a month or day is being corrected, it can be one digit long.
    if (birthDate.date && text === toDateText(birthDate.date)) {
      form.setFocus('expiryDate');
    }
  }

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
        <StackHeader title={t('check.enterManually')} exit="back" />
        <FormScrollView contentStyle={[layoutStyles.content, styles.fields]}>
          <DateInput
            form={form}
            name="birthDate"
            label={t('dates.birth')}
            mark={form.readings.birthDate.date ? 'valid' : undefined}
            autoFocus
            onEdit={advanceAfterBirthDate}
            onSubmit={() => checkDates()}
          />
          <DateInput
            form={form}
            name="expiryDate"
            label={t('dates.optionalExpiry')}
            mark={form.readings.expiryDate.date ? 'valid' : undefined}
            onSubmit={() => checkDates()}
          />
        </FormScrollView>
        <View style={[layoutStyles.content, styles.footer]}>
          <PillButton
            label={t('dates.submit')}
            isDisabled={form.hasDefiniteError}
            onPress={() => checkDates()}
          />
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.small, paddingTop: SPACING.tiny },
  footer: { paddingVertical: SPACING.small },
});
