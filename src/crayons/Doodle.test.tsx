import { screen } from '@testing-library/react-native';
import { launch } from '../../dev/testing/app/launch';
import { moveFingers, tap } from '../../dev/testing/app/user';

test('a crayon follows the finger that moves, and not one that rests', async () => {
  await launch();
  await tap('Crayons', 'switch');
  const palm = { x: 10, y: 400 };

  await moveFingers('doodle', [palm, { x: 100, y: 100 }], [palm, { x: 130, y: 100 }]);

  expect(screen.getByTestId('crayon mark')).toHaveProp('d', expect.stringMatching(/^M130 100/));
});
