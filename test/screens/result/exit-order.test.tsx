import { act, fireEvent, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import {
  ADULT_PAYLOAD,
  advanceTime,
  emitAppState,
  emitSystemBack,
  INPUT_LOCK_MS,
  launchApp,
  readRecords,
  scanBarcode,
} from '../../support';

function getEvents() {
  const allowButton = screen.getByRole('button', { name: 'Allow' });
  const denyButton = screen.getByRole('button', { name: 'Deny' });
  const rescanButton = screen.getByRole('button', { name: 'Rescan' });
  return {
    allow: () => fireEvent.press(allowButton),
    deny: () => fireEvent.press(denyButton),
    rescan: () => fireEvent.press(rescanButton),
    countdown: () => jest.advanceTimersByTime(8000),
    back: emitSystemBack,
    background: () => emitAppState('background'),
  };
}

const EXPECTED_DECISIONS = {
  allow: ['allowed'],
  deny: ['denied'],
  rescan: [],
  countdown: ['none'],
  back: ['none'],
  background: ['none'],
};

it('lets the first exit decide the record, for any order of exits before a render', async () => {
  const eventNames = fc.array(
    fc.constantFrom(...Object.keys(EXPECTED_DECISIONS)),
    { minLength: 2, maxLength: 5 },
  );

  await fc.assert(
    fc.asyncProperty(eventNames, async names => {
      emitAppState('active');
      const services = await launchApp();
      await scanBarcode(services, ADULT_PAYLOAD);
      await advanceTime(INPUT_LOCK_MS);
      const events = getEvents();

      await act(async () => names.forEach(name => events[name]()));
      await advanceTime(20_000);
      screen.unmount();

      expect(readRecords(services).map(record => record.decision)).toEqual(
        EXPECTED_DECISIONS[names[0]],
      );
    }),
    { numRuns: 30 },
  );
});
