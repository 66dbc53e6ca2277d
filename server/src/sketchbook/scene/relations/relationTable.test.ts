import { compact, intersection } from 'es-toolkit';
import { expect, test } from 'vitest';
import { reportScene } from '../../../../../dev/testing/scenes';
import { accessories } from '../../library/props';
import { pieces } from '../figure/pieces';
import { ACTIONS, ITEM_USES, MOODS } from '../idea';
import { isPairRelation, getRelationRecipe, RELATIONS } from './relationTable';

const recipes = Object.values(getRelationRecipe);

test('every piece that the table names has a file', () => {
  const named = compact(recipes.flatMap(({ line, piece }) => [line?.file, piece?.file]));
  expect(pieces.files).toEqual(expect.arrayContaining(named));
});

test('every accessory that the table names has a file', () => {
  const named = recipes.flatMap(({ guest, host }) => [...guest.accessories, ...host.accessories]);
  expect(accessories.ids).toEqual(expect.arrayContaining(named));
});

test('no relation shares its id with another twist', () => {
  expect(intersection<string>(RELATIONS, [...ACTIONS, ...MOODS, ...ITEM_USES])).toEqual([]);
});

test.each(RELATIONS.filter(isPairRelation))('a princess and a king can show %s', relation => {
  const levels = ['toddler', 'kid'] as const;
  const shown = levels.map(
    level => reportScene(`princess+${relation},king`, level).figures[0].relation,
  );
  expect(shown).toEqual([relation, relation]);
});
