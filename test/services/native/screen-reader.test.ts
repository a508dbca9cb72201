import type { EmitterSubscription, HostInstance } from 'react-native';
import { AccessibilityInfo } from 'react-native';
import { screenReader } from '../../../src/services/native/screen-reader';

const accessibilityInfo = jest.mocked(AccessibilityInfo);

it('reports that a screen reader is on', async () => {
  accessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);

  await expect(screenReader.isEnabled()).resolves.toBe(true);
});

it('subscribes to screen reader changes', () => {
  const listener = jest.fn();

  screenReader.subscribe(listener);

  expect(accessibilityInfo.addEventListener).toHaveBeenCalledWith(
    'screenReaderChanged',
    listener,
  );
});

it('removes the listener on unsubscribe', () => {
  const subscription: Pick<EmitterSubscription, 'remove'> = {
    remove: jest.fn(),
  };
  accessibilityInfo.addEventListener.mockReturnValue(
    subscription as EmitterSubscription,
  );
  const unsubscribe = screenReader.subscribe(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

it('queues an announcement behind current speech', () => {
  screenReader.announce('UNDER 21');

  expect(
    accessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith('UNDER 21', { queue: true });
});

it('moves the focus to an element', () => {
  const element = {} as HostInstance;

  screenReader.moveFocus(element);

  expect(accessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
    element,
    'focus',
  );
});
