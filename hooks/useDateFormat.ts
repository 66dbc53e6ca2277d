import { useMemo } from 'react';
import { parseLanguage } from '../common/languages';
import { useLanguage } from './useLanguage';
import { useServices } from './useServices';

const FORMATS = {
  day: { day: 'numeric', month: 'short' },
  dayAndYear: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  full: { day: 'numeric', month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Gives a function that writes an ISO time in the app's language. */
export function useDateFormat(format: keyof typeof FORMATS) {
  const language = useLanguage();
  // The phone's own tag adds its region: "7 January" or "January 7".
  const locale =
    useServices().phone.languageTags.find(tag => parseLanguage(tag) === language) ?? language;
  return useMemo(() => {
    // Some Arabic regions have other digits than the rest of the app shows.
    const formatter = new Intl.DateTimeFormat(locale, {
      ...FORMATS[format],
      numberingSystem: 'latn',
    });
    return (time: string) => formatter.format(new Date(time));
  }, [format, locale]);
}
