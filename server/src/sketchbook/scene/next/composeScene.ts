import type { Level } from '../../../../../common/levels';
import type { Sketch } from '../../format/sketch';
import { accessories } from '../../library/props';
import { composeScene as composePair } from '../composeScene';
import type { Figure as PairFigure } from '../idea';
import type { Figure, Idea } from './idea';

export function composeScene(
  { figures: [first, second], setting }: Idea,
  level: Level,
  attempt: number,
): { sketch: Sketch; drawn: Idea } {
  const carries = first.relation === 'on' || first.relation === 'in';
  const other = second && { ...toPairFigure(second), carries };
  const { sketch, drawn } = composePair(
    { main: toPairFigure(first), other, setting },
    level,
    attempt,
  );
  const figures: Figure[] = [{ ...drawn.main, relation: drawn.other?.carries ? 'on' : undefined }];
  if (drawn.other) figures.push(toPairFigure(drawn.other));
  return { sketch, drawn: { figures, setting: drawn.setting } };
}

const toPairFigure = (figure: Figure): PairFigure => ({
  subject: figure.subject,
  count: figure.count === 1 || figure.count === 2 ? figure.count : 3,
  accessories: figure.accessories.filter(id => accessories.ids.includes(id)),
});
