import { partition, sumBy } from 'es-toolkit';
import { HAIR_COLOURS, SKIN_TONES, type Paint } from '../../format/palette';
import type { Sketch } from '../../format/sketch';
import { isInGroup } from '../../library/subjectGroups';
import { pickInTurn } from '../attempts';
import type { Idea } from '../idea';
import { swapPaints } from './colours';

type Colouring = { skin: Paint; hair: Paint };

const SWAPPED_PAINTS = [...SKIN_TONES, ...HAIR_COLOURS];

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

/** People with "me", or a child and a grown-up, are most likely family. Other people each differ. */
export function chooseColouring({ figures }: Idea, figureNumber: number, attempt: number) {
  if (figures.some(figure => figure.isMe)) return pickInTurn(COLOURINGS, attempt);
  const relatives = figures.filter(({ subject }) => isInGroup('relatives', subject));
  const [children, grownUps] = partition(relatives, ({ subject }) =>
    isInGroup('children', subject),
  );
  const isFamily = children.length > 0 && grownUps.length > 0;
  // Starting from the subject's name keeps every first attempt from having the same skin.
  const start = sumBy([...figures[0].subject], letter => letter.charCodeAt(0));
  return pickInTurn(COLOURINGS, start + (isFamily ? 1 : figureNumber) + attempt);
}

/** Grey hair stays, since it shows age. */
export function recolourPerson<S extends Sketch>(figure: S, { skin, hair }: Colouring): S {
  if (!figure.shapes.some(({ colour }) => colour && SWAPPED_PAINTS.includes(colour))) return figure;

  function swap(paint: Paint) {
    if (paint === 'hairGrey') return paint;
    if (SKIN_TONES.includes(paint)) return skin;
    return HAIR_COLOURS.includes(paint) ? hair : paint;
  }
  return { ...figure, shapes: figure.shapes.map(shape => swapPaints(shape, swap)) };
}
