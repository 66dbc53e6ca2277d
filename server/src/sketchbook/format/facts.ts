import { isPaint, type Paint } from './palette';

export const PART_SHAPES = [
  'circle',
  'oval',
  'egg',
  'halfCircle',
  'dot',
  'triangle',
  'square',
  'rectangle',
  'diamond',
  'star',
  'heart',
  'crescent',
  'teardrop',
  'leaf',
  'bean',
  'sausage',
  'cone',
  'cloud',
  'fan',
  'band',
  'line',
  'curve',
  'wave',
  'zigzag',
  'spiral',
] as const;
export type PartShape = (typeof PART_SHAPES)[number];

/** What a file says of a part. `colour` is given only where the part's own paint would mislead. */
export type Facts = { shape?: PartShape; count?: number; colour?: Paint };

/** A part that has no shape of its own, as paws are the ends of legs. Its name has no figure number. */
export type HeldPart = Facts & { name: string };

export type StatedPart = HeldPart & { within?: string };

/** Reads `data-facts`, such as `ears 2 triangle; paws 4 oval brown in legs`. */
export function parseFacts(attribute = ''): StatedPart[] {
  const entries = attribute.split(';').filter(entry => entry.trim());
  return entries.map(entry => {
    const [description, within] = entry.trim().split(' in ');
    const [name, ...words] = description.split(/\s+/);
    return Object.assign({ name, within }, ...words.map(parseFact));
  });
}

function parseFact(word: string): Facts {
  const shape = PART_SHAPES.find(known => known === word);
  if (shape) return { shape };
  if (isPaint(word)) return { colour: word };
  if (/^\d+$/.test(word)) return { count: Number(word) };
  throw new Error(`"${word}" in data-facts is no shape, paint or count`);
}
