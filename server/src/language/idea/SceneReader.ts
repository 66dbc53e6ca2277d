import { partition, uniq } from 'es-toolkit';
import type { Language } from '../../../../common/languages';
import { ME, type Figure } from '../../sketchbook/scene/idea';
import { RELATIONS, type Relation } from '../../sketchbook/scene/relations/relationTable';
import { translate } from '../text/texts';
import { getGrammar } from '../words/grammar';
import { readColours } from './colours';
import { asksForSeveral, findCountWord, readCount, readExactNumber, SEVERAL } from './counts';
import { IdeaDraft } from './IdeaDraft';
import { findDrawnPart, findPaintedPart, hasPart, isCreature } from './kinds';
import {
  getId,
  is,
  isLink,
  isSubject,
  isThing,
  isTwist,
  listIds,
  type IdeaMention,
} from './mentions';
import { nameEntry, nameMention } from './names';
import { isObject, type NounGroup } from './nounGroups';
import { chooseRole, isEatenPerson } from './roles';
import { findDescribedNoun, findImpliedSetting, isSharedAction } from './twists';

const EYE_PARTS = ['eye', 'eyes'];

type Sentence = { mentions: IdeaMention[]; groups: NounGroup[]; language: Language };

/** Goes through an idea's noun groups in turn, and works out whom each word is about. */
export class SceneReader {
  private readonly draft: IdeaDraft;
  private readonly figures = new Map<IdeaMention, Figure>();
  /** Who does what comes next: still the monkey, after "a monkey in a car". */
  private actor: Figure;
  /** The figure that was named last: the car. */
  private latest: Figure;

  constructor(
    private readonly sentence: Sentence,
    private readonly main: { noun: IdeaMention; subject: string },
  ) {
    this.draft = new IdeaDraft(sentence.language);
    this.actor = this.addFigure(main.noun, main.subject);
    this.latest = this.actor;
  }

  read() {
    const { mentions, groups, language } = this.sentence;
    for (const group of groups) {
      const { actor } = this;
      for (const noun of orderForReading(group, language)) this.readNoun(noun, group);
      this.readTwists(group, actor);
      this.readUseWithoutObject(group);
    }
    for (const [noun, figure] of this.figures)
      this.draft.addColours(figure, readColours(noun, mentions));
    this.draft.addColours(this.actor, readColours(undefined, mentions));
    this.placeCompanions();
    this.draft.passFlyingToHosts();
    const figures = [this.main.noun, ...mentions].flatMap(noun => this.figures.get(noun) ?? []);
    const impliedSetting = findImpliedSetting(mentions, figures);
    return { idea: this.draft.toIdea(uniq(figures), impliedSetting), missing: this.draft.missing };
  }

  private readNoun(noun: IdeaMention, group: NounGroup) {
    if (noun === this.main.noun) return this.readFigure(noun, this.main.subject, group);

    const { mentions, language } = this.sentence;
    const canOwn = isCreature(this.latest.subject) || hasPart(this.latest.subject, noun);
    const owner = canOwn ? this.latest : this.actor;
    const role = chooseRole(noun, {
      owner: owner.subject,
      links: noun === group.object ? group.links : [],
      wearsSomething: owner.accessories.length > 0,
      isPlainList: mentions.some(is('and')) && !this.sentence.groups.some(hasBelongings),
    });
    const colours = readColours(noun, mentions);
    switch (role.kind) {
      case 'figure':
        return this.readFigure(noun, role.subject, group);
      case 'host':
        return this.readHost(this.addFigure(noun, role.subject), role.relation, group);
      case 'setting':
        return this.draft.setSetting(role.id);
      case 'item':
        this.draft.giveItem(this.actor, role.subject, role.use);
        this.draft.addColours(this.actor, colours, role.subject);
        return this.readDetailCount(noun, owner);
      case 'accessory':
        this.draft.addAccessory(owner, role.id);
        this.draft.addColours(owner, colours, role.id);
        return this.readDetailCount(noun, owner);
      case 'drawnPart':
        this.draft.addColours(owner, colours, findPaintedPart(owner.subject, noun));
        return this.readDetailCount(noun, owner);
      case 'gesture':
        this.draft.missing.push(translate(language, 'guide:unnamed'));
        return;
      case 'missing':
        this.draft.missing.push(nameMention(noun, language));
    }
  }

  private addFigure(noun: IdeaMention, subject: string) {
    const count = readCount(noun, this.sentence.mentions, this.sentence.language);
    const figure: Figure = is('me')(noun) ? { ...ME } : { subject, count, accessories: [] };
    this.figures.set(noun, figure);
    return figure;
  }

