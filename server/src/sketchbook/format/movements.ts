/** Pictures get mirrored, so nothing tells left from right. */
export type Heading = 'up' | 'down' | 'across';

/** Limits on a line's measures, each of which `strokes/lineMeasures.ts` explains. */
export type Limits = Partial<Record<Measure, number>>;

export type Measure = (typeof MEASURES)[number];

export const MEASURES = [
  'length',
  'slope',
  'startSlope',
  'endSlope',
  'depth',
  'comeback',
  'corners',
  'sharpCorners',
  'notches',
  'bends',
  'turning',
  'counterTurning',
  'sharpestTurn',
  'sideCurving',
  'unevenness',
  'lopsidedness',
] as const;

/** What must hold of a line for a movement's words to be true of it. */
export type MovementRule = {
  path: 'any' | 'closed' | 'straight' | 'open' | 'elbow' | 'bulging' | 'winding';
  /** Where the line travels. For a bulging one, where it bulges; for a closed one, its longer side. */
  heading?: Heading;
  /** The general movement that also describes it, for marks that are taught together. */
  family?: string;
  least?: Limits;
  most?: Limits;
};

// Limits that several movements share.
const UNDENTED = { most: { notches: 0, counterTurning: 60 } };
const FOUR_SIDED = { most: { corners: 4, notches: 0 } };
const STRAIGHT = { depth: 0.06, corners: 0 };
const ONE_CURVE = { corners: 0, counterTurning: 45 };
const CURVE = { least: { depth: 0.03 }, most: { ...ONE_CURVE, turning: 150 } };
const LOW_ARC = { least: { depth: 0.03, comeback: 0.15 }, most: ONE_CURVE };
const ARC = { least: { depth: 0.2 }, most: { corners: 0, counterTurning: 70 } };
const UPRIGHT_ARC = { ...ARC, least: { depth: 0.2, comeback: 0.2 } };
const LOOP = { least: { depth: 0.3 }, most: { sharpCorners: 1, notches: 0, counterTurning: 150 } };
const LIMB = { least: { depth: 0.4 }, most: { notches: 2 } };
const POINT = { least: { depth: 0.22 }, most: { corners: 3, sharpCorners: 1, notches: 0 } };
const THREE_SIDES = {
  least: { turning: 110, comeback: 0.2 },
  most: { corners: 4, turning: 255, counterTurning: 60 },
};
const ONE_TURN = { corners: 1, counterTurning: 45, depth: 0.7 };
const UPRIGHT_THEN_LEVEL = {
  least: { startSlope: 45, turning: 50 },
  most: { endSlope: 38, ...ONE_TURN },
};
const LEVEL_THEN_UPRIGHT = {
  least: { endSlope: 45, turning: 50 },
  most: { startSlope: 38, ...ONE_TURN },
};
const SWERVE = { least: { counterTurning: 12 }, most: { bends: 3, corners: 0 } };
const WAVE = { least: { bends: 2 }, most: { corners: 1 } };
const ZIGZAG = { least: { corners: 2, bends: 2 }, most: { unevenness: 9 } };
const TWO_ARCS = { least: { bends: 3 }, most: { bends: 4 } };

