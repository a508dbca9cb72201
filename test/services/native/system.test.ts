import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getLocales, uses24HourClock } from 'react-native-localize';
import { system } from '../../../src/services/native/system';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-localize', () => ({
  getLocales: jest.fn(),
  uses24HourClock: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('rejects when the system settings cannot open', async () => {
  jest.mocked(Linking.openSettings).mockRejectedValue(new Error('No activity'));

  await expect(system.openSettings()).rejects.toThrow('No activity');
});

it('keeps the screen awake', () => {
  system.setKeepAwake(true);

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

it('lets the screen sleep', () => {
  system.setKeepAwake(false);

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  expect(activateKeepAwake).not.toHaveBeenCalled();
});

it('lists language tags in order of preference', () => {
  jest.mocked(getLocales).mockReturnValue([
    {
      languageTag: 'fr-CA',
      languageCode: 'fr',
      countryCode: 'CA',
      isRTL: false,
    },
    {
      languageTag: 'en-US',
      languageCode: 'en',
      countryCode: 'US',
      isRTL: false,
    },
  ]);

  expect(system.getLanguageTags()).toEqual(['fr-CA', 'en-US']);
});

it('reports a 24-hour clock', () => {
  jest.mocked(uses24HourClock).mockReturnValue(true);

  expect(system.uses24HourClock()).toBe(true);
});

it('fades the splash screen out', () => {
  system.hideSplashScreen();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
