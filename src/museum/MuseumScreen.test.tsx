import { screen } from '@testing-library/react-native';
import { CANNED_FEEDBACK } from '../../dev/cannedReplies';
import { launch } from '../../dev/testing/app/launch';
import {
  expectText,
  finishDrawing,
  startDrawing,
  takePhoto,
  tap,
  answerGrownUpCheck,
} from '../../dev/testing/app/user';
import { artworkRow } from '../../dev/testing/artworkRow';

const exhibits = () => screen.queryAllByRole('button', { name: /^Your drawing,/ });

async function openMuseum(daysAgo: number[]) {
  await launch({ stored: db => daysAgo.forEach(days => db.put('artworks', artworkRow(days))) });
  await tap(/^Museum/);
}

async function openHungFox() {
  const app = await launch();
  await startDrawing();
  await finishDrawing();
  await takePhoto();
  await tap('Hang it');
  await tap(/^A fox in the snow/);
  return app;
}

test('a wall of 1,000 mounts only what is near the screen', async () => {
  await openMuseum([...Array(1000).keys()]);
  await expectText('1,000 drawings');
  expect(exhibits().length).toBeLessThan(12);
});

test('the timeline filter leaves out older drawings', async () => {
  await openMuseum([0, 40, 80]);
  await tap('This week', 'tab');
  expect(exhibits()).toHaveLength(1);
});

test('each month has its own heading', async () => {
  await openMuseum([0, 40]);
  expect(screen.getAllByRole('heading', { name: /\d{4}$/ })).toHaveLength(2);
});

test('deleting an artwork removes its file and its row', async () => {
  const app = await openHungFox();
  await tap('Delete');
  await expectText('Delete this drawing?');
  await tap('Delete');
  await expectText('Your first drawing will hang here');
  expect([...app.rows('artworks'), ...app.disk.pathsIn('artworks')]).toEqual([]);
});

test("an artwork's guide can be drawn again offline", async () => {
  const app = await openHungFox();
  await app.changePhone({ isOnline: false });
  await tap('Draw again');
  await expectText('Draw the head.');
});

test('the progress card follows the filter', async () => {
  await openMuseum([0, 40, 80]);
  await tap('This week', 'tab');
  await expectText('1 drawing');
});

test('any drawing can be hung, with no guide', async () => {
  const app = await launch();
  for (const name of [/^Museum/, 'Hang a drawing']) await tap(name);
  await takePhoto();
  await tap('Hang it');
  await expectText('1 drawing');
  expect(app.rows('artworks')).toMatchObject([{ guideId: null, feedback: CANNED_FEEDBACK }]);
});

test('the frame can be changed later', async () => {
  const app = await openHungFox();
  await tap('Change the frame');
  await tap('Gold', 'radio');
  expect(app.rows('artworks')).toMatchObject([{ display: 'frame_gold' }]);
});

test('a copy is shared only after the grown-up check', async () => {
  const app = await openHungFox();
  await tap('Save or share a copy');
  expect(app.state.sharedPaths).toEqual([]);
  await answerGrownUpCheck();
  expect(app.state.sharedPaths).toEqual(app.disk.pathsIn('scans'));
});

test("looking at an artwork's guide starts nothing", async () => {
  const app = await openHungFox();
  await tap('See the guide');
  await expectText('4 steps · Kid');
  expect(app.rows('sessions')).toHaveLength(1);
});

test('feedback that could not be had can be asked for later', async () => {
  const app = await launch({ phone: { isOnline: false } });
  for (const name of [/^Museum/, 'Hang a drawing']) await tap(name);
  await takePhoto();
  await tap('Hang it');
  await app.changePhone({ isOnline: true });
  for (const name of [/^Your drawing/, 'Show it to Linnet']) await tap(name);
  await expectText(CANNED_FEEDBACK);
  expect(app.rows('artworks')).toMatchObject([{ feedback: CANNED_FEEDBACK }]);
});
