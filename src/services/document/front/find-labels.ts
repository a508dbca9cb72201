import { restoreDigits } from '../ocr-digits';
import { LABEL_FORMS, type LabelForm } from './label-forms';
import { DATE_MASK, extractTokens } from './line-text';
import { compareSpans, type Label } from './tokens';

const LABEL_MASK = '_';

function readLabel(
  match: RegExpExecArray,
  { role, isApproximate }: LabelForm,
  lineIndex: number,
): Label {
  const ageText = match.slice(1).find(group => group !== undefined);
  return {
    lineIndex,
    start: match.index,
    end: match.index + match[0].length,
    role,
    isApproximate,
    age: ageText ? Number(restoreDigits(ageText)) : null,
  };
}

/** Joins the languages of one label, as in DOB/DDN. `labels` is sorted. */
function mergeTranslations(labels: Label[], text: string): Label[] {
  const mergedLabels: Label[] = [];
  for (const label of labels) {
    const previous = mergedLabels[mergedLabels.length - 1];
    const isTranslation =
      previous?.role === label.role &&
      previous.age === label.age &&
      !text.slice(previous.end, label.start).includes(DATE_MASK);
    if (isTranslation) {
      previous.end = label.end;
    } else {
      mergedLabels.push(label);
    }
  }
  return mergedLabels;
}

function findLineLabels(text: string, lineIndex: number): Label[] {
  const labels: Label[] = [];
  let remainingText = text;
  for (const form of LABEL_FORMS) {
    const { tokens, maskedText } = extractTokens(
      remainingText,
      form.pattern,
      LABEL_MASK,
      match => readLabel(match, form, lineIndex),
    );
    labels.push(...tokens);
    remainingText = maskedText;
  }
  return mergeTranslations(labels.sort(compareSpans), text);
}

/** `maskedTexts` are normalized lines whose dates are masked. */
export function findLabels(maskedTexts: string[]): Label[] {
  return maskedTexts.flatMap(findLineLabels);
}
