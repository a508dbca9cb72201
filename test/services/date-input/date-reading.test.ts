import fc from 'fast-check';
import { readDateTexts } from '../../../src/services/date-input';

const CURRENT_DATE = '2027-01-10';

function readBirth(birthDate: string) {
  return readDateTexts({ birthDate, expiryDate: '' }, CURRENT_DATE).birthDate;
}

it.each([
  ['01/05/1990', '1990-01-05'],
  ['1/5/1990', '1990-01-05'],
  ['02/29/2004', '2004-02-29'],
  ['01/10/2027', '2027-01-10'],
  ['01/11/1906', '1906-01-11'],
])('reads the birth date %s as %s', (text, date) => {
  expect(readBirth(text)).toEqual({ date, error: null });
});

it.each([
  ['13', 'monthOutOfRange'],
  ['00/10/1990', 'monthOutOfRange'],
  ['19900105', 'monthOutOfRange'],
  ['01/32', 'dayOutOfRange'],
  ['01/00/1990', 'dayOutOfRange'],
  ['02/29/2005', 'dayNotInMonth'],
  ['04/31/1990', 'dayNotInMonth'],
  ['01/05/90', 'twoDigitYear'],
  ['01/05/19900', 'malformed'],
  ['Jan 5, 1990', 'malformed'],
  ['01/11/2027', 'birthInFuture'],
  ['01/10/1906', 'birthTooOld'],
  ['01/05/0090', 'birthTooOld'],
])('refuses the birth date %s at once as %s', (text, code) => {
  const { date, error } = readBirth(text);

  expect([date, error?.code, Boolean(error?.isPending)]).toEqual([
    null,
    code,
    false,
  ]);
});

it.each([
  ['', 'birthRequired'],
  ['0', 'incomplete'],
  ['01/05/', 'incomplete'],
  ['01/05/199', 'incomplete'],
  ['/05/1990', 'incomplete'],
  ['01//1990', 'incomplete'],
  ['01/0/1990', 'incomplete'],
  ['01/05/19', 'twoDigitYear'],
])('waits for more digits after "%s", as %s', (text, code) => {
  expect(readBirth(text).error).toEqual({ code, isPending: true });
});

it('accepts an empty expiry date', () => {
  const { expiryDate } = readDateTexts(
    { birthDate: '01/05/1990', expiryDate: '' },
    CURRENT_DATE,
  );

  expect(expiryDate).toEqual({ date: null, error: null });
});

it('gives a birth date or an error for any text, never both', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.stringMatching(/^[\d/.-]{0,12}$/)),
      text => {
        const { date, error } = readBirth(text);

        expect(date === null).toBe(error !== null);
      },
    ),
  );
});
