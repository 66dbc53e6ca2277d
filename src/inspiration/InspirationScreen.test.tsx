import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { launch } from '../../dev/testing/app/launch';
import { button, expectText, tap } from '../../dev/testing/app/user';

test('a subject on a shelf opens its guide at the chosen level', async () => {
  const app = await launch();
  await tap('Inspiration');
  await tap('Toddler', 'tab');
  await tap('A fox');
  await button('Start on paper');
  expect(app.server.bodiesSentTo('/guide')).toMatchObject([{ prompt: 'A fox', level: 'toddler' }]);
});

test('long shelves mount only the pictures near the screen', async () => {
  const app = await launch();
  const subjects = range(40).map(id => ({ id: `${id}`, title: 'A thing' }));
  app.server.replies['/subjects'] = {
    body: { themes: range(20).map(id => ({ id: `${id}`, title: 'Things', subjects })) },
  };
  await tap('Inspiration');
  expect((await screen.findAllByText('A thing')).length).toBeLessThan(20);
});

test('offline, the shelves go and the lessons stay', async () => {
  const app = await launch();
  await tap('Inspiration');
  await expectText('Wild animals');
  await app.changePhone({ isOnline: false });
  expect(screen.queryByText('Wild animals')).toBeNull();
  expect(await button(/^Fish/)).toBeEnabled();
});
