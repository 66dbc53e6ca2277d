import { describe, expect, test } from 'vitest';
import { countToddlerLines } from '../../../../dev/tools/sketchbook/faults';
import { loadSubject, subjects } from './subjects';
import { loadTexts } from '../../language/text/texts';
import { accessories, loadAccessory, loadSetting, settings, getUsualSubject } from './props';

describe.each(settings.ids)('the setting %s', id => {
  test('gives a toddler two to four lines', () => {
    expect([2, 3, 4]).toContain(countToddlerLines(loadSetting(id, 'toddler')));
  });

  test('has a usual subject that is in the sketchbook', () => {
    expect(subjects.ids).toContain(getUsualSubject(id));
  });

  test('suggests only accessories that are in the sketchbook', () => {
    expect(accessories.ids).toEqual(expect.arrayContaining(loadSetting(id).accessories));
  });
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

test('accessories name only files and subjects that are in the sketchbook', () => {
  const unknown = accessories.ids.flatMap(id => {
    const { needs, otherFiles, notFor } = loadAccessory(id);
    return [
      ...[...needs, ...otherFiles].filter(file => !accessories.has(file)),
      ...notFor.filter(subject => !subjects.has(subject)),
    ];
  });
  expect(unknown).toEqual([]);
});
