import fc from 'fast-check';
import { maskDateEdit } from '../../../src/services/date-input';

function typeKeys(keys: string, initialText = '') {
  return [...keys].reduce(
    (text, key) => maskDateEdit(text, text + key),
    initialText,
  );
}

const SPELLINGS = [
  '1/5/1990',
  '01/05/1990',
  '01-05-1990',
  '01.05.1990',
  '01051990',
  '1 5 1990',
  '1/05/1990',
  '01/5/1990',
];

it.each(SPELLINGS)('shows typed %s as 01/05/1990', keys => {
  expect(typeKeys(keys)).toBe('01/05/1990');
});

it.each([
  ...SPELLINGS,
  '1990-01-05',
  '1990/1/5',
  ' 01 / 05 / 1990\n',
  '01–05–1990',
])('shows pasted %j as 01/05/1990', text => {
  expect(maskDateEdit('', text)).toBe('01/05/1990');
});

it('replaces a whole date with a pasted one', () => {
  expect(maskDateEdit('07/14/1998', '1990-01-05')).toBe('01/05/1990');
});

it.each([
  ['07', '07/'],
  ['0714', '07/14/'],
])('adds a slash after typed %s', (keys, expected) => {
  expect(typeKeys(keys)).toBe(expected);
});

it.each([
  ['07/14/1', '07/14/'],
  ['07/14/', '07/1'],
  ['07/', '0'],
])('deletes from %s to %s', (text, expected) => {
  expect(maskDateEdit(text, text.slice(0, -1))).toBe(expected);
});

it('leaves a digit deleted in the middle without padding', () => {
  expect(maskDateEdit('07/14/1998', '07/1/1998')).toBe('07/1/1998');
});

it.each(['07/14/19985', '07/154/1998', '107/14/1998'])(
  'refuses the ninth digit in %s',
  text => {
    expect(maskDateEdit('07/14/1998', text)).toBe('07/14/1998');
  },
);

it('leaves pasted text with letters unchanged', () => {
  expect(maskDateEdit('', 'Jan 5, 1990')).toBe('Jan 5, 1990');
});

it('keeps the digits of any eight typed digits in order', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{8}$/), digits => {
      expect(typeKeys(digits)).toBe(
        `${digits.slice(0, 2)}/${digits.slice(2, 4)}/${digits.slice(4)}`,
      );
    }),
  );
});

it.each(['115/2006', '1/152006'])(
  'restores the slash that was deleted to give %s',
  text => {
    expect(maskDateEdit('1/15/2006', text)).toBe('1/15/2006');
  },
);

it.each(['/15/2006', '01//2006'])(
  'keeps the other parts when one is deleted to give %s',
  text => {
    expect(maskDateEdit('01/15/2006', text)).toBe(text);
  },
);
