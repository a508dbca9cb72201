import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getLocales, uses24HourClock } from 'react-native-localize';
import type { SystemService } from '../../types';

export const system: SystemService = {
  openSettings: () => Linking.openSettings(),
  setKeepAwake: isKeptAwake =>
    isKeptAwake ? activateKeepAwake() : deactivateKeepAwake(),
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  uses24HourClock: () => uses24HourClock(),
  hideSplashScreen: () => BootSplash.hide({ fade: true }),
};
