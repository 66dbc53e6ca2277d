import { describe, expect, test } from 'vitest';
import { faultsOfSketch } from '../../../dev/tools/sketchbook/faults';
import type sceneTexts from '../../text/en/scenes.json';
import { inkOf } from '../drawing/ink';
import { shelf } from '../sketchbook/shelf';
import { subjectAt, subjects } from '../sketchbook/subjects';
import { textsOf } from '../text/texts';
import { accessories, settingAt, settings, usualSubjectOf } from './props';

describe.each(settings.ids)('the setting %s', id => {
  test.each(['toddler', 'kid'] as const)('has a sound %s drawing', level => {
    expect(faultsOfSketch(settingAt(level, id))).toEqual([]);
  });

  test('gives a toddler two to four strokes', () => {
    const strokes = [...inkOf(settingAt('toddler', id), 'toddler').values()].flat();
    expect([2, 3, 4]).toContain(strokes.length);
  });

  test('has a usual subject that is in the sketchbook', () => {
    expect(subjects.ids).toContain(usualSubjectOf(id));
  });

  test('suggests only accessories that are in the sketchbook', () => {
    expect(accessories.ids).toEqual(expect.arrayContaining(settingAt('kid', id).accessories));
  });
});

test.each(shelf('accessories').ids)('the accessory %s has a sound drawing', file => {
  expect(faultsOfSketch(accessories.open(file, 'kid'))).toEqual([]);
});

test('every setting and accessory has its title and words', () => {
  const texts = textsOf<typeof sceneTexts>('en', 'scenes');
  expect(Object.keys(texts.settings).sort()).toEqual(settings.ids.toSorted());
  expect(Object.keys(texts.accessories).sort()).toEqual(accessories.ids.toSorted());
});

test('subjects name only settings that are in the sketchbook', () => {
  const named = subjects.ids.flatMap(id => subjectAt('kid', id).settings);
  expect(named.filter(id => !settings.ids.includes(id))).toEqual([]);
});
