import { expect, test } from 'vitest';
import { measureSubject } from '../../../../../../dev/testing/measureSubject';
import { measurePart, reportScene, sketchScene } from '../../../../../../dev/testing/scenes';

test('a swimmer goes under a boat', () => {
  const sketch = sketchScene('shark+under,rowingBoat');
  expect(measureSubject(sketch, 'shark').y).toBeGreaterThan(measurePart(sketch, 'waves.2').bottom);
});

test('one who cannot swim does not go under a boat', () => {
  expect(reportScene('baby+under,rowingBoat').figures[0].relation).toBeUndefined();
});

test('a bowl is a fishbowl only for a swimmer', () => {
  const hosts = ['fish+in,bowl', 'cat+in,bowl'].map(scene => reportScene(scene).figures[1].subject);
  expect(hosts).toEqual(['fishbowl', 'bowl']);
});
