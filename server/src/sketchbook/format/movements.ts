/** Pictures get mirrored, so nothing tells left from right. */
export type Heading = 'up' | 'down' | 'across';

/** What must hold of a line for a movement's words to be true of it. */
export type MovementRule = {
  path: 'any' | 'closed' | 'straight' | 'open' | 'bulging' | 'winding';
  /** Where the line travels. For a bulging one, where it bulges; for a closed one, its longer side. */
  heading?: Heading;
  /** The general movement that also describes it, for marks that are taught together. */
  family?: string;
};

/** The movements of a pencil. `cues.json` has the words for each. */
export const MOVEMENTS = {
  dot: { path: 'any' },
  circle: { path: 'closed' },
  oval: { path: 'closed' },
  ovalWide: { path: 'closed', heading: 'across', family: 'oval' },
  ovalTall: { path: 'closed', heading: 'up', family: 'oval' },
  rounded: { path: 'closed' },
  egg: { path: 'closed', family: 'rounded' },
  bean: { path: 'closed', family: 'rounded' },
  pear: { path: 'closed', family: 'rounded' },
  sausage: { path: 'closed', family: 'rounded' },
  dome: { path: 'closed' },
  bowl: { path: 'closed' },
  drop: { path: 'closed' },
  leaf: { path: 'closed' },
  crescent: { path: 'closed' },
  heart: { path: 'closed' },
  triangle: { path: 'closed' },
  fourSides: { path: 'closed' },
  square: { path: 'closed', family: 'fourSides' },
  boxWide: { path: 'closed', heading: 'across', family: 'fourSides' },
  boxTall: { path: 'closed', heading: 'up', family: 'fourSides' },
  diamond: { path: 'closed', family: 'fourSides' },
  corners: { path: 'closed' },
  star: { path: 'closed' },
  cog: { path: 'closed' },
  cloud: { path: 'closed' },
  outline: { path: 'closed' },
  straight: { path: 'straight' },
  down: { path: 'straight', heading: 'down', family: 'straight' },
  up: { path: 'straight', heading: 'up', family: 'straight' },
  across: { path: 'straight', heading: 'across', family: 'straight' },
  slantDown: { path: 'straight', heading: 'down', family: 'straight' },
  slantUp: { path: 'straight', heading: 'up', family: 'straight' },
  dash: { path: 'straight', family: 'straight' },
  ray: { path: 'straight', family: 'straight' },
  cross: { path: 'any' },
  curve: { path: 'open' },
  curveDown: { path: 'open', heading: 'down', family: 'curve' },
  curveUp: { path: 'open', heading: 'up', family: 'curve' },
  curveOver: { path: 'bulging', heading: 'up', family: 'curve' },
  curveUnder: { path: 'bulging', heading: 'down', family: 'curve' },
  smile: { path: 'bulging', heading: 'down', family: 'curve' },
  arc: { path: 'bulging' },
  arch: { path: 'bulging', heading: 'up', family: 'arc' },
  cup: { path: 'bulging', heading: 'down', family: 'arc' },
  bulgeDown: { path: 'open', heading: 'down', family: 'arc' },
  bulgeUp: { path: 'open', heading: 'up', family: 'arc' },
  nearlyRound: { path: 'bulging', family: 'arc' },
  loop: { path: 'bulging' },
  loopUp: { path: 'bulging', heading: 'up', family: 'loop' },
  loopDown: { path: 'bulging', heading: 'down', family: 'loop' },
  paw: { path: 'bulging', heading: 'down', family: 'loop' },
  foot: { path: 'bulging', heading: 'down', family: 'loop' },
  pawOut: { path: 'bulging', family: 'loop' },
  hand: { path: 'bulging', family: 'loop' },
  fingers: { path: 'bulging', family: 'loop' },
  point: { path: 'bulging' },
  pointUp: { path: 'bulging', heading: 'up', family: 'point' },
  pointDown: { path: 'bulging', heading: 'down', family: 'point' },
  twoPoints: { path: 'bulging' },
  box: { path: 'bulging' },
  boxUp: { path: 'bulging', heading: 'up', family: 'box' },
  boxDown: { path: 'bulging', heading: 'down', family: 'box' },
  flare: { path: 'bulging', family: 'box' },
  cap: { path: 'bulging', heading: 'up', family: 'box' },
  bend: { path: 'bulging' },
  downAcross: { path: 'open', heading: 'down', family: 'bend' },
  upAcross: { path: 'open', heading: 'up', family: 'bend' },
  acrossDown: { path: 'open', heading: 'down', family: 'bend' },
  acrossUp: { path: 'open', heading: 'up', family: 'bend' },
  swerve: { path: 'open' },
  swerveDown: { path: 'open', heading: 'down', family: 'swerve' },
  swerveUp: { path: 'open', heading: 'up', family: 'swerve' },
  wave: { path: 'winding' },
  waveDown: { path: 'winding', heading: 'down', family: 'wave' },
  waveUp: { path: 'winding', heading: 'up', family: 'wave' },
  zigzag: { path: 'winding' },
  zigzagDown: { path: 'winding', heading: 'down', family: 'zigzag' },
  zigzagUp: { path: 'winding', heading: 'up', family: 'zigzag' },
  battlements: { path: 'winding' },
  bumps: { path: 'winding' },
  scallops: { path: 'winding' },
  twoBumps: { path: 'winding', family: 'bumps' },
  twoDips: { path: 'winding', family: 'scallops' },
  hook: { path: 'open' },
  spiral: { path: 'any' },
  alongside: { path: 'any' },
  follow: { path: 'any' },
} satisfies Record<string, MovementRule>;

export type Movement = keyof typeof MOVEMENTS;

export const isMovement = (word: string): word is Movement => Object.hasOwn(MOVEMENTS, word);

export function getFamily(movement: Movement): Movement {
  const { family }: MovementRule = MOVEMENTS[movement];
  return family && isMovement(family) ? family : movement;
}
