import { screen } from '@testing-library/react-native';
import { launch } from '../../dev/testing/app/launch';
import { button, expectText, tap } from '../../dev/testing/app/user';

test.each([
  { level: 'kid', tab: 'Teen', lesson: /^Mug/ },
  { level: 'adult', tab: 'Kid', lesson: /^Fish/ },
] as const)(
  'a $tab lesson on a profile for $level shows no buy button',
  async ({ level, tab, lesson }) => {
    await launch({ profile: { level }, seconds: 0 });
    await tap('Inspiration');
    await tap(tab, 'tab');
    await tap(lesson);
    await tap('Start on paper');
    await expectText('Ask a grown-up to check Settings');
    expect(screen.queryByText(/buy/i)).toBeNull();
  },
);

test('at zero, Home makes no new guide', async () => {
  await launch({ seconds: 0 });
  expect(await button('Talk')).toBeDisabled();
});
