// The short way of writing an idea, for tools and tests. docs/scenes.md explains it.
import { COLOURS } from '../../../server/src/sketchbook/format/palette';
import {
  ACTIONS,
  ITEM_USES,
  ME,
  MOODS,
  SIZES,
  type Figure,
  type Idea,
  type Item,
  type ItemUse,
} from '../../../server/src/sketchbook/scene/idea';
import { RELATIONS } from '../../../server/src/sketchbook/scene/relations/relationTable';

/** Reads a scene such as `2cat+hat+sad,dog+eat:cake@garden` or `monkey+in,car`. */
export function parseScene(scene: string): Idea {
  const [figures, setting] = scene.replaceAll('/', '+on,').split('@');
  return { figures: figures.split(',').map(parseFigure), setting };
}

function parseFigure(text: string): Figure {
  const [subject, ...words] = text.replace(/^\d+/, '').split('+');
  const plain = subject === 'me' ? ME : { subject, accessories: [] };
  return words.reduce(addWord, { ...plain, count: parseInt(text) || 1 });
}

function parseItem(text: string, use: ItemUse): Item {
  return { subject: text.replace(/^\d+/, ''), use, count: parseInt(text) || undefined };
}

function addWord(figure: Figure, word: string): Figure {
  const [name, subject] = word.split(':');
  const findIn = <T>(known: readonly T[]) => known.find(one => one === name);
  const use = findIn(ITEM_USES);
  if (use) return { ...figure, item: parseItem(subject, use) };
  if (findIn(MOODS)) return { ...figure, mood: findIn(MOODS) };
  if (findIn(ACTIONS)) return { ...figure, action: findIn(ACTIONS) };
  if (findIn(SIZES)) return { ...figure, size: findIn(SIZES) };
  if (findIn(RELATIONS)) return { ...figure, relation: findIn(RELATIONS) };
  const colour = findIn(COLOURS);
  if (colour)
    return { ...figure, colours: [...(figure.colours ?? []), { name: colour, detail: subject }] };
  if (word === 'onHead') return { ...figure, relation: 'on', isOnHead: true };
  if (word.endsWith('eyes')) return { ...figure, eyeCount: parseInt(word) };
  return { ...figure, accessories: [...figure.accessories, word] };
}
