import { describe, expect, test } from 'vitest';
import {
  findLines,
  listParts,
  measurePart,
  reportScene,
  sketchScene,
} from '../../../../../../dev/testing/scenes';
import { parseScene } from '../../../../../../dev/tools/scenes/notation';
import { buildDrawing } from '../../../../language/teaching/buildDrawing';
import { isValidGuide } from '../../../steps/validGuide';
import { composeScene } from '../../composeScene';
import { createFilledRegion, sampleOutlines } from '../../geometry/measure';
import { ACTIONS } from '../../idea';
import { buildFigure, type FigureOptions } from '../buildFigure';
import { getActionRecipe, showsAboveWaist } from '../recipes';

const reportAction = (scene: string) => reportScene(scene).figures[0].action;

/** One figure from its subject's usual drawing, whatever poses it has. */
const build = (figure: string, options?: Partial<FigureOptions>) =>
  buildFigure(parseScene(figure).figures[0], { level: 'kid', itemNumber: 2, ...options });

const FOR_ANYONE = ACTIONS.filter(
  id => !getActionRecipe(id).only && getActionRecipe(id).needs !== 'pose',
);

describe.each(['toddler', 'kid'] as const)('at %s level', level => {
  test.each(FOR_ANYONE)('an elf can %s', action => {
    const { sketch, drawn } = composeScene(parseScene(`elf+${action}`), level, 0);
    const guide = { title: action, ...buildDrawing(sketch, { level, language: 'en' }) };
    expect([drawn.figures[0].action, isValidGuide(guide, level)]).toEqual([action, true]);
  });
});

describe('who can do it', () => {
  test.each(['burn', 'explode', 'melt'])('no person or animal is made to %s', action => {
    expect(['girl', 'cat'].map(id => reportAction(`${id}+${action}`))).toEqual([
      undefined,
      undefined,
    ]);
  });

  test('an action for some subjects is drawn on those that it lists, by name or by group', () => {
    expect(['snowman', 'cheese'].map(id => reportAction(`${id}+melt`))).toEqual(['melt', 'melt']);
  });

  test('an action that needs a pose is left out without one', () => {
    expect(reportAction('camel+karate')).toBeUndefined();
  });

  test('an animal on four legs has no hand to wave', () => {
    expect(reportAction('camel+wave')).toBeUndefined();
  });

  test('an action is left out if its accessory cannot be worn', () => {
    expect(reportAction('fence+sunbathe')).toBeUndefined();
  });

  test('an action is left out if a piece has no place to go', () => {
    expect(reportAction('fence+sneeze')).toBeUndefined();
  });

  test('an action that is left out leaves no trace', () => {
    expect(sketchScene('camel+wave')).toEqual(sketchScene('camel'));
  });

  test('a thing gets arms for work that takes hands', () => {
    expect(listParts(sketchScene('pear+paint'))).toContain('hands');
  });

  test('a thing gets legs to run on, but a vehicle does not', () => {
    expect(listParts(sketchScene('pear+run'))).toContain('legs');
    expect(listParts(sketchScene('bus+run'))).not.toContain('legs');
  });
});

describe('the body', () => {
  test('a waving arm is raised', () => {
    const measureTop = (figure: string) => measurePart(build(figure).figure, 'arms').top;
    expect(measureTop('woman+wave')).toBeLessThan(measureTop('woman') - 50);
  });

  test('a figure that hangs has its head below its shoes', () => {
    const sketch = sketchScene('elf+hang');
    expect(measurePart(sketch, 'head').top).toBeGreaterThan(measurePart(sketch, 'shoes').bottom);
  });

  test("an action's own pose is not leant", () => {
    const measureHead = (figure: string) =>
      measurePart(build(figure, { variant: 'jump' }).figure, 'head');
    expect(measureHead('frog+jump')).toEqual(measureHead('frog'));
  });

  test('a flier comes down to what stands on the ground', () => {
    expect(build('fairy+cook').figure.lives).toBe('land');
  });
});

