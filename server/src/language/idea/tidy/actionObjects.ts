import { findKey, takeWhile, intersection } from 'es-toolkit';
import type { Language } from '../../../../../common/languages';
import { isAmong, isCreature } from '../../../sketchbook/library/subjectGroups';
import { getActionRecipe } from '../../../sketchbook/scene/figure/recipes';
import { getGrammar } from '../../words/grammar';
import { splitList } from '../../words/words';
import { happensToObject } from '../kinds';
import {
  getAction,
  getSubjectId,
  is,
  isLink,
  isNoun,
  isSubject,
  markAs,
  markAsUndrawnLink,
  markAsUnnamed,
  type IdeaMention,
  type Meaning,
} from '../mentions';
import { findGroup, splitNounGroups, type NounGroup } from '../nounGroups';
import { KINDS } from '../tables';

const HOLD: Meaning = { kind: 'use', id: 'hold' };

/** Whoever reads is drawn with a book, so "reading a book" needs no second one. */
export function dropActionProps(mentions: IdeaMention[]): IdeaMention[] {
  const props = mentions.flatMap(mention => getActionRecipe(getAction(mention)).props);
  const kept = mentions.filter(mention => !props.some(prop => prop === getSubjectId(mention)));
  return kept.some(isSubject) ? kept : mentions;
}

/** "Making a cake" is baking, and "making a nest" is building. */
export function resolveMaking(mentions: IdeaMention[], language: Language): IdeaMention[] {
  const verb = mentions.find(is('making'));
  const made = verb && findGroup(verb, splitNounGroups(mentions, language))?.object;
  const action = findKey(KINDS.madeBy, members => isAmong(members, getSubjectId(made)));
  if (!verb || !action) return mentions;
  return mentions.with(mentions.indexOf(verb), markAs(verb, { kind: 'action', id: action }, HOLD));
}

/** The eggs of "juggling eggs" are the juggler's item. "Waving a sock" has no way to show its sock. */
export function linkActionsToObjects(mentions: IdeaMention[], language: Language): IdeaMention[] {
  const verbs = mentions.filter(word => is('action')(word) && !isNoun(word) && !isLink(word));
  if (verbs.length === 0 || mentions.filter(isNoun).length < 2) return mentions;

  const groups = splitNounGroups(mentions, language);
  return mentions.map(word => {
    const group = verbs.includes(word) ? findGroup(word, groups) : undefined;
    const object = group && findActionObject(word, group, language);
    if (!object || is('undrawable')(object)) return word;
    const hasDoer = mentions.some(other => other !== object && isSubject(other));
    return hasDoer ? linkToObject(word, object, language) : markAsUndrawnLink(word);
  });
}

function linkToObject(verb: IdeaMention, object: IdeaMention, language: Language) {
  if (!isSubject(object)) return markAsUnnamed(verb);
  if (getActionRecipe(getAction(verb)).item) return markAs(verb, ...verb.meanings, HOLD);
  // Where the verb comes last, the noun beside it may as well be a companion.
  const mayBeCompanion = getGrammar(language).mainSubjectComesLast;
  return mayBeCompanion || happensToObject(verb) ? verb : markAsUnnamed(verb);
}

function findActionObject(verb: IdeaMention, group: NounGroup, language: Language) {
  const { verbMayComeLast } = getGrammar(language);
  const rest = group.mentions.slice(group.mentions.indexOf(verb) + 1);
  const later = takeWhile(rest, word => !is('forWhom')(word));
  const isClosing = verbMayComeLast && !rest.some(isNoun);
  const object = isClosing ? group.nouns.at(-1) : later.find(isNoun);
  if (!object) return is('them')(later.at(0)) ? later[0] : undefined;
  if (object === group.object || is('setting')(object)) return undefined;
  if (hasLinkingPrefix(object, language)) return undefined;
  return isDoneBy(object, verb, group, language) ? undefined : object;
}

/** Arabic glues "and" and "with" to the noun that they set apart. */
function hasLinkingPrefix({ hasAffix, words }: IdeaMention, language: Language) {
  const grammar = getGrammar(language);
  const linking = intersection(
    splitList(grammar.prefixes),
    [grammar.and, grammar.with].flatMap(list => splitList(list)),
  );
  return hasAffix && linking.some(prefix => words[0].plain.startsWith(prefix));
}

/** The clown does it in "…and a juggling clown", but not in "…and he's lifting a clown". */
function isDoneBy(noun: IdeaMention, verb: IdeaMention, group: NounGroup, language: Language) {
  const [verbAt, nounAt] = [verb, noun].map(word => group.mentions.indexOf(word));
  const { mainSubjectComesLast } = getGrammar(language);
  const doers = mainSubjectComesLast ? group.mentions : group.mentions.slice(0, verbAt);
  if (doers.some(word => word !== noun && isNoun(word))) return false;
  // A relative clause has its doer before the comma: "ein Junge, der einen Hund wäscht".
  const closesClause = nounAt < verbAt && group.mentions[0].words[0].afterPunctuation;
  const isLifeless = !group.nouns.some(word => isCreature(getSubjectId(word)));
  if (closesClause || isLifeless) return getActionRecipe(getAction(verb)).item === undefined;
  return mainSubjectComesLast || nounAt <= verbAt + 1;
}
