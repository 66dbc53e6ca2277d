import { takeWhile } from 'es-toolkit';
import { getClause } from '../clauses';
import { is, isFigure, isLink, isNoun, markAsUnnamed, type IdeaMention } from '../mentions';

/**
 * "Make" only asks for a drawing in "make a cat", but in "a cat trying to make its bed" it asks for
 * something that no picture shows. Such a word means little by itself, so the note does not quote it.
 */
export function resolveAsides(mentions: IdeaMention[]): IdeaMention[] {
  return mentions.map(word => {
    if (!is('asides')(word) || isNoun(word) || is('me')(word)) return word;
    const clause = getClause(word, mentions);
    const at = clause.indexOf(word);
    if (!clause.slice(0, at).some(isFigure) || clause.some(is('undrawnDetail'))) return word;
    // "Trying to dance" is shown by dancing.
    const verbs = takeWhile(clause.slice(at + 1), later => !isNoun(later));
    if (
      !is('negation')(word) &&
      verbs.some(later => is('action', 'mood', 'style')(later) || isLink(later))
    )
      return word;
    return markAsUnnamed(word);
  });
}
