import { act, fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import {
  advanceTime,
  checkManually,
  enterText,
  launchApp,
  leaveResult,
  press,
  readRecords,
} from '../../support';

async function openForm() {
  await launchApp();
  await press('Enter manually');
}

it('inserts the slashes and repeats the date in words', async () => {
  await openForm();

  await enterText('Date of birth', '07141998');

  expect(screen.getByLabelText('Date of birth')).toHaveDisplayValue(
    '07/14/1998',
  );
  expect(screen.getByText('July 14, 1998')).toBeOnTheScreen();
});

it('moves the focus to the expiry after a valid birth date', async () => {
  await openForm();
  const focus = jest.mocked(TextInput.prototype.focus).mockClear();

  await enterText('Date of birth', '07141998');
  await advanceTime(0);

  expect(focus.mock.contexts.map(input => input.props['aria-label'])).toEqual([
    'Expiry date (optional)',
  ]);
});

it.each([
  ['02/30/1990', '', 'February 1990 has only 28 days'],
  ['01/11/2027', '', "The date of birth can't be in the future"],
  ['01/10/1906', '', 'That is more than 120 years ago. Check the year.'],
  ['25/12/1990', '', 'The month comes first and must be 01 to 12'],
  ['1/5/90', '', 'Enter all four digits of the year'],
  ['', '', 'Enter the date of birth'],
  [
    '01/15/1990',
    '01/15/1990',
    'The expiry date must be after the date of birth',
  ],
  ['01/15/1990', '01/15', 'Enter the whole date as MM/DD/YYYY'],
])(
  'refuses birth "%s" with expiry "%s": %s',
  async (birthText, expiryText, message) => {
    await launchApp();

    await checkManually(birthText, expiryText);

    expect(screen.getByText(message)).toBeOnTheScreen();
  },
);

it('shows no error for an unfinished date while it is being typed', async () => {
  await openForm();
  fireEvent(screen.getByLabelText('Date of birth'), 'focus');

  await enterText('Date of birth', '07/14/19');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('turns off autofill and keyboard learning', async () => {
  await openForm();

  expect(screen.getByLabelText('Date of birth').props).toMatchObject({
    autoComplete: 'off',
    autoCorrect: false,
    importantForAutofill: 'no',
    keyboardType: 'number-pad',
  });
});

it('saves the method manual with no edit', async () => {
  const services = await launchApp();
  await checkManually('01/15/1990');

  await leaveResult('Allow');

  expect(readRecords(services)).toMatchObject([
    { method: 'manual', expiryDetected: false, editedDates: false },
  ]);
});

it('keeps the focus while the day of a birth date is corrected', async () => {
  await openForm();
  await enterText('Date of birth', '07141998');
  await advanceTime(0);
  const focus = jest.mocked(TextInput.prototype.focus).mockClear();

  await enterText('Date of birth', '07/1/1998');
  await advanceTime(0);

  expect(focus).not.toHaveBeenCalled();
});

it('plays one tone when Check is pressed again under the result', async () => {
  const { sound } = await launchApp();
  await press('Enter manually');
  await enterText('Date of birth', '01/15/1990');
  const checkButton = screen.getByRole('button', { name: 'Check' });
  await press('Check');

  await act(async () => fireEvent.press(checkButton));

  expect(sound.tones).toHaveLength(1);
});