/** The movements of a pencil. `cues.json` has the words for each. */
export const MOVEMENTS = {
  dot: { path: 'any' },
  circle: { path: 'closed' },
  oval: { path: 'closed' },
  ovalWide: { path: 'closed', heading: 'across', family: 'oval' },
  ovalTall: { path: 'closed', heading: 'up', family: 'oval' },
  rounded: { path: 'closed', most: { corners: 2, counterTurning: 110 } },
  egg: { path: 'closed', family: 'rounded', ...UNDENTED },
  bean: { path: 'closed', family: 'rounded', most: { corners: 2, bends: 3 } },
  pear: { path: 'closed', family: 'rounded' },
  sausage: { path: 'closed', family: 'rounded', most: { corners: 2, counterTurning: 45 } },
  dome: { path: 'closed', ...UNDENTED },
  bowl: { path: 'closed', ...UNDENTED },
  drop: { path: 'closed', most: { notches: 0 } },
  leaf: { path: 'closed', most: { notches: 0 } },
  crescent: { path: 'closed' },
  heart: { path: 'closed' },
  triangle: { path: 'closed', most: { corners: 3, notches: 0, sideCurving: 150 } },
  fourSides: { path: 'closed', ...FOUR_SIDED },
  square: { path: 'closed', family: 'fourSides', ...FOUR_SIDED },
  boxWide: { path: 'closed', heading: 'across', family: 'fourSides', ...FOUR_SIDED },
  boxTall: { path: 'closed', heading: 'up', family: 'fourSides', ...FOUR_SIDED },
  diamond: { path: 'closed', family: 'fourSides', ...FOUR_SIDED },
  corners: { path: 'closed', least: { corners: 3 }, most: { counterTurning: 200 } },
  star: { path: 'closed' },
  cog: { path: 'closed' },
  cloud: { path: 'closed' },
  outline: { path: 'closed' },
  straight: { path: 'straight', most: STRAIGHT },
  down: {
    path: 'straight',
    heading: 'down',
    family: 'straight',
    least: { slope: 68 },
    most: STRAIGHT,
  },
  up: { path: 'straight', heading: 'up', family: 'straight', least: { slope: 68 }, most: STRAIGHT },
  across: { path: 'straight', family: 'straight', most: { ...STRAIGHT, slope: 18 } },
  slantDown: {
    path: 'straight',
    heading: 'down',
    family: 'straight',
    most: { ...STRAIGHT, slope: 80 },
  },
  slantUp: {
    path: 'straight',
    heading: 'up',
    family: 'straight',
    most: { ...STRAIGHT, slope: 80 },
  },
  dash: { path: 'straight', family: 'straight', most: { length: 110, depth: 0.12, corners: 0 } },
  ray: { path: 'straight', family: 'straight', most: STRAIGHT },
  cross: { path: 'any' },
  curve: { path: 'open', ...CURVE, most: { ...ONE_CURVE, turning: 85 } },
  curveDown: { path: 'open', heading: 'down', family: 'curve', ...CURVE },
  curveUp: { path: 'open', heading: 'up', family: 'curve', ...CURVE },
  curveOver: { path: 'bulging', heading: 'up', family: 'curve', ...LOW_ARC },
  curveUnder: { path: 'bulging', heading: 'down', family: 'curve', ...LOW_ARC },
  smile: {
    path: 'bulging',
    heading: 'down',
    family: 'curve',
    least: { comeback: 0.05 },
    most: ONE_CURVE,
  },
  arc: { path: 'bulging', ...ARC },
  arch: { path: 'bulging', heading: 'up', family: 'arc', ...UPRIGHT_ARC },
  cup: { path: 'bulging', heading: 'down', family: 'arc', ...UPRIGHT_ARC },
  bulgeDown: { path: 'open', heading: 'down', family: 'arc', ...ARC },
  bulgeUp: { path: 'open', heading: 'up', family: 'arc', ...ARC },
  nearlyRound: {
    path: 'bulging',
    family: 'arc',
    least: { turning: 200 },
    most: { sharpCorners: 1 },
  },
  loop: { path: 'bulging', ...LOOP },
  loopUp: { path: 'bulging', heading: 'up', family: 'loop', ...LOOP },
  loopDown: { path: 'bulging', heading: 'down', family: 'loop', ...LOOP },
  paw: { path: 'bulging', heading: 'down', family: 'loop', ...LIMB },
  foot: { path: 'bulging', heading: 'down', family: 'loop', ...LIMB },
  pawOut: { path: 'bulging', family: 'loop', ...LIMB },
  hand: { path: 'bulging', family: 'loop', ...LIMB },
  fingers: { path: 'bulging', family: 'loop', least: { bends: 3 } },
  point: { path: 'bulging', ...POINT },
  pointUp: { path: 'bulging', heading: 'up', family: 'point', ...POINT },
  pointDown: { path: 'bulging', heading: 'down', family: 'point', ...POINT },
  twoPoints: { path: 'bulging', least: { bends: 3 }, most: { corners: 4 } },
  box: {
    path: 'bulging',
    least: { turning: 110 },
    most: { corners: 2, notches: 0, turning: 255, lopsidedness: 3.5 },
  },
  boxUp: { path: 'bulging', heading: 'up', family: 'box', ...THREE_SIDES },
  boxDown: { path: 'bulging', heading: 'down', family: 'box', ...THREE_SIDES },
  flare: { path: 'bulging', family: 'box' },
  cap: { path: 'bulging', heading: 'up', family: 'box' },
  bend: { path: 'bulging', least: { sharpestTurn: 20 }, most: ONE_TURN },
  downAcross: { path: 'elbow', heading: 'down', family: 'bend', ...UPRIGHT_THEN_LEVEL },
  upAcross: { path: 'elbow', heading: 'up', family: 'bend', ...UPRIGHT_THEN_LEVEL },
  acrossDown: { path: 'elbow', heading: 'down', family: 'bend', ...LEVEL_THEN_UPRIGHT },
  acrossUp: { path: 'elbow', heading: 'up', family: 'bend', ...LEVEL_THEN_UPRIGHT },
  swerve: { path: 'open', ...SWERVE },
  swerveDown: { path: 'open', heading: 'down', family: 'swerve', ...SWERVE },
  swerveUp: { path: 'open', heading: 'up', family: 'swerve', ...SWERVE },
  wave: { path: 'winding', ...WAVE },
  waveDown: { path: 'winding', heading: 'down', family: 'wave', ...WAVE },
  waveUp: { path: 'winding', heading: 'up', family: 'wave', ...WAVE },
  zigzag: { path: 'winding', ...ZIGZAG },
  zigzagDown: { path: 'winding', heading: 'down', family: 'zigzag', ...ZIGZAG },
  zigzagUp: { path: 'winding', heading: 'up', family: 'zigzag', ...ZIGZAG },
  battlements: { path: 'winding', least: { corners: 4, bends: 2 } },
  bumps: { path: 'winding', least: { bends: 3 } },
  scallops: { path: 'winding', least: { bends: 3 } },
  twoBumps: { path: 'winding', family: 'bumps', ...TWO_ARCS },
  twoDips: { path: 'winding', family: 'scallops', ...TWO_ARCS },
  hook: { path: 'open', least: { turning: 110 }, most: { corners: 0 } },
  spiral: { path: 'any', least: { turning: 430 } },
  alongside: { path: 'any' },
  follow: { path: 'any' },
} satisfies Record<string, MovementRule>;

export type Movement = keyof typeof MOVEMENTS;

export const isMovement = (word: string): word is Movement => Object.hasOwn(MOVEMENTS, word);

export function getFamily(movement: Movement): Movement {
  const { family }: MovementRule = MOVEMENTS[movement];
  return family && isMovement(family) ? family : movement;
}
