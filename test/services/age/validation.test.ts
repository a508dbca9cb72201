import {
  validateBirthDate,
  validateExpiryDate,
} from '../../../src/services/age';

describe('validateBirthDate', () => {
  it.each([
    ['accepts today', '2027-01-10', null],
    ['rejects tomorrow', '2027-01-11', 'birthInFuture'],
    ['accepts the 120th birthday', '1907-01-10', null],
    ['accepts the last day of age 120', '1906-01-11', null],
    ['rejects the 121st birthday', '1906-01-10', 'birthTooOld'],
    ['rejects a year of the first century', '0090-01-10', 'birthTooOld'],
  ])('%s', (_name, birthDate, expected) => {
    expect(validateBirthDate(birthDate, '2027-01-10')).toBe(expected);
  });
});

describe('validateExpiryDate', () => {
  it.each([
    ['accepts the day after birth', '1990-01-16', null],
    ['rejects the birth date', '1990-01-15', 'expiryNotAfterBirth'],
    ['rejects the day before birth', '1990-01-14', 'expiryNotAfterBirth'],
  ])('%s', (_name, expiryDate, expected) => {
    expect(validateExpiryDate(expiryDate, '1990-01-15')).toBe(expected);
  });
});
