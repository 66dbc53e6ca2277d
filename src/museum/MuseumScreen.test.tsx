import { screen } from '@testing-library/react-native';
import { launch } from '../../dev/testing/app/launch';
import {
  expectText,
  finishDrawing,
  startDrawing,
  takePhoto,
  tap,
} from '../../dev/testing/app/user';
import { artworkRow } from '../../dev/testing/artworkRow';

const exhibits = () => screen.queryAllByRole('button', { name: /^Your drawing,/ });

async function openMuseumOf(daysAgo: number[]) {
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
  await openMuseumOf([...Array(1000).keys()]);
  await expectText('1,000 drawings');
  expect(exhibits().length).toBeLessThan(12);
});

test('the timeline filter leaves out older drawings', async () => {
  await openMuseumOf([0, 40, 80]);
  await tap('This week', 'tab');
  expect(exhibits()).toHaveLength(1);
});

test('each month has its own heading', async () => {
  await openMuseumOf([0, 40]);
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
