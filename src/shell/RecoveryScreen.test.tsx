import { launch } from '../../dev/testing/app/launch';
import { expectText, tap } from '../../dev/testing/app/user';

afterEach(() => jest.mocked(console.error).mockRestore());

test('a render error shows a friendly screen that recovers', async () => {
  const app = await launch();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const thumbnail = jest.spyOn(app.services.bundled, 'lessonThumbnail').mockImplementation(() => {
    throw new Error('A broken thumbnail');
  });

  await tap('Inspiration');
  await expectText('Oops, I dropped my pencil');
  thumbnail.mockRestore();
  await tap('Try again');

  await expectText('What shall we draw today?');
});