describe('the face', () => {
  test('a mood wins over the face that goes with an action', () => {
    expect(listParts(sketchScene('elf+cheer+sad'))).toContain('tears');
  });

  test('a mouth that does the action stays open in any mood', () => {
    expect(findLines(sketchScene('elf+sing+sad'), 'mouth')[0].fill).toBe('white');
  });
});

describe('pieces', () => {
  test('someone with hands digs with a spade, and an animal without', () => {
    expect(listParts(sketchScene('elf+dig'))).toContain('spade');
    expect(listParts(sketchScene('badger+dig'))).not.toContain('spade');
  });

  test('an easel stands on the ground ahead of the painter', () => {
    const sketch = sketchScene('elf+paint');
    const [easel, shoes] = [measurePart(sketch, 'easel'), measurePart(sketch, 'shoes')];
    expect(easel.right).toBeLessThan(shoes.left);
    expect(easel.bottom).toBeCloseTo(shoes.bottom);
  });

  test("a broom reaches the ground from a giraffe's mouth", () => {
    const { figure } = build('giraffe+sweep');
    expect(measurePart(figure, 'broom').bottom).toBeCloseTo(measurePart(figure, 'legs').bottom, -2);
  });

  test('a figure turns round to have its free hand by its work', () => {
    const { hand } = build('grandpa+garden').figure.anchors;
    expect(hand?.[0].x).toBeLessThan(500);
  });

  test('a second cook does without a stove of their own', () => {
    const parts = listParts(build('elf+cook', { sharesPieces: true }).figure);
    expect([parts.includes('spoon'), parts.includes('stove')]).toEqual([true, false]);
  });

  test('a second cook keeps the stove that their own dish is on', () => {
    const { figure } = build('elf+cook+hold:pear', { sharesPieces: true });
    expect(listParts(figure)).toContain('stove');
  });

  test('mud keeps off the face', () => {
    const sketch = sketchScene('smiley+getMuddy');
    const face = ['eyes', 'mouth'].flatMap(part => findLines(sketch, part));
    expect(sampleOutlines(face).some(createFilledRegion(findLines(sketch, 'mud')))).toBe(false);
  });

  test('shouting shows in a boat, and digging does not', () => {
    expect([
      showsAboveWaist(getActionRecipe('shout')),
      showsAboveWaist(getActionRecipe('dig')),
    ]).toEqual([true, false]);
  });
});

test('a pose goes with the action that it was chosen for', () => {
  expect(sketchScene('cat+karate')).toEqual(sketchScene('cat'));
});

test('splashes show above the rim of a bath', () => {
  expect(reportScene('duck+splash+in,bath').figures[0].action).toBe('splash');
});

test('one who slides on a host takes no ice along', () => {
  expect(listParts(sketchScene('pig+slide'))).toContain('ice');
  expect(listParts(sketchScene('pig+slide/rainbow'))).not.toContain('ice');
});

test('jaws that cannot show a gap lose no tooth', () => {
  expect(reportAction('crocodile+loseTooth')).toBeUndefined();
});

test('long jaws hold a tool by their tip', () => {
  const sketch = sketchScene('crocodile+cook');
  expect(measurePart(sketch, 'spoon').right).toBeLessThan(measurePart(sketch, 'eyes').left);
});

test('no paw is raised behind long jaws', () => {
  expect(listParts(sketchScene('crocodile+cook'))).not.toContain('arms');
});

test('a wide creature with claws is not stood on end to lie down', () => {
  const { width, height } = measurePart(sketchScene('crab+lieDown'), 'eyes');
  expect(width).toBeGreaterThan(height);
});

describe("the setting's floor", () => {
  test.each(['dive', 'splash', 'float', 'jump'])('nobody needs a float to %s in a pool', action => {
    expect(listParts(sketchScene(`elf+${action}@pool`))).not.toContain('float');
  });

  test('nobody casts a shadow while floating in space', () => {
    expect(listParts(sketchScene('elf+float@space'))).not.toContain('shadow');
  });

  test('boots that the water would hide are not reported as drawn', () => {
    expect(reportScene('elf+splash+boots@pool').figures[0].accessories).toEqual([]);
  });
});
