import { times, type Chance } from './deskScenesChance';
import { box, hsl, oval, placed, type Mark } from './deskScenesPaint';

const CENTRE = { x: 105, y: 148 };
const REACH = 650;

export const surface = (colour: string): Mark => ({ points: oval(CENTRE, 2 * REACH), colour });

const anywhere = (chance: Chance) => ({
  x: CENTRE.x + chance.within(REACH / 2),
  y: CENTRE.y + chance.within(REACH / 2),
});

/** Parallel lines over the whole desk, which wave by `sway` millimetres. */
const stripes = (spacing: number, angle: number, sway = 0) =>
  times((2 * REACH) / spacing, row => {
    const line = times(21, i => ({
      x: (i / 10 - 1) * REACH,
      y: row * spacing - REACH + sway * Math.sin(i + row / 9),
    }));
    return placed(line, CENTRE, angle);
  });

function grid(chance: Chance, spacing: number) {
  const angle = chance.within(Math.PI);
  return [...stripes(spacing, angle), ...stripes(spacing, angle + Math.PI / 2)];
}

function wood(chance: Chance, lightness: number): Mark[] {
  const hue = chance.between(22, 40);
  const angle = chance.happens(0.5) ? chance.within(0.1) : chance.within(Math.PI);
  const grain = stripes(6, angle, 4).map(points => ({
    points,
    colour: hsl(hue, 45, lightness + chance.within(16)),
    width: chance.between(0.6, 6),
    opacity: 0.5,
  }));
  const joints = stripes(chance.between(90, 400), angle).map(points => ({
    points,
    colour: hsl(hue, 40, lightness / 3),
    width: 1.5,
  }));
  return [surface(hsl(hue, 45, lightness)), ...grain, ...joints];
}

export const DESKS = {
  darkWood: chance => wood(chance, chance.between(20, 45)),
  lightWood: chance => wood(chance, chance.between(60, 76)),
  plain: chance => [
    surface(hsl(chance.between(0, 360), chance.between(0, 60), chance.between(10, 65))),
  ],
  light: chance => [surface(hsl(chance.between(20, 60), 10, chance.between(76, 85)))],
  checked(chance) {
    const width = chance.between(10, 35);
    const colour = hsl(chance.between(0, 360), 60, 40);
    const bands = grid(chance, width * 2).map(points => ({ points, colour, width, opacity: 0.5 }));
    return [surface(hsl(40, 15, 84)), ...bands];
  },
  striped(chance) {
    const width = chance.between(6, 40);
    const colour = hsl(chance.between(0, 360), 45, 35);
    const bands = stripes(width * 2, chance.within(Math.PI));
    return [surface(hsl(45, 25, 76)), ...bands.map(points => ({ points, colour, width }))];
  },
  tiled(chance) {
    const colour = chance.oneOf(['#444', '#ddd']);
    const grout = grid(chance, chance.between(60, 220)).map(points => ({
      points,
      colour,
      width: 4,
    }));
    return [surface(hsl(chance.between(0, 360), 12, chance.between(45, 75))), ...grout];
  },
  speckled: chance => [
    surface(hsl(30, 6, 50)),
    ...times(3000, () => ({
      points: box(anywhere(chance), chance.between(2, 14), chance.between(2, 9), chance.within(2)),
      colour: hsl(30, 8, chance.between(10, 85)),
    })),
  ],
} satisfies Record<string, (chance: Chance) => Mark[]>;

export type Desk = keyof typeof DESKS;
export const DESK_NAMES = Object.keys(DESKS) as Desk[];
