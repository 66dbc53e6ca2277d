import { THEMES } from './theme';

const GROUNDS = ['page', 'wall', 'card', 'control', 'accentSoft', 'notice'] as const;
const PAIRS = [
  ...(['text', 'hint', 'accentText', 'dangerText'] as const).flatMap(ink =>
    GROUNDS.map(ground => [ink, ground] as const),
  ),
  ['onAccent', 'accent'],
  ['onAccent', 'danger'],
] as const;

/** As WCAG defines it. */
function measureLuminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(Object.entries(THEMES))('%s text has a contrast of 4.5 on every ground', (_, theme) => {
  const weak = PAIRS.filter(pair => {
    const [dim, bright] = pair.map(name => measureLuminance(theme[name])).sort((a, b) => a - b);
    return (bright + 0.05) / (dim + 0.05) < 4.5;
  });
  expect(weak).toEqual([]);
});
