import { takeRightWhile, takeWhile } from 'es-toolkit';
import { COLOURS } from '../../sketchbook/format/palette';
import { getClause } from './clauses';
import { getId, is, isLink, isNoun, type IdeaMention } from './mentions';

/** "Not pink" and "not a pink one" take a colour back from this many mentions away. */
const NEGATION_REACH = 2;

/** The colours that are asked of a noun. With no noun, those said apart: "a cat, and it's blue". */
export function readColours(noun: IdeaMention | undefined, mentions: IdeaMention[]) {
  return mentions
    .filter(word => is('colour')(word) && !isNoun(word))
    .filter(word => {
      const clause = getClause(word, mentions);
      return !isNegated(word, clause) && findColouredNoun(word, clause) === noun;
    })
    .flatMap(word => COLOURS.filter(name => name === getId(word, 'colour')));
}

const isNegated = (colour: IdeaMention, clause: IdeaMention[]) =>
  clause.slice(0, clause.indexOf(colour)).slice(-NEGATION_REACH).some(is('negation'));

function findColouredNoun(colour: IdeaMention, clause: IdeaMention[]) {
  const isWithinReach = (word: IdeaMention) => {
    const joinsColours = is('colour')(clause[clause.indexOf(word) + 1]);
    return isNoun(word) || (is('and')(word) ? joinsColours : !isLink(word));
  };
  const at = clause.indexOf(colour);
  return (
    takeWhile(clause.slice(at + 1), isWithinReach).find(isNoun) ??
    takeRightWhile(clause.slice(0, at), isWithinReach).findLast(isNoun)
  );
}
