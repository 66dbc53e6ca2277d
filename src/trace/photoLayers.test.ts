import type { Guide } from '../../common/guide';
import { rectangle } from '../../common/paper/quad';
import { createGuideRecord } from '../../services/storage/guides';
import { listLayerChoices, resolveLayers } from './photoLayers';

const STEP = { instruction: 'A line', strokes: [{ d: 'M0 0L9 9', width: 5 }], newStrokeFrom: 0 };

const createPhotoGuide = (more: Partial<Guide>) => ({
  ...createGuideRecord(
    { title: 'A jug', steps: [STEP], ...more },
    { source: 'photo', level: 'kid', language: 'en' },
  ),
  sourcePhotoPath: 'photos/jug.jpg',
});

test('a guide that knows where its photo lies can show both', () => {
  const guide = createPhotoGuide({ photoCorners: rectangle(750, 1000) });
  expect(listLayerChoices(guide)).toEqual(['lines', 'photo', 'both']);
});

test('a guide that does not know where its photo lies never shows both', () => {
  expect(listLayerChoices(createPhotoGuide({}))).toEqual(['lines', 'photo']);
});

test('a guide whose photo was deleted shows its lines', () => {
  expect(resolveLayers({ ...createPhotoGuide({}), sourcePhotoPath: null }, 'photo')).toBe('lines');
});
