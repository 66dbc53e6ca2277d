import { compact } from 'es-toolkit';
import type { Level } from '../../../common/levels';
import { loadSubject, subjects } from '../../../server/src/sketchbook/library/subjects';
import { findFace } from '../../../server/src/sketchbook/scene/figure/face/findFace';
import { ACTIONS } from '../../../server/src/sketchbook/scene/idea';
import { readTraits } from '../../../server/src/sketchbook/scene/traits';

/** Scenes that between them use every twist anchor and pose that a subject has. */
export function listTrials(id: string, level: Level): string[] {
  const subject = loadSubject(id, level);
  const { anchors } = subject;
  const hasVariant = (variant: string) => subjects.has(`${id}.${variant}`);
  const hasFace = findFace(subject) !== undefined;
  const hasInside = anchors.rim ?? anchors.window ?? anchors.perch ?? hasVariant('open');
  return compact([
    hasFace && `${id}+horn+sad`,
    hasFace && `${id}+wings+angry`,
    hasFace && `${id}+asleep`,
    hasFace && `${id}+eat:apple`,
    anchors.waist && `${id}+mermaidTail+surprised`,
    ...ACTIONS.map(pose => hasVariant(pose) && `${id}+${pose}`),
    !hasFace && `${id}+face`,
    anchors.grip && `girl+hold:${id}`,
    readTraits(id).play !== 'toy' && `girl+play:${id}`,
    hasInside && `cat+in,${id}`,
    anchors.under && `cat+under,${id}`,
  ]);
}
