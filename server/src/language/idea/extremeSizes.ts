import { without } from 'es-toolkit';
import { loadSubject } from '../../sketchbook/library/subjects';
import type { Figure } from '../../sketchbook/scene/idea';
import { addMeaning, dropMeanings, getId, is, type IdeaMention } from './mentions';

// Any dog passes for "a big dog", but "a giant dog" has to look giant.

/** On the sketchbook's scale of 1 to 5. A ladybird is tiny as it is. */
const TINY_SIZE = 1;

/** An extreme size is one that is listed in `undrawnDetails` too. */
export function markExtremeSizes(mentions: IdeaMention[]): IdeaMention[] {
  return mentions.map(word =>
    is('size')(word) && is('undrawnDetail')(word)
      ? addMeaning(dropMeanings(word, 'undrawnDetail'), 'extremeSize')
      : word,
  );
}

export function hasUnshownSize(mentions: IdeaMention[], figures: Figure[]) {
  return mentions.filter(is('extremeSize')).some(word => {
    const looksRight = getId(word, 'size') === 'big' ? looksGiant : looksTiny;
    return !figures.some(figure => looksRight(figure, without(figures, figure)));
  });
}

/** A cupcake looks giant beside a girl. A tree does not, because it is the taller one anyway. */
function looksGiant(figure: Figure, others: Figure[]) {
  if (figure.size !== 'big') return false;
  return others.some(
    other => other.size === 'little' || getUsualSize(other) >= getUsualSize(figure),
  );
}

function looksTiny(figure: Figure, others: Figure[]) {
  // What a figure holds is drawn small anyway.
  if (figure.size !== 'little') return figure.size === 'baby' || figure.item !== undefined;
  return others.length > 0 || getUsualSize(figure) <= TINY_SIZE;
}

const getUsualSize = ({ subject }: Figure) => loadSubject(subject).size;
