import { maxBy } from 'es-toolkit';
import {
  getCentre,
  measureBounds,
  measureOverlap,
  type Box,
  type Point,
  isInBox,
} from '../../../../common/geometry';
import type { TextFiles } from '../../language/text/TextKey';
import type { DetectedFace, DetectedObject, Detections } from './detector';

/** What a guide can be named after. Each is also the id of a subject in the sketchbook. */
export type PhotoSubject = keyof TextFiles['photo']['titles'];

/** `subject` is set only when the detector is sure. */
export type Identity = {
  kind: 'person' | 'bird' | 'animal' | 'object' | 'unknown';
  subject?: PhotoSubject;
};

type Label = DetectedObject['label'];

/** Bears and sheep are left out, because the detector gives those names to woolly dogs. */
const SUBJECT_BY_LABEL: Partial<Record<Label, PhotoSubject>> = {
  dog: 'dog',
  cat: 'cat',
  bird: 'bird',
  horse: 'horse',
  cow: 'cow',
  elephant: 'elephant',
  zebra: 'zebra',
  giraffe: 'giraffe',
  'teddy bear': 'teddyBear',
  bicycle: 'bicycle',
  car: 'car',
  motorcycle: 'motorbike',
  airplane: 'aeroplane',
  bus: 'bus',
  train: 'train',
  truck: 'truck',
  boat: 'sailingBoat',
  cup: 'cup',
  banana: 'banana',
  apple: 'apple',
  pizza: 'pizza',
  cake: 'cake',
  chair: 'chair',
  clock: 'clock',
  vase: 'vase',
};
const ANIMAL_LABELS: Label[] = [
  'dog',
  'cat',
  'bird',
  'horse',
  'sheep',
  'cow',
  'elephant',
  'bear',
  'zebra',
  'giraffe',
  'teddy bear',
];

/** Below the first score the detector is mostly wrong. A person or a bird is believed sooner, so that none gets a muzzle. */
const MIN_OBJECT_SCORE = { sure: 0.5, person: 0.3, bird: 0.3 };
/** A face that the object detector does not back up must be clearer than a dog's or a toy's ever was. */
const MIN_FACE_SCORE = { onPerson: 0.5, alone: 0.85 };
/** A detection is of the subject when their boxes share this much of their joint area. */
const MIN_OVERLAP_SHARE = 0.4;
/** A smaller face, as a share of the subject's longer side, belongs to a rider or a passer-by. */
const MIN_FACE_SHARE = 0.1;

/** The landmarks of the biggest human face. The face model alone also finds faces on pets and toys. */
export function findPersonFace({ faces, objects }: Detections, subject?: Box): Point[] | undefined {
  const minHeight = subject ? MIN_FACE_SHARE * Math.max(subject.width, subject.height) : 0;
  const measureHeight = (face: DetectedFace) => measureBounds(face.landmarks).height;
  const human = faces.filter(face => isHuman(face, objects) && measureHeight(face) >= minHeight);
  return maxBy(human, measureHeight)?.landmarks;
}

function isHuman(face: DetectedFace, objects: DetectedObject[]) {
  const centre = getCentre(measureBounds(face.landmarks));
  const around = objects.filter(
    ({ box, score }) => score >= MIN_OBJECT_SCORE.person && isInBox(centre, box),
  );
  // A pet in someone's arms lies inside both boxes, and its own is the smaller.
  const [animal] = around.filter(({ label }) => ANIMAL_LABELS.includes(label));
  const [person] = around.filter(({ label }) => label === 'person');
  if (animal && (!person || measureArea(animal.box) < measureArea(person.box))) return false;
  return face.score >= (person ? MIN_FACE_SCORE.onPerson : MIN_FACE_SCORE.alone);
}

/** The detector knows few animals and gives any other one of their names, so it must be sure twice. */
export const needsSecondLook = ({ label, score }: DetectedObject) =>
  score >= MIN_OBJECT_SCORE.sure && ANIMAL_LABELS.includes(label) && label in SUBJECT_BY_LABEL;

/** What the object detector makes of the thing that was cut out. */
export function identifySubject({ objects }: Detections, subject: Box): Identity {
  const matching = objects.filter(({ box }) => measureOverlap(box, subject) >= MIN_OVERLAP_SHARE);
  const best = maxBy(matching, ({ score }) => score);
  if (best?.label === 'person' && best.score >= MIN_OBJECT_SCORE.person) return { kind: 'person' };
  if (best && best.score >= MIN_OBJECT_SCORE.sure) {
    const isDoubted = needsSecondLook(best) && (best.secondScore ?? 0) < MIN_OBJECT_SCORE.sure;
    return {
      kind: getKind(best.label),
      subject: isDoubted ? undefined : SUBJECT_BY_LABEL[best.label],
    };
  }
  if (best?.label === 'bird' && best.score >= MIN_OBJECT_SCORE.bird) return { kind: 'bird' };
  // In a group, no one person's box matches the whole cut-out.
  const holdsPerson = objects.some(
    ({ label, score, box }) =>
      label === 'person' && score >= MIN_OBJECT_SCORE.person && measureOverlap(box, subject) > 0,
  );
  return { kind: holdsPerson ? 'person' : 'unknown' };
}

function getKind(label: Label) {
  if (label === 'bird') return 'bird';
  return ANIMAL_LABELS.includes(label) ? 'animal' : 'object';
}

const measureArea = ({ width, height }: Box) => width * height;
