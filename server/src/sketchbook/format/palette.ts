/** The colours that the coach can name. */
export const COLOURS = [
  'red',
  'orange',
  'yellow',
  'green',
  'blue',
  'purple',
  'pink',
  'brown',
  'grey',
  'black',
  'white',
] as const;
export type ColourName = (typeof COLOURS)[number];

/** Every paint is light enough for an ink line to show on it, even `black`. */
export const PALETTE = {
  lightRed: { hex: '#FFA69E', name: 'red' },
  red: { hex: '#FF6B6B', name: 'red' },
  darkRed: { hex: '#D9534F', name: 'red' },
  lightOrange: { hex: '#FFCFA0', name: 'orange' },
  orange: { hex: '#FFA45C', name: 'orange' },
  darkOrange: { hex: '#EE8440', name: 'orange' },
  lightYellow: { hex: '#FFF0B0', name: 'yellow' },
  yellow: { hex: '#FFDA66', name: 'yellow' },
  darkYellow: { hex: '#F2BC42', name: 'yellow' },
  lightGreen: { hex: '#C2EDB4', name: 'green' },
  green: { hex: '#74D39B', name: 'green' },
  darkGreen: { hex: '#48AB7A', name: 'green' },
  lightBlue: { hex: '#BFE0FF', name: 'blue' },
  blue: { hex: '#82B4FF', name: 'blue' },
  darkBlue: { hex: '#5B84DB', name: 'blue' },
  lightPurple: { hex: '#DDD3FF', name: 'purple' },
  purple: { hex: '#B7A2FF', name: 'purple' },
  darkPurple: { hex: '#9176DE', name: 'purple' },
  lightPink: { hex: '#FFD9E4', name: 'pink' },
  pink: { hex: '#FFA9C9', name: 'pink' },
  darkPink: { hex: '#F57BAA', name: 'pink' },
  lightBrown: { hex: '#E3BC92', name: 'brown' },
  brown: { hex: '#C08E62', name: 'brown' },
  darkBrown: { hex: '#936848', name: 'brown' },
  lightGrey: { hex: '#E2E5EB', name: 'grey' },
  grey: { hex: '#B7BDC8', name: 'grey' },
  darkGrey: { hex: '#8A8F9C', name: 'grey' },
  black: { hex: '#595B67', name: 'black' },
  white: { hex: '#FFFFFF', name: 'white' },
  cream: { hex: '#FFF5E1', name: 'white' },
  // Washes for the background, paler than anything that stands in front of them.
  sky: { hex: '#E3F2FF', name: 'blue' },
  night: { hex: '#B4BDEB', name: 'blue' },
  water: { hex: '#C4E9F5', name: 'blue' },
  grass: { hex: '#DAF3CB', name: 'green' },
  sand: { hex: '#F9E7BC', name: 'yellow' },
  skin1: { hex: '#FFE0CC', name: 'pink' },
  skin2: { hex: '#F3C7A1', name: 'brown' },
  skin3: { hex: '#DDA676', name: 'brown' },
  skin4: { hex: '#B87D52', name: 'brown' },
  skin5: { hex: '#8F5D3F', name: 'brown' },
  hairBlack: { hex: '#4F4A54', name: 'black' },
  hairBrown: { hex: '#8A5C3E', name: 'brown' },
  hairBlond: { hex: '#F5D37C', name: 'yellow' },
  hairRed: { hex: '#E0824A', name: 'orange' },
  hairGrey: { hex: '#D5D6DC', name: 'grey' },
} satisfies Record<string, { hex: string; name: ColourName }>;

export type Paint = keyof typeof PALETTE;

export const isPaint = (word: string): word is Paint => Object.hasOwn(PALETTE, word);

export const SKIN_TONES: Paint[] = ['skin1', 'skin2', 'skin3', 'skin4', 'skin5'];
export const HAIR_COLOURS: Paint[] = ['hairBlack', 'hairBrown', 'hairBlond', 'hairRed', 'hairGrey'];
