import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import type { RootNavigation } from '../../navigation';
import { startCheck } from '../../redux';
import { evaluateDocument } from '../../services/age';
import { createCheckRecord } from '../../services/history';
import type { CaptureMethod, DocumentDates, ParsedDocument } from '../../types';
import { getCurrentDate } from '../../utils';

type ResultOpener = (document: ParsedDocument, editedDates?: boolean) => void;

/** Returns the document for dates that the checker typed or confirmed. */
export function createFormDocument(
  dates: DocumentDates,
  source: CaptureMethod,
): ParsedDocument {
  return { ...dates, isExpiryMonthOnly: false, issuingRegion: null, source };
}

/** Evaluates a document and shows Result, unless a result is open already. */
export function useOpenResult(): ResultOpener {
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useDispatch();
  return (document, editedDates = false) => {
    if (!navigation.isFocused()) {
      return;
    }
    const evaluation = evaluateDocument(document, getCurrentDate());
    const record = createCheckRecord({
      method: document.source,
      outcome: evaluation.outcome,
      expiryDetected: document.expiryDate !== null,
      editedDates,
    });
    Keyboard.dismiss();
    dispatch(startCheck({ document, evaluation, record }));
    navigation.navigate('Result');
  };
}