  private readFigure(noun: IdeaMention, subject: string, group: NounGroup) {
    const figure =
      this.figures.get(noun) ?? this.findRepeated(noun, subject) ?? this.addFigure(noun, subject);
    this.figures.set(noun, figure);
    if (asksForSeveral(noun, this.sentence.mentions, this.sentence.language))
      figure.count = SEVERAL;

    // "A tree with a bird in it" names the host first.
    const hostFirst = group.mentions.find(is('hostFirst'));
    const relation = RELATIONS.find(id => id === getId(hostFirst, 'hostFirst'));
    if (relation) this.draft.place(figure, relation, this.latest, findHostPart(group));

    if (noun !== group.object || isCreature(subject)) this.actor = figure;
    this.latest = figure;
  }

  /** "A cat, a cat with a hat" is one cat. "A big cat and a little cat" are two. */
  private findRepeated(noun: IdeaMention, subject: string) {
    const { mentions } = this.sentence;
    for (const [other, figure] of this.figures) {
      if (figure.subject !== subject || figure.isMe) continue;
      const positions = [mentions.indexOf(noun), mentions.indexOf(other)];
      const span = mentions.slice(Math.min(...positions), Math.max(...positions) + 1);
      const isAdded = span.some(word => is('and', 'parent', 'undrawnDetail')(word) || isLink(word));
      if (!isAdded || span.some(is('wants'))) return figure;
    }
    return undefined;
  }

  private readHost(host: Figure, relation: Relation, group: NounGroup) {
    this.draft.place(this.actor, relation, host, findHostPart(group));
    this.latest = host;
  }

  /** Eyes are drawn as counted. Any other detail comes as its drawing has it. */
  private readDetailCount(noun: IdeaMention, owner: Figure) {
    const { mentions, language } = this.sentence;
    const countWord = findCountWord(noun, mentions, language);
    if (countWord && listIds(noun, 'part').some(part => EYE_PARTS.includes(part))) {
      owner.eyeCount = readCount(noun, mentions, language);
      return;
    }
    const asked = readExactNumber(countWord);
    const drawn = findDrawnPart(owner.subject, noun)?.count ?? 1;
    if (is('many')(countWord) || (asked && asked !== drawn))
      this.draft.missing.push(translate(language, 'guide:askedNumber'));
  }

  private readTwists(group: NounGroup, actor: Figure) {
    const { mentions } = this.sentence;
    for (const twist of group.mentions.filter(isTwist)) {
      const noun = findDescribedNoun(twist, group, mentions);
      const described = noun && this.figures.get(noun);
      if (described) this.draft.setSize(described, twist);
      if (isThing(twist)) continue;
      if (noun && !described) {
        this.draft.leaveOutMoodAndAction(twist);
        continue;
      }
      const doer = described ?? actor;
      const companions = isSharedAction(twist, group, mentions) ? this.listCompanions(doer) : [];
      for (const figure of [doer, ...companions]) this.draft.setMoodAndAction(figure, twist);
    }
  }

  /** In "a cat and a dog in a car", the cat goes where the dog goes. */
  private placeCompanions() {
    for (const guest of uniq([...this.figures.values()])) {
      for (const companion of this.listCompanions(guest)) this.draft.placeWith(companion, guest);
    }
  }

  /** The creatures that are listed before a figure. */
  private listCompanions(figure: Figure) {
    const { mentions, groups } = this.sentence;
    const listed = mentions
      .filter(noun => !isObject(noun, groups))
      .flatMap(noun => this.figures.get(noun) ?? []);
    if (!listed.includes(figure)) return [];
    return listed.slice(0, listed.indexOf(figure)).filter(other => isCreature(other.subject));
  }

  /** "A rabbit eating" has nothing to show it by. */
  private readUseWithoutObject({ links, object }: NounGroup) {
    const isUsable = object && !is('setting')(object) && !isEatenPerson(object, links);
    const nearest = isUsable && links.find(is('relation', 'use'));
    const unused = links
      .filter(link => link !== nearest && !is('undrawnDetail')(link))
      .flatMap(link => getId(link, 'use') ?? []);
    this.draft.missing.push(...unused.map(use => nameEntry('uses', use, this.sentence.language)));
  }
}

const findHostPart = ({ mentions }: NounGroup) => getId(mentions.find(is('hostPart')), 'hostPart');

/** A link to anything but the setting. */
const hasBelongings = ({ object }: NounGroup) => object !== undefined && !is('setting')(object);

/** Subjects come before their details, and an actor before what it rides or holds. */
function orderForReading({ nouns }: NounGroup, language: Language) {
  const [subjects, details] = partition(nouns, noun => isSubject(noun));
  const actorComesLast = getGrammar(language).mainSubjectComesLast;
  return [...(actorComesLast ? subjects.toReversed() : subjects), ...details];
}
