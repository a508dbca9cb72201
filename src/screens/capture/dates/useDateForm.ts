import {
  useForm,
  useWatch,
  type ResolverResult,
  type UseFormReturn,
} from 'react-hook-form';
import { useCurrentDate } from '../../../hooks';
import {
  readDateTexts,
  type DateFieldName,
  type DateReading,
  type DateTexts,
} from '../../../services/date-input';
import type { DocumentDates } from '../../../types';
import { getCurrentDate } from '../../../utils';

export interface DateForm
  extends Pick<
    UseFormReturn<DateTexts, unknown, DocumentDates>,
    'control' | 'handleSubmit' | 'setFocus' | 'setValue'
  > {
  readings: Record<DateFieldName, DateReading>;
  /** A field has an error that more digits cannot resolve. */
  hasDefiniteError: boolean;
}

function resolveDates(
  texts: DateTexts,
): ResolverResult<DateTexts, DocumentDates> {
  const { birthDate, expiryDate } = readDateTexts(texts, getCurrentDate());
  if (birthDate.date && !expiryDate.error) {
    return {
      values: { birthDate: birthDate.date, expiryDate: expiryDate.date },
      errors: {},
    };
  }
  const invalidField = birthDate.error ? 'birthDate' : 'expiryDate';
  return { values: {}, errors: { [invalidField]: { type: 'validate' } } };
}

/** The two date fields of Manual entry and of the confirm sheet. */
export function useDateForm(defaultValues: DateTexts): DateForm {
  const currentDate = useCurrentDate();
  const { control, handleSubmit, setFocus, setValue } = useForm({
    defaultValues,
    resolver: resolveDates,
  });
  const [birthDate, expiryDate] = useWatch({
    control,
    name: ['birthDate', 'expiryDate'],
  });
  const readings = readDateTexts({ birthDate, expiryDate }, currentDate);
  return {
    control,
    handleSubmit,
    setFocus,
    setValue,
    readings,
    hasDefiniteError: Object.values(readings).some(
      ({ error }) => error !== null && !error.isPending,
    ),
  };
}
