import { uniq } from 'es-toolkit';
import { isCreature } from '../../sketchbook/library/subjectGroups';
import { loadSubject, subjects } from '../../sketchbook/library/subjects';
import { ME, type Figure } from '../../sketchbook/scene/idea';
import { livesInAir } from '../../sketchbook/scene/traits';
import { readCount, readSceneCount } from './counts';
import { is, isLink, type IdeaMention } from './mentions';
import { isObject, type Sentence } from './nounGroups';

/** The figures of an idea, and the nouns that name them. */
export class FigureList {
  readonly byNoun = new Map<IdeaMention, Figure>();

  constructor(private readonly sentence: Sentence) {}

  add(noun: IdeaMention, subject: string) {
    const count = readCount(noun, this.sentence.mentions, this.sentence.language);
    const figure: Figure = is('me')(noun) ? { ...ME } : { subject, count, accessories: [] };
    this.byNoun.set(noun, figure);
    return figure;
  }

  findOrAdd(noun: IdeaMention, subject: string) {
    const figure = this.byNoun.get(noun) ?? this.findRepeated(noun, subject);
    if (figure) this.byNoun.set(noun, figure);
    return figure ?? this.add(noun, subject);
  }

  /** "Ducks" are several, unless one is asked for as well: "I love ducks, draw a duck". */
  countPlural(figure: Figure) {
    if (figure.isMe) return;
    const { mentions, language } = this.sentence;
    const nouns = [...this.byNoun.keys()].filter(noun => this.byNoun.get(noun) === figure);
    const numbered = Math.max(...nouns.map(noun => readCount(noun, mentions, language)));
    const implied = Math.min(...nouns.map(noun => readSceneCount(noun, mentions, language)));
    figure.count = Math.max(numbered, implied);
  }

  /** In the order in which they were named. */
  list(mentions = this.sentence.mentions) {
    return uniq(mentions.flatMap(noun => this.byNoun.get(noun) ?? []));
  }

  /** Those that are listed before a figure: the cat of "a cat with a hat and a dog". */
  listCompanions(figure: Figure, mentions = this.sentence.mentions) {
    const listed = this.list(mentions.filter(noun => !isObject(noun, this.sentence.groups)));
    if (!listed.includes(figure)) return [];
    const group = this.sentence.groups.find(({ nouns }) => this.list(nouns).includes(figure));
    // Only the pears are inside in "a pig and a basket of pears".
    if (group?.nouns.some(is('hostFirst'))) return [];
    // The farmer is no companion in "a farmer shearing a sheep in a bus".
    const doers = group?.mentions.some(is('undrawnDetail', 'asides')) ? this.list(group.nouns) : [];
    return listed
      .slice(0, listed.indexOf(figure))
      .filter(other => canAccompany(other, figure) && !doers.includes(other));
  }

  /** The companions of which nothing else is said: the cat of "a cat and a dog". */
  listPlainCompanions(figure: Figure) {
    const { mentions } = this.sentence;
    const at = mentions.findIndex(noun => this.byNoun.get(noun) === figure);
    // A figure that is named again is being singled out.
    if (at !== mentions.findLastIndex(noun => this.byNoun.get(noun) === figure)) return [];
    const lastLink = mentions.slice(0, at).findLastIndex(word => isLink(word) && !is('and')(word));
    return this.listCompanions(figure, mentions.slice(lastLink + 1));
  }

  /** Whom a figure hugs or chases when the verb has no object. With none, its copies pair up. */
  findPartner(figure: Figure) {
    const others = this.list().filter(other => other !== figure);
    const creature = others.findLast(other => isCreature(other.subject));
    return creature ?? (figure.count > 1 ? undefined : others.findLast(thing => !thing.relation));
  }

  /** "A cat, a cat with a hat" and "a cat and the cat is sad" have one cat. "A cat and a cat" has two. */
  private findRepeated(noun: IdeaMention, subject: string) {
    const { mentions, groups } = this.sentence;
    const pointsBack =
      is('definite')(mentions[mentions.indexOf(noun) - 1]) && !isObject(noun, groups);
    for (const [other, figure] of this.byNoun) {
      if (figure.subject !== subject || figure.isMe || is('me')(noun)) continue;
      const positions = [mentions.indexOf(noun), mentions.indexOf(other)];
      const span = mentions.slice(Math.min(...positions), Math.max(...positions) + 1);
      const isAdded = span.some(word => is('and', 'parent', 'undrawnDetail')(word) || isLink(word));
      if (pointsBack || !isAdded || span.some(is('wants'))) return figure;
    }
    return undefined;
  }
}

/** Both dance in "a pear and a banana dancing", but only one flies in "a barn and a kite flying". */
function canAccompany(companion: Figure, figure: Figure) {
  if (isCreature(companion.subject)) return true;
  if (isCreature(figure.subject)) return false;
  const [first, second] = [companion, figure].map(({ subject }) => loadSubject(subject));
  if (livesInAir(first) || livesInAir(second)) return livesInAir(first) && livesInAir(second);
  return subjects.getGroup(first.id) === subjects.getGroup(second.id);
}
