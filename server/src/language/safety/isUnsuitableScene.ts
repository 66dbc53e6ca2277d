import UNSUITABLE_SCENES from '../../../sketchbook/tables/unsuitable.json' with { type: 'json' };
import { isAmong } from '../../sketchbook/library/subjectGroups';
import type { Figure, Idea } from '../../sketchbook/scene/idea';
import { findHost } from '../../sketchbook/scene/relations/findHost';

/** Harmless words can add up to a picture that is not. This reads the picture, in any language. */
export function isUnsuitableScene({ figures }: Idea) {
  const shown = figures.flatMap(({ subject, item }) => [subject, item?.subject]);
  const isShown = (members: string[]) => shown.some(subject => isAmong(members, subject));

  return figures.some(({ subject, action, relation }, index) => {
    const host: Figure | undefined = figures[findHost(figures, index)];
    return UNSUITABLE_SCENES.some(
      ({ who, does, whom, shows = [] }) =>
        does.some(deed => deed === action || deed === relation) &&
        (!who || isAmong(who, subject)) &&
        (!whom || isAmong(whom, host?.subject)) &&
        shows.every(isShown),
    );
  });
}
