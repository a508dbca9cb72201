import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipGroup } from '../../../components';
import { useFormatters } from '../../../hooks';
import {
  isAmbiguous,
  isUnconfirmed,
  toDateText,
  type DateFieldName,
} from '../../../services/date-input';
import type { DateField } from '../../../types';
import { Checkbox } from './Checkbox';
import { DateInput } from './DateInput';
import type { DateForm } from './useDateForm';

const NO_EXPIRY = 'none';

interface ScannedDateFieldProps {
  form: DateForm;
  name: DateFieldName;
  field: DateField;
  isAcknowledged: boolean;
  onAcknowledge: (isAcknowledged: boolean) => void;
}

/** A date input with the checkbox or the chips that a doubtful scan needs. */
export function ScannedDateField({
  form,
  name,
  field,
  isAcknowledged,
  onAcknowledge,
}: ScannedDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { date } = form.readings[name];
  const isExpiry = name === 'expiryDate';
  const label = t(isExpiry ? 'dates.expiry' : 'dates.birth');
  const hasCheckbox = isUnconfirmed(field, date);

  function selectOption(option: string): void {
    form.setValue(name, toDateText(option === NO_EXPIRY ? null : option));
    onAcknowledge(option === NO_EXPIRY);
  }

  function getEmptyHint(): string | undefined {
    if (isAmbiguous(field)) {
      return isAcknowledged ? undefined : t('confirm.choose');
    }
    return isExpiry && !field.value ? t('confirm.expiryMissing') : undefined;
  }

  return (
    <View>
      <DateInput
        form={form}
        name={name}
        label={label}
        emptyHint={getEmptyHint()}
        mark={hasCheckbox && !isAcknowledged ? 'unconfirmed' : undefined}
        onEdit={() => onAcknowledge(false)}
      >
        {isAmbiguous(field) && (
          <ChipGroup
            label={t('confirm.choose')}
            options={
              isExpiry ? [...field.candidates, NO_EXPIRY] : field.candidates
            }
            selected={isAcknowledged ? NO_EXPIRY : date}
            getOptionLabel={option =>
              option === NO_EXPIRY
                ? t('confirm.noExpiry')
                : formatDate(option, 'medium')
            }
            onSelect={selectOption}
          />
        )}
      </DateInput>
      {hasCheckbox && (
        <Checkbox
          label={t('confirm.matches')}
          hint={label}
          isChecked={isAcknowledged}
          onChange={onAcknowledge}
        />
      )}
    </View>
  );
}
