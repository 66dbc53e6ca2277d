import { describe, expect, test } from 'vitest';
import { findSketchFaults } from '../../../../dev/tools/sketchbook/faults';
import { drawStrokes } from '../strokes/drawStrokes';
import { openSketchFolder } from './sketchFolder';
import { loadSubject, subjects } from './subjects';
import { loadTexts } from '../../language/text/texts';
import { accessories, loadSetting, settings, getUsualSubject } from './props';

describe.each(settings.ids)('the setting %s', id => {
  test.each(['toddler', 'kid'] as const)('has a sound %s drawing', level => {
    expect(findSketchFaults(loadSetting(id, level))).toEqual([]);
  });

  test('gives a toddler two to four strokes', () => {
    const strokes = [...drawStrokes(loadSetting(id, 'toddler'), 'toddler').values()].flat();
    expect([2, 3, 4]).toContain(strokes.length);
  });

  test('has a usual subject that is in the sketchbook', () => {
    expect(subjects.ids).toContain(getUsualSubject(id));
  });

  test('suggests only accessories that are in the sketchbook', () => {
    expect(accessories.ids).toEqual(expect.arrayContaining(loadSetting(id).accessories));
  });
});

test.each(openSketchFolder('accessories').ids)('the accessory %s has a sound drawing', file => {
  expect(findSketchFaults(accessories.open(file))).toEqual([]);
});

test('every setting and accessory has its title and words', () => {
  const texts = loadTexts('en', 'scenes');
  expect(Object.keys(texts.settings).sort()).toEqual(settings.ids.toSorted());
  expect(Object.keys(texts.accessories).sort()).toEqual(accessories.ids.toSorted());
});

test('subjects name only settings that are in the sketchbook', () => {
  const named = subjects.ids.flatMap(id => loadSubject(id).settings);
  expect(named.filter(id => !settings.ids.includes(id))).toEqual([]);
});
