import { expect, test } from 'vitest';
import { createPortrait } from '../../../../../dev/testing/portraitScene';
import { createPlane, indexToPoint } from '../../raster/plane';
import { VIEW } from '../view';
import { hasBeard } from './beard';
import { measureFace } from './face';

const CHIN_TOP_Y = 250;
const SKIN = { lightness: 160, texture: 4 };
const face = measureFace(createPortrait().faces?.[0].landmarks ?? []);

const paint = (onSkin: number, onChin: number) =>
  createPlane(VIEW, pixel => (indexToPoint(VIEW, pixel).y < CHIN_TOP_Y ? onSkin : onChin));

test.each([
  ['black, and only as rough as the skin,', true, 60, 4],
  ['in deep shadow, and smooth,', false, 60, 1],
  ['a little darker, and as rough as the skin,', false, 120, 4],
])('a chin that is %s is bearded: %s', (_, isBearded, lightness, texture) => {
  const lab = { lightness: paint(SKIN.lightness, lightness), hues: [] };

  expect(hasBeard({ lab, texture: paint(SKIN.texture, texture) }, face)).toBe(isBearded);
});
