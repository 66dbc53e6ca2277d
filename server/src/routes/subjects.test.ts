import { chunk } from 'es-toolkit';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { subjectsReply } from '../../../common/api';
import { testBackend } from '../../../dev/testing/backend';
import { subjects } from '../sketchbook/library/subjects';

const { app } = await testBackend();

const listThemes = async (language: string) =>
  subjectsReply.parse((await app.inject(`/subjects?language=${language}`)).json()).themes;

async function isColoured(url: string) {
  const { rawPayload } = await app.inject(url);
  const pixels = await sharp(rawPayload).flatten().raw().toBuffer();
  return chunk([...pixels], 3).some(([red, , blue]) => Math.abs(red - blue) > 50);
}

test('every subject is on one shelf', async () => {
  const shelved = (await listThemes('en')).flatMap(theme => theme.subjects.map(({ id }) => id));
  expect(shelved.sort()).toEqual(subjects.ids.toSorted());
});

test('subjects are titled in the language asked for', async () => {
  const shelved = (await listThemes('de')).flatMap(theme => theme.subjects);
  expect(shelved).toContainEqual({ id: 'fox', title: 'Ein Fuchs' });
});

test('a picture is a small PNG with no background', async () => {
  const { rawPayload } = await app.inject('/subjects/fox.png');
  expect(await sharp(rawPayload).metadata()).toMatchObject({
    format: 'png',
    width: 256,
    hasAlpha: true,
  });
});

test("a child's picture is coloured", async () => {
  expect(await isColoured('/subjects/fox.png?level=kid')).toBe(true);
});

test("an adult's picture is in pencil", async () => {
  expect(await isColoured('/subjects/fox.png?level=adult')).toBe(false);
});

test('the phone may keep a picture', async () => {
  expect((await app.inject('/subjects/fox.png')).headers['cache-control']).toMatch(/max-age=[1-9]/);
});

test.each(['nothing', 'fox.toddler', '..%2Fsettings%2Fsnow'])('%s has no picture', async id => {
  expect((await app.inject(`/subjects/${id}.png`)).statusCode).toBe(404);
});

test('pictures do not use up the requests that a guide needs', async () => {
  const limited = await testBackend({}, { RATE_LIMIT_PER_MINUTE: '1' });
  await limited.app.inject('/subjects/fox.png');
  await limited.app.inject('/subjects/house.png');
  expect((await limited.post('/guide', { prompt: 'a fox' })).status).toBe(200);
});
