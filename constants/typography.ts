import type { TextStyle } from 'react-native';
import type { Language } from '../common/languages';

/** `grows` caps the phone's text size. Words on controls grow least, as the controls share a row. */
export const TEXT_STYLES = {
  display: { size: 30, weight: 'bold', grows: 1.2 },
  title: { size: 25, weight: 'bold', grows: 1.3 },
  heading: { size: 19, weight: 'bold', grows: 1.15 },
  speech: { size: 18, weight: 'regular', grows: 1.6 },
  body: { size: 16, weight: 'regular', grows: 1.6 },
  label: { size: 16, weight: 'semiBold', grows: 1.15 },
  small: { size: 14, weight: 'regular', grows: 1.5 },
  caption: { size: 14, weight: 'semiBold', grows: 1.15 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

const FONT_FILES = {
  regular: 'PlusJakartaSans-Regular',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
};
const SYSTEM_WEIGHTS = { regular: '400', semiBold: '600', bold: '700' } as const;
/** Plus Jakarta Sans lacks these languages' scripts. */
const IN_SYSTEM_FONT: Language[] = ['ru', 'uk', 'ar', 'hi', 'ja', 'ko'];
const WITH_TALL_LETTERS: Language[] = ['ar', 'hi', 'vi'];

export function getFontStyle(variant: TextVariant, language: Language): TextStyle {
  const { size, weight } = TEXT_STYLES[variant];
  return {
    fontSize: size,
    lineHeight: Math.round(size * (WITH_TALL_LETTERS.includes(language) ? 1.48 : 1.33)),
    // Android drops a bold font file that is also given a bold weight.
    ...(IN_SYSTEM_FONT.includes(language)
      ? { fontWeight: SYSTEM_WEIGHTS[weight] }
      : { fontFamily: FONT_FILES[weight] }),
  };
}
