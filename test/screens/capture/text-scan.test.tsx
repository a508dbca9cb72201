import { screen } from '@testing-library/react-native';
import { createFrontText } from '../../fixtures/documents';
import {
  advanceTime,
  confirmAndAllow,
  DATES,
  emitTextFrames,
  EXPIRY_TIMEOUT_MS,
  FRONT,
  leaveResult,
  openSheet,
  press,
  readRecords,
  scanFrames,
  setAppState,
} from '../../support';

const FRONT_WITHOUT_EXPIRY = createFrontText({ ...DATES, expiryDate: null });
const MINOR_FRONT = createFrontText({
  birthDate: '2008-05-05',
  expiryDate: null,
});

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

describe('when the card changes during the wait for an expiry', () => {
  it("does not offer the first card's dates", async () => {
    await scanFrames(FRONT_WITHOUT_EXPIRY, FRONT_WITHOUT_EXPIRY, MINOR_FRONT);

    await advanceTime(5000);

    expect(screen.queryByText('Confirm the dates')).toBeNull();
  });

  it('gives the second card a full wait of its own', async () => {
    const services = await scanFrames(
      FRONT_WITHOUT_EXPIRY,
      FRONT_WITHOUT_EXPIRY,
    );
    await advanceTime(1000);
    await emitTextFrames(services, MINOR_FRONT, MINOR_FRONT);

    await advanceTime(EXPIRY_TIMEOUT_MS - 1);
    expect(screen.queryByText('Confirm the dates')).toBeNull();
    await advanceTime(1);

    expect(screen.getByText('May 5, 2008')).toBeOnTheScreen();
  });
});

describe('after the app was in the background', () => {
  it.each([
    ['one frame', [FRONT]],
    [
      'a birth date that waits for an expiry',
      [FRONT_WITHOUT_EXPIRY, FRONT_WITHOUT_EXPIRY],
    ],
    ['the dates of an open sheet', [FRONT, FRONT]],
  ])('has discarded %s', async (_state, frames) => {
    const services = await scanFrames(...frames);
    await setAppState('background');
    await setAppState('active');

    await emitTextFrames(services, FRONT);
    await advanceTime(5000);

    expect(screen.queryByText('Confirm the dates')).toBeNull();
  });
});

it('stops the camera under the sheet', async () => {
  const { camera } = await openSheet(FRONT);

  expect(camera.getView()?.isActive).toBe(false);
});
