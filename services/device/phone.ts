import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { BackHandler, Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { trigger } from 'react-native-haptic-feedback';
import { getCountry, getLocales } from 'react-native-localize';
import type { Phone } from '../Services';
import { createKeepAwake } from './keepAwake';

export const phone: Phone = {
  languageTags: getLocales().map(locale => locale.languageTag),
  region: getCountry(),
  hideSplash: () => void BootSplash.hide({ fade: true }),
  keepAwake: createKeepAwake({ activateKeepAwake, deactivateKeepAwake }),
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
