import { sumBy } from 'es-toolkit';
import { HAIR_COLOURS, SKIN_TONES, type Paint } from '../../format/palette';
import type { Sketch } from '../../format/sketch';
import { pickInTurn } from '../attempts';
import type { Idea } from '../idea';
import { swapPaints } from './colours';

type Colouring = { skin: Paint; hair: Paint };

// An odd number of them, so that "me" meets each one both as a girl and as a boy.
const COLOURINGS: Colouring[] = [
  { skin: 'skin3', hair: 'hairBrown' },
  { skin: 'skin1', hair: 'hairBlond' },
  { skin: 'skin5', hair: 'hairBlack' },
  { skin: 'skin2', hair: 'hairBlack' },
  { skin: 'skin1', hair: 'hairRed' },
  { skin: 'skin4', hair: 'hairBlack' },
  { skin: 'skin2', hair: 'hairBrown' },
];

/** People with "me" are most likely family, so they look alike. Other people each differ. */
export function chooseColouring({ figures }: Idea, figureNumber: number, attempt: number) {
  if (figures.some(figure => figure.isMe)) return pickInTurn(COLOURINGS, attempt);
  // Starting from the subject's name keeps every first attempt from having the same skin.
  const start = sumBy([...figures[0].subject], letter => letter.charCodeAt(0));
  return pickInTurn(COLOURINGS, start + figureNumber + attempt);
}

/** Grey hair stays, since it shows age. */
export function recolourPerson<S extends Sketch>(figure: S, { skin, hair }: Colouring): S {
  function swap(paint: Paint) {
    if (paint === 'hairGrey') return paint;
    if (SKIN_TONES.includes(paint)) return skin;
    return HAIR_COLOURS.includes(paint) ? hair : paint;
  }
  return { ...figure, shapes: figure.shapes.map(shape => swapPaints(shape, swap)) };
}
