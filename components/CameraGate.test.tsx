import { launch } from '../dev/testing/app/launch';
import { button, startLesson, tap } from '../dev/testing/app/user';

async function dismissFirstPrompt() {
  const app = await launch({
    phone: {
      permissions: { camera: 'unasked', microphone: 'granted' },
      answerToPrompts: 'unasked',
    },
  });
  const request = jest.spyOn(app.services.permissions, 'request');
  await startLesson(/^Fish/, 'AR trace');
  await button('Allow the camera');
  return request;
}

test('a dismissed prompt does not come back by itself', async () => {
  expect(await dismissFirstPrompt()).toHaveBeenCalledTimes(1);
});

test('a button asks again after a dismissed prompt', async () => {
  const request = await dismissFirstPrompt();
  await tap('Allow the camera');
  expect(request).toHaveBeenCalledTimes(2);
});
