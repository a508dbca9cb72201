import fc from 'fast-check';
import moment from 'moment';
import {
  validateBirthDate,
  validateExpiryDate,
} from '../../../src/services/age';
import { parseBarcode, parseTextFrame } from '../../../src/services/document';
import type { IsoDate } from '../../../src/types';
import { addDays } from '../../../src/utils';
import {
  createBarcodePayload,
  createFrontText,
  createPassportZone,
} from '../../fixtures/documents';
import { CURRENT_DATE } from './helpers';

const FRAGMENTS = [
  ...'0123456789/-.< \n\rOISL§',
  ...['DBB', 'DBA', 'DOB', 'EXP', 'ISS', 'UNDER 21 UNTIL', 'VISITOR', 'FEB'],
  ...['PASSPORT', '01/09/27'],
  ...['02/29/00', '2000-02-29', '12/31/2099', '01011900', ';6360281='],
];

const dateArbitrary = fc
  .nat(60_000)
  .map(offset => addDays('1900-01-01', offset));
const datesArbitrary = fc.record({
  birthDate: dateArbitrary,
  expiryDate: dateArbitrary,
});
const fragmentsArbitrary = fc.string({
  unit: fc.constantFrom(...FRAGMENTS),
  maxLength: 60,
  size: 'max',
});
const editArbitrary = fc.record({
  index: fc.nat(),
  deleteCount: fc.nat(4),
  insertion: fc.constantFrom('', ...FRAGMENTS),
});
const boundsArbitrary = fc.record({
  x: fc.nat(300),
  y: fc.nat(100),
  width: fc.nat(200),
  height: fc.nat(40),
});

/** Generates documents with up to 12 edits, and text that is no document. */
function createInputArbitrary(
  documents: fc.Arbitrary<string>,
): fc.Arbitrary<string> {
  const mutatedDocuments = fc
    .tuple(documents, fc.array(editArbitrary, { maxLength: 12 }))
    .map(([original, edits]) =>
      edits.reduce((text, { index, deleteCount, insertion }) => {
        const start = index % (text.length + 1);
        return (
          text.slice(0, start) + insertion + text.slice(start + deleteCount)
        );
      }, original),
    );
  return fc.oneof(
    { arbitrary: mutatedDocuments, weight: 4 },
    fragmentsArbitrary,
    fc.string({ unit: 'binary' }),
  );
}

function isExistingDate(date: IsoDate): boolean {
  return moment(date, 'YYYY-MM-DD', true).isValid();
}

function isValidBirthDate(date: IsoDate): boolean {
  return isExistingDate(date) && validateBirthDate(date, CURRENT_DATE) === null;
}

function isValidExpiryDate(date: IsoDate, birthDate: IsoDate): boolean {
  return isExistingDate(date) && validateExpiryDate(date, birthDate) === null;
}

const payloadArbitrary = createInputArbitrary(
  fc.oneof(
    datesArbitrary.map(createBarcodePayload),
    fc.constant('%BC^SPECIMEN^?;6360280000001=280219900215=?'),
  ),
);

const frameTextArbitrary = createInputArbitrary(
  fc
    .array(
      fc.oneof(
        datesArbitrary.map(createFrontText),
        datesArbitrary.map(createPassportZone),
      ),
      { minLength: 1, maxLength: 2 },
    )
    .map(documents => documents.flat().join('\n')),
);

/** `parseBarcode` does not throw, and returns only dates that pass validation. */
export const barcodeProperty = fc.property(payloadArbitrary, payload => {
  const result = parseBarcode(payload, CURRENT_DATE);
  if (!result) {
    return true;
  }
  const { birthDate, expiryDate } = result;
  return (
    isValidBirthDate(birthDate) &&
    (!expiryDate || isValidExpiryDate(expiryDate, birthDate))
  );
});

/**
 * `parseTextFrame` does not throw, returns only valid birth dates and existing
 * expiry dates, and confirms no expiry that fails validation.
 */
export const textFrameProperty = fc.property(
  frameTextArbitrary,
  fc.array(boundsArbitrary),
  (frameText, allBounds) => {
    const lines = frameText.split('\n').map((text, index) => ({
      text,
      bounds: allBounds[index % allBounds.length],
    }));
    const result = parseTextFrame(lines, CURRENT_DATE);
    if (!result) {
      return true;
    }
    const { birthDate, expiryDate } = result;
    const birthDates = birthDate.value
      ? [birthDate.value]
      : birthDate.candidates;
    const { value, candidates, isUnconfirmed } = expiryDate;
    return (
      birthDates.length > 0 &&
      birthDates.every(isValidBirthDate) &&
      (value ? [value] : candidates).every(isExistingDate) &&
      (!value ||
        isUnconfirmed ||
        birthDates.some(date => isValidExpiryDate(value, date)))
    );
  },
);
