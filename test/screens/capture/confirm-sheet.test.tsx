import { fireEvent, screen } from '@testing-library/react-native';
import { createPassportZone } from '../../fixtures/documents';
import {
  confirmAndAllow,
  DATES,
  enterText,
  FRONT,
  openSheet,
  press,
  readRecords,
} from '../../support';

const UNCONFIRMED_ZONE = createPassportZone({
  ...DATES,
  hasBadBirthCheckDigit: true,
});
const TWO_BIRTH_DATES = ['DOB 07/14/1998', 'DOB 01/11/2006', 'EXP 03/02/2031'];
const TWO_EXPIRY_DATES = ['DOB 07/14/1998', 'EXP 11/02/2026', 'EXP 03/02/2031'];

function getConfirmButton() {
  return screen.getByRole('button', { name: 'Confirm' });
}

describe('unconfirmed dates', () => {
  it('each need their own checkbox', async () => {
    await openSheet(UNCONFIRMED_ZONE);
    const [birthCheckbox, expiryCheckbox] = screen.getAllByRole('checkbox');

    fireEvent.press(birthCheckbox);
    expect(getConfirmButton()).toBeDisabled();
    fireEvent.press(expiryCheckbox);

    expect(getConfirmButton()).toBeEnabled();
  });

  it('are confirmed by an edit', async () => {
    await openSheet(UNCONFIRMED_ZONE);

    await enterText('Date of birth', '07/15/1998');
    await enterText('Expiry date', '03/03/2031');

    expect(getConfirmButton()).toBeEnabled();
  });
});

describe('candidates', () => {
  it('have none selected and block Confirm', async () => {
    await openSheet(TWO_BIRTH_DATES);

    expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(2);
    expect(getConfirmButton()).toBeDisabled();
  });

  it('give the result of the chosen date, with no edit', async () => {
    const services = await openSheet(TWO_BIRTH_DATES);

    await press('Jan 11, 2006', 'radio');
    await confirmAndAllow();

    expect(readRecords(services)).toMatchObject([
      { outcome: 'underage', editedDates: false },
    ]);
  });

  it('block Confirm for the optional expiry too', async () => {
    await openSheet(TWO_EXPIRY_DATES);

    expect(getConfirmButton()).toBeDisabled();
  });

  it('include "No expiry date" for the expiry', async () => {
    const services = await openSheet(TWO_EXPIRY_DATES);

    await press('No expiry date', 'radio');
    await confirmAndAllow();

    expect(readRecords(services)).toMatchObject([{ expiryDetected: false }]);
  });
});

describe('the record', () => {
  it('has the method passport for a machine-readable zone', async () => {
    const services = await openSheet(createPassportZone(DATES));

    await confirmAndAllow();

    expect(readRecords(services)).toMatchObject([
      { method: 'passport', editedDates: false },
    ]);
  });

  it('keeps the method and marks the edit when a date is changed', async () => {
    const services = await openSheet(FRONT);

    await enterText('Expiry date', '03/02/2021');
    await confirmAndAllow();

    expect(readRecords(services)).toMatchObject([
      { method: 'front', outcome: 'expired', editedDates: true },
    ]);
  });
});

it('validates an edited date like a typed one', async () => {
  await openSheet(FRONT);

  await enterText('Date of birth', '07/14/2030');

  expect(
    screen.getByText("The date of birth can't be in the future"),
  ).toBeOnTheScreen();
  expect(getConfirmButton()).toBeDisabled();
});

it('withdraws "No expiry date" when an expiry is typed', async () => {
  await openSheet(TWO_EXPIRY_DATES);
  await press('No expiry date', 'radio');

  await enterText('Expiry date', '11/02/2026');

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
    'Nov 2, 2026',
  );
});
