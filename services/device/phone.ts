import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { BackHandler, Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { trigger } from 'react-native-haptic-feedback';
import { getCountry, getLocales } from 'react-native-localize';
import type { Phone } from '../Services';

/** The phone has one switch, and a screen may ask for it before the last one has let go. */
let awakeRequests = 0;

export const phone: Phone = {
  languageTags: getLocales().map(locale => locale.languageTag),
  region: getCountry(),
  hideSplash: () => void BootSplash.hide({ fade: true }),
  keepAwake() {
    awakeRequests += 1;
    activateKeepAwake();
    return () => {
      awakeRequests -= 1;
      if (awakeRequests === 0) deactivateKeepAwake();
    };
  },
  hapticTick: () => trigger('impactLight'),
  openLink: url => Linking.openURL(url),
  onBackButton(handle) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handle();
      return true;
    });
    return () => subscription.remove();
  },
};
