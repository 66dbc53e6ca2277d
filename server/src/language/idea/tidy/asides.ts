import { getClause } from '../clauses';
import { is, isFigure, isNoun, markAsUnnamed, type IdeaMention } from '../mentions';

/**
 * "Make" only asks for a drawing in "make a cat", but in "a cat trying to make its bed" it asks for
 * something that no picture shows. Such a word means little by itself, so the note does not quote it.
 */
export function resolveAsides(mentions: IdeaMention[]): IdeaMention[] {
  return mentions.map(word => {
    if (!is('asides')(word) || isNoun(word)) return word;
    const clause = getClause(word, mentions);
    const followsFigure = clause.slice(0, clause.indexOf(word)).some(isFigure);
    if (!followsFigure || clause.some(is('undrawnDetail'))) return word;
    return markAsUnnamed(word);
  });
}
