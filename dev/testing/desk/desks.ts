import { times, type Chance } from './chance';
import { box, hsl, oval, placePoints, type Mark } from './paint';

const CENTRE = { x: 105, y: 148 };
const REACH_MM = 650;

export const paintSurface = (colour: string): Mark => ({
  points: oval(CENTRE, 2 * REACH_MM),
  colour,
});

const pickDeskPoint = (chance: Chance) => ({
  x: CENTRE.x + chance.within(REACH_MM / 2),
  y: CENTRE.y + chance.within(REACH_MM / 2),
});

/** Parallel lines over the whole desk, which wave by `sway` millimetres. */
const listStripes = (spacing: number, angle: number, sway = 0) =>
  times((2 * REACH_MM) / spacing, row => {
    const line = times(21, i => ({
      x: (i / 10 - 1) * REACH_MM,
      y: row * spacing - REACH_MM + sway * Math.sin(i + row / 9),
    }));
    return placePoints(line, CENTRE, angle);
  });

function listGridLines(chance: Chance, spacing: number) {
  const angle = chance.within(Math.PI);
  return [...listStripes(spacing, angle), ...listStripes(spacing, angle + Math.PI / 2)];
}

function paintWood(chance: Chance, lightness: number): Mark[] {
  const hue = chance.between(22, 40);
  const angle = chance.happens(0.5) ? chance.within(0.1) : chance.within(Math.PI);
  const grain = listStripes(6, angle, 4).map(points => ({
    points,
    colour: hsl(hue, 45, lightness + chance.within(16)),
    width: chance.between(0.6, 6),
    opacity: 0.5,
  }));
  const joints = listStripes(chance.between(90, 400), angle).map(points => ({
    points,
    colour: hsl(hue, 40, lightness / 3),
    width: 1.5,
  }));
  return [paintSurface(hsl(hue, 45, lightness)), ...grain, ...joints];
}

export const DESKS = {
  darkWood: chance => paintWood(chance, chance.between(20, 45)),
  lightWood: chance => paintWood(chance, chance.between(60, 76)),
  plain: chance => [
    paintSurface(hsl(chance.between(0, 360), chance.between(0, 60), chance.between(10, 65))),
  ],
  light: chance => [paintSurface(hsl(chance.between(20, 60), 10, chance.between(76, 85)))],
  checked(chance) {
    const width = chance.between(10, 35);
    const colour = hsl(chance.between(0, 360), 60, 40);
    const bands = listGridLines(chance, width * 2).map(points => ({
      points,
      colour,
      width,
      opacity: 0.5,
    }));
    return [paintSurface(hsl(40, 15, 84)), ...bands];
  },
  striped(chance) {
    const width = chance.between(6, 40);
    const colour = hsl(chance.between(0, 360), 45, 35);
    const bands = listStripes(width * 2, chance.within(Math.PI));
    return [paintSurface(hsl(45, 25, 76)), ...bands.map(points => ({ points, colour, width }))];
  },
  tiled(chance) {
    const colour = chance.oneOf(['#444', '#ddd']);
    const grout = listGridLines(chance, chance.between(60, 220)).map(points => ({
      points,
      colour,
      width: 4,
    }));
    return [paintSurface(hsl(chance.between(0, 360), 12, chance.between(45, 75))), ...grout];
  },
  speckled: chance => [
    paintSurface(hsl(30, 6, 50)),
    ...times(3000, () => ({
      points: box(
        pickDeskPoint(chance),
        chance.between(2, 14),
        chance.between(2, 9),
        chance.within(2),
      ),
      colour: hsl(30, 8, chance.between(10, 85)),
    })),
  ],
} satisfies Record<string, (chance: Chance) => Mark[]>;

export type Desk = keyof typeof DESKS;
export const DESK_NAMES = Object.keys(DESKS) as Desk[];
