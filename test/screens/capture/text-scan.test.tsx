import { fireEvent, screen } from '@testing-library/react-native';
import { createFrontText, createPassportZone } from '../../fixtures/documents';
import {
  advanceTime,
  emitTextFrames,
  enterText,
  launchApp,
  leaveResult,
  press,
  readRecords,
} from '../../support';

const DATES = { birthDate: '1998-07-14', expiryDate: '2031-03-02' };
const FRONT = createFrontText(DATES);
const FRONT_WITHOUT_EXPIRY = createFrontText({ ...DATES, expiryDate: null });
const UNCONFIRMED_ZONE = createPassportZone({
  ...DATES,
  hasBadBirthCheckDigit: true,
});
const TWO_BIRTH_DATES = ['DOB 07/14/1998', 'DOB 01/11/2006', 'EXP 03/02/2031'];
const TWO_EXPIRY_DATES = ['DOB 07/14/1998', 'EXP 11/02/2026', 'EXP 03/02/2031'];
const EXPIRY_TIMEOUT_MS = 1500;

async function scanFrames(...frames: string[][]) {
  const services = await launchApp();
  await press('Scan front/passport');
  await emitTextFrames(services, ...frames);
  return services;
}

async function openSheet(lines: string[]) {
  const services = await scanFrames(lines, lines);
  await advanceTime(EXPIRY_TIMEOUT_MS);
  return services;
}

function getConfirmButton() {
  return screen.getByRole('button', { name: 'Confirm' });
}

async function confirmAndAllow() {
  await press('Confirm');
  await leaveResult('Allow');
}

describe('opening the sheet', () => {
  it('keeps scanning after one frame', async () => {
    await scanFrames(FRONT);

    await advanceTime(5000);

    expect(screen.queryByText('Confirm the dates')).toBeNull();
  });

  it('shows both dates and the note once two frames agree', async () => {
    await scanFrames(FRONT, ['unreadable'], FRONT);

    expect(screen.getByText('Compare with the document')).toBeOnTheScreen();
    expect(screen.getByLabelText('Date of birth')).toHaveDisplayValue(
      '07/14/1998',
    );
    expect(screen.getByLabelText('Expiry date')).toHaveDisplayValue(
      '03/02/2031',
    );
  });

  it('waits for an expiry that later frames supply', async () => {
    const services = await scanFrames(
      FRONT_WITHOUT_EXPIRY,
      FRONT_WITHOUT_EXPIRY,
    );
    await advanceTime(EXPIRY_TIMEOUT_MS - 1);

    await emitTextFrames(services, FRONT, FRONT);

    expect(screen.getByLabelText('Expiry date')).toHaveDisplayValue(
      '03/02/2031',
    );
  });

  it('leads to the Result banner when no expiry is found', async () => {
    await openSheet(FRONT_WITHOUT_EXPIRY);

    await press('Confirm');

    expect(
      screen.getByText('Expiry not detected – inspect document'),
    ).toBeOnTheScreen();
  });

  it('keeps its dates when another card comes into view', async () => {
    const services = await openSheet(FRONT);
    const otherFront = createFrontText({
      birthDate: '1980-02-03',
      expiryDate: '2029-02-03',
    });

    await emitTextFrames(services, otherFront, otherFront);
    await confirmAndAllow();

    expect(readRecords(services)).toMatchObject([{ editedDates: false }]);
  });

  it('moves the screen reader focus into the sheet', async () => {
    const { screenReader } = await openSheet(FRONT);

    expect(screenReader.focusMoveCount).toBe(1);
  });
});

describe.each([
  ['Rescan in the sheet', () => press('Rescan')],
  [
    'Rescan on Result',
    () => press('Confirm').then(() => leaveResult('Rescan')),
  ],
  [
    'a finished check',
    () => confirmAndAllow().then(() => press('Scan front/passport')),
  ],
])('a second scan after %s', (_path, startSecondScan) => {
  it('does not agree with a frame of the first scan', async () => {
    const services = await openSheet(FRONT);
    await startSecondScan();

    await emitTextFrames(services, FRONT);
    await advanceTime(5000);

    expect(
      screen.queryByText('July 14, 1998', { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('has a new recognizer', async () => {
    const { camera } = await openSheet(FRONT);

    await startSecondScan();

    expect(camera.getMountCount()).toBe(2);
  });
});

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
