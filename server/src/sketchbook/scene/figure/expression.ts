import type { Level } from '../../../../../common/levels';
import type { Shape } from '../../format/sketch';
import type { Subject } from '../../library/subjects';
import type { Figure, Mood } from '../idea';
import { findPartShapes, isPartOf, PART_GROUPS, renameSteps } from '../parts';
import { drawCountedEyes, drawEyes } from './eyes';
import { getFaceCentre, type Face } from './findFace';
import { drawMouth, droopJaws } from './mouth';
import { addBeside, loadPiece, pieces, TOWARDS } from './pieces';

const USUAL_EYE_COUNT = 2;
const UNHAPPY_MOODS: Mood[] = ['sad', 'angry', 'scared'];
const EYE_PARTS = [...PART_GROUPS.eyes, ...PART_GROUPS.aroundEyes];

/** Redraws the eyes and mouth for a figure's mood, its count of eyes, and what its mouth does. */
export function redrawFace(figure: Subject, face: Face, asked: Figure, level: Level) {
  const { mood, eyeCount: count } = asked;
  const hasCountAlready = count === USUAL_EYE_COUNT;
  const counted =
    count && !hasCountAlready ? drawCountedEyes(figure, face, { count, mood }, level) : [];
  const eyes = counted.length === 0 && mood ? drawEyes(figure, face, mood, level) : counted;

  const mouthMood = chooseMouthMood(asked);
  const mouth =
    mouthMood && face.mouth && face.canRedrawMouth
      ? drawMouth(figure, { ...face, mouth: face.mouth }, mouthMood, level)
      : [];

  const step = mood ? `${mood}Face` : 'wholeFace';
  const needsDroop =
    face.view === 'side' && !face.canRedrawMouth && UNHAPPY_MOODS.some(one => one === mood);
  const withMouth = replaceParts(
    needsDroop ? droopJaws(figure) : figure,
    PART_GROUPS.mouth,
    mouth,
    step,
  );
  return {
    figure: replaceParts(withMouth, EYE_PARTS, eyes, step),
    eyeCount: hasCountAlready || counted.length > 0 ? count : undefined,
  };
}

/** Singing and breathing fire borrow the round mouth of surprise, and eating the open smile. */
function chooseMouthMood({ action, item, mood }: Figure): Mood | undefined {
  if (action === 'sing' || action === 'breatheFire') return 'surprised';
  return mood ?? (item?.use === 'eat' ? 'happy' : undefined);
}

/** The old parts' sentence may speak of a smile, so every step that drew them becomes `step`. */
function replaceParts(figure: Subject, parts: string[], added: Shape[], step: string): Subject {
  if (added.length === 0) return figure;
  const oldSteps = findPartShapes(figure, [...parts, ...EYE_PARTS]).map(shape => shape.step);
  const depth = figure.shapes.findLastIndex(shape => isPartOf(shape, [...parts, ...EYE_PARTS]));
  const shapes = figure.shapes.flatMap((shape, index) => {
    const kept = isPartOf(shape, parts) ? [] : [shape];
    return index === depth ? [...kept, ...added.map(one => ({ ...one, step }))] : kept;
  });
  return renameSteps({ ...figure, shapes }, old => (oldSteps.includes(old) ? step : old));
}

/** Adds what a cartoon puts beside the head, such as a sleeper's Zs. Not every mood has one. */
export function addMoodMark(figure: Subject, face: Face, mood: Mood, level: Level): Subject {
  const file = `${mood}.mark`;
  if (!pieces.has(file)) return figure;
  const directions = [TOWARDS.behindAndUp, TOWARDS.aheadAndUp];
  return addBeside(figure, loadPiece(file, level), getFaceCentre(face), directions);
}
