const light = {
  isDark: false,
  page: '#F4F4F5',
  wall: '#EFEAE2',
  card: '#FFFFFF',
  control: '#FFFFFF',
  border: '#E4E4E7',
  track: '#D4D4D8',
  text: '#18181B',
  hint: '#5B5B66',
  accent: '#0063F8',
  accentText: '#0057DB',
  accentSoft: '#E3EDFE',
  onAccent: '#FFFFFF',
  danger: '#C81E1E',
  dangerText: '#B91C1C',
  success: '#0B8457',
  notice: '#FFF4D6',
  scrim: 'rgba(10, 10, 11, 0.5)',
};

export type Theme = typeof light;

const dark: Theme = {
  ...light,
  isDark: true,
  page: '#0A0A0B',
  wall: '#1C1917',
  card: '#161618',
  control: '#27272A',
  border: '#2E2E33',
  track: '#52525B',
  text: '#FAFAFA',
  hint: '#A1A1AA',
  accentText: '#8FB4FF',
  accentSoft: '#12233F',
  dangerText: '#FF9B9B',
  success: '#3DD9A0',
  notice: '#352B10',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const THEMES = { light, dark };

export const CRAYONS = {
  blue: '#0063F8',
  purple: '#7C5CFF',
  pink: '#FF5FA2',
  orange: '#FF8A3D',
  yellow: '#FFC94A',
  green: '#19B87A',
};
export type CrayonName = keyof typeof CRAYONS;

/** The same in light and dark: a drawing always sits on paper. */
export const PAPER = {
  white: '#FFFFFF',
  ink: '#18181B',
  earlierInk: '#71717A',
  newInk: CRAYONS.blue,
  upcomingInk: '#BDD4FD',
  startRing: CRAYONS.green,
  highlight: CRAYONS.yellow,
  pencilWood: '#F5DDB5',
  /** Behind the pencil drawings of the older levels. */
  ivory: '#F7F4EE',
  tints: ['#E6EEFF', '#FFF4DB', '#E2F6EC', '#FFE9F2', '#FFEFE5', '#EEEAFF'],
};

/** Far from pencil grey, and from each other. */
export const TRACE_LINES = { blue: '#0063F8', pink: '#FF1F8E', green: '#00C853' };

/** From the outer edge of a moulding to the inner one. */
export const FRAMES = {
  frame_wood: ['#6B3F1D', '#B57C48', '#A0683A', '#8A5629', '#A9723F', '#5A3316'],
  frame_gold: ['#9A7213', '#F7E08F', '#D9AE3C', '#A67C16', '#F1D374', '#8A6410'],
  mat: '#F7F3EA',
  matEdge: '0 0 0 1px #DDD5C4',
  tape: 'rgba(255, 201, 74, 0.78)',
  shadow: '0 3px 8px rgba(40, 25, 5, 0.28)',
};

export const MASCOT = {
  body: CRAYONS.blue,
  wing: '#00327C',
  breast: CRAYONS.pink,
  beak: CRAYONS.yellow,
};

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const RADIUS = { inner: 12, card: 16, sheet: 24, pill: 999 };
export const TOUCH = { least: 48, drawing: 56 };
export const HEADER_HEIGHT = 60;
export const ENTRANCE_MS = 350;
/** On a tablet, content keeps to a column this wide. */
export const WIDEST_COLUMN = 560;
