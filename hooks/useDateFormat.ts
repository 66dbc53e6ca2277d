import { useMemo } from 'react';
import { useLanguage } from './useLanguage';

const FORMATS = {
  day: { day: 'numeric', month: 'short' },
  month: { month: 'long', year: 'numeric' },
  full: { day: 'numeric', month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Gives a function that writes an ISO time in the app's language. */
export function useDateFormat(format: keyof typeof FORMATS) {
  const language = useLanguage();
  return useMemo(() => {
    const formatter = new Intl.DateTimeFormat(language, FORMATS[format]);
    return (time: string) => formatter.format(new Date(time));
  }, [format, language]);
}
