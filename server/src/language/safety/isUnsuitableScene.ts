import UNSUITABLE_SCENES from '../../../sketchbook/tables/unsuitable.json' with { type: 'json' };
import { isAmong } from '../../sketchbook/library/subjectGroups';
import type { Figure, Idea } from '../../sketchbook/scene/idea';
import { findHost } from '../../sketchbook/scene/relations/findHost';

/** Harmless words can add up to a picture that is not. This reads the picture, in any language. */
export const isUnsuitableScene = ({ figures }: Idea) =>
  figures.some((figure, index) => isUnsuitable(figure, figures[findHost(figures, index)]));

function isUnsuitable({ subject, action, relation }: Figure, host?: Figure) {
  return UNSUITABLE_SCENES.some(
    ({ who, does, whom }) =>
      does.some(deed => deed === action || deed === relation) &&
      (!who || isAmong(who, subject)) &&
      (!whom || isAmong(whom, host?.subject)),
  );
}
