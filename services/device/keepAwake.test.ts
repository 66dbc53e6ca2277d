import { createKeepAwake } from './keepAwake';

test('the phone stays awake until the last screen lets go', () => {
  const library = { activateKeepAwake: jest.fn(), deactivateKeepAwake: jest.fn() };
  const keepAwake = createKeepAwake(library);
  const releaseFirst = keepAwake();
  const releaseSecond = keepAwake();

  releaseFirst();
  expect(library.deactivateKeepAwake).not.toHaveBeenCalled();
  releaseSecond();
  expect(library.deactivateKeepAwake).toHaveBeenCalled();
});
