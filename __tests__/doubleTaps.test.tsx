import { screen } from '@testing-library/react-native';
import { launch } from '../dev/testing/app/launch';
import { askForGuide, doubleTap, expectText, startDrawing, tap } from '../dev/testing/app/user';

test('a double tap does not confirm "Erase everything"', async () => {
  await launch({ profile: { level: 'adult' } });
  await tap('Settings');
  await doubleTap('Erase everything', 'Yes, erase everything');
  await expectText('Erase everything?');
});

test('a double tap on Next moves one step', async () => {
  await launch();
  await startDrawing();
  await doubleTap('Next', 'Next');
  await expectText('Step 2 of 4');
});

test('a double tap on Finished does not land on Skip', async () => {
  await launch();
  await startDrawing();
  for (let step = 1; step < 4; step++) await tap('Next');
  await doubleTap('Finished', 'Skip');
  await expectText('Show me!');
});

test('a double tap skips no page of Setup', async () => {
  await launch({ profile: { setupDone: false } });
  await tap('Continue');
  await doubleTap('Continue', 'Continue');
  await expectText('Who is drawing?');
});

test('a double tap does not open the microphone on the next screen', async () => {
  await launch();
  await askForGuide();
  await doubleTap('Start on paper', 'Hold to ask');
  expect(screen.queryByText("I'm listening…")).toBeNull();
});
