import { isEdited } from '../../../src/services/date-input';

const DETECTED = { value: '2031-03-02', candidates: [], isUnconfirmed: false };
const MISSING = { value: null, candidates: [], isUnconfirmed: false };
const AMBIGUOUS = {
  value: null,
  candidates: ['2026-11-02', '2031-03-02'],
  isUnconfirmed: false,
};

it.each([
  ['keeping a detected date', false, DETECTED, '2031-03-02'],
  ['changing a detected date', true, DETECTED, '2031-03-03'],
  ['removing a detected date', true, DETECTED, null],
  ['adding a date that was not detected', false, MISSING, '2031-03-02'],
  ['choosing a candidate', false, AMBIGUOUS, '2026-11-02'],
  ['choosing no candidate', false, AMBIGUOUS, null],
  ['typing a date that is not a candidate', true, AMBIGUOUS, '2030-01-01'],
])('isEdited for %s is %s', (_action, expected, field, date) => {
  expect(isEdited(field, date)).toBe(expected);
});
