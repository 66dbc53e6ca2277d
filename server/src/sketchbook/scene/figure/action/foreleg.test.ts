import { expect, test } from 'vitest';
import { findLines, listParts, sketchScene } from '../../../../../../dev/testing/scenes';

test('an animal on four legs holds a tool in a raised paw', () => {
  expect(listParts(sketchScene('cow+sweep'))).toContain('arms');
});

test('the raised leg no longer stands on the ground', () => {
  const [working, idle] = ['cow+sweep', 'cow'].map(scene => findLines(sketchScene(scene), 'legs'));
  expect(working.length).toBeLessThan(idle.length);
});

test('an action with no tool raises no paw', () => {
  expect(listParts(sketchScene('cow+sing'))).not.toContain('arms');
});
