import { screen } from '@testing-library/react-native';
import { launch } from '../../dev/testing/app/launch';
import { moveFingers, tap } from '../../dev/testing/app/user';

const marks = () => screen.queryAllByTestId('crayon mark');
const scribble = () => moveFingers('doodle', [{ x: 10, y: 10 }], [{ x: 90, y: 40 }]);

beforeEach(async () => {
  await launch();
  await tap('Crayons', 'switch');
  await scribble();
});

test('a new stroke does not render the earlier ones again', async () => {
  const { props } = marks()[0];
  await scribble();
  expect(marks()).toHaveLength(2);
  expect(marks()[0].props).toBe(props);
});

test('Clear wipes the doodle', async () => {
  await tap('Clear');
  expect(marks()).toEqual([]);
});

test('nothing is kept once the crayons are put away', async () => {
  await tap('Crayons', 'switch');
  await tap('Crayons', 'switch');
  expect(marks()).toEqual([]);
});
