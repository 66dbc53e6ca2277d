import type { Bundled, Network, Permissions, Phone } from '../../services/Services';
import { controls, onControlsChange } from './controls';

const translations = import.meta.glob<object>('../../i18n/*/app.json', {
  eager: true,
  import: 'default',
});
const lessonFiles = import.meta.glob<string>('../../assets/lessons/*.{json,png}', {
  eager: true,
  import: 'default',
  query: '?url&no-inline',
});

const getLessonUrl = (file: string) => lessonFiles[`../../assets/lessons/${file}`];

/** Like a phone, it reads a lesson only when it is opened, and at once. */
function readLesson(file: string): unknown {
  const request = new XMLHttpRequest();
  request.open('GET', getLessonUrl(file), false);
  request.send();
  return JSON.parse(request.responseText);
}

export const bundled: Bundled = {
  translations: language => translations[`../../i18n/${language}/app.json`],
  lessonGuide: readLesson,
  lessonThumbnail: file => ({ uri: getLessonUrl(file) }),
};

export const network: Network = {
  isOnline: () => !controls().offline,
  subscribe: onControlsChange,
};

export const permissions: Permissions = {
  getStatus: name => (controls()[`${name}Denied`] ? 'denied' : 'granted'),
  request: async () => {},
  subscribe: onControlsChange,
  openSystemSettings: () => alert('A phone would open its settings. Use the panel instead.'),
};

export const phone: Phone = {
  languageTags: [...navigator.languages],
  region: navigator.language.split('-')[1] ?? '',
  openLink: async url => void window.open(url),
  // A browser has no splash, sleep, haptics or back button of this kind.
  hideSplash: () => {},
  keepAwake: () => () => {},
  hapticTick: () => {},
  onBackButton: () => () => {},
};
