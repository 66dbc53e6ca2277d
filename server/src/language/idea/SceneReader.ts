import { isCreature } from '../../sketchbook/library/subjectGroups';
import type { Figure, Item } from '../../sketchbook/scene/idea';
import { isPairRelation, type Relation } from '../../sketchbook/scene/relations/relationTable';
import { translate } from '../text/texts';
import { readColours } from './colours';
import { isBarePlural } from './counts';
import { nameUnmetWishes, readEyeCount } from './details';
import { FigureList } from './FigureList';
import { isGuessedRole } from './guesses';
import { isRiding } from './Hosts';
import { IdeaDraft } from './IdeaDraft';
import { canOwn, findPaintedPart } from './kinds';
import {
  getId,
  getRelation,
  getSubjectId,
  is,
  isThing,
  isTwist,
  listIds,
  type IdeaMention,
} from './mentions';
import { nameMention, quoteEntry } from './names';
import { orderForReading, type NounGroup, type Sentence } from './nounGroups';
import { chooseRole } from './roles';
import { findDescribedNoun, findImpliedSetting, isSharedTwist } from './twists';

/** Goes through an idea's noun groups in turn, and works out whom each word is about. */
export class SceneReader {
  private readonly draft: IdeaDraft;
  private readonly figures: FigureList;
  /** The last figure that no link led to: the girl, after "a girl next to a monkey in a car". */
  private topic: Figure;
  /** Who does what comes next: the monkey. */
  private actor: Figure;
  /** The figure that was named last: the car. */
  private latest: Figure;
  private readonly leadersByCompanion = new Map<Figure, Figure>();

  constructor(
    private readonly sentence: Sentence,
    private readonly main: { noun: IdeaMention; subject: string },
  ) {
    this.draft = new IdeaDraft(sentence.language);
    this.figures = new FigureList(sentence);
    this.topic = this.figures.add(main.noun, main.subject);
    this.actor = this.topic;
    this.latest = this.topic;
  }

  read() {
    const { mentions, groups } = this.sentence;
    for (const group of groups) this.readGroup(group);
    for (const [noun, figure] of this.figures.byNoun)
      this.draft.addColours(figure, readColours(noun, mentions));
    this.draft.addColours(this.actor, readColours(undefined, mentions));

    const figures = this.figures.list([this.main.noun, ...mentions]);
    // In "a cat and a dog in a car", the cat goes where the dog goes.
    for (const guest of figures) {
      for (const companion of this.figures.listCompanions(guest))
        this.draft.hosts.placeWith(companion, guest);
    }
    // In "a girl in a car with a dog", the dog goes where the girl goes.
    for (const [companion, leader] of this.leadersByCompanion) {
      if (isRiding(leader) && !companion.action) this.draft.hosts.placeWith(companion, leader);
    }
    this.draft.hosts.passActionsToHosts();
    const idea = this.draft.toIdea(figures, findImpliedSetting(mentions, figures));
    return { idea, missing: this.draft.missing, hasKeptApart: this.draft.hosts.hasKeptApart };
  }

  private readGroup(group: NounGroup) {
    this.actor = this.chooseActor(group);
    const { actor, latest } = this;
    for (const noun of orderForReading(group, this.sentence.language)) this.readNoun(noun, group);
    this.readTwists(group, actor);
    this.readHostFirst(group, latest);
  }

  /** After "a dog chasing a cat", it is the cat that is "up a tree", but the dog "and barking". */
  private chooseActor({ mentions }: NounGroup) {
    if (is('and')(mentions[0])) return this.topic;
    const followsPair = isPairRelation(this.actor.relation) && isCreature(this.latest.subject);
    return followsPair ? this.latest : this.actor;
  }

  private readNoun(noun: IdeaMention, group: NounGroup) {
    if (noun === this.main.noun) return this.readFigure(noun, this.main.subject, group);

    const { sentence, actor, latest } = this;
    const owner = canOwn(latest.subject, noun) ? latest : actor;
    const role = chooseRole(noun, { owner, group, sentence });
    if (
      role.kind === 'gesture' ||
      isGuessedRole(noun, role, { actor, group, mentions: sentence.mentions })
    )
      this.draft.missing.push(translate(sentence.language, 'guide:unnamed'));

    switch (role.kind) {
      case 'figure':
        this.readFigure(noun, role.subject, group);
        if (isCompany(noun, group)) this.leadersByCompanion.set(this.latest, actor);
        return;
      case 'host':
        return this.readHost(noun, role.subject, role.relation, group);
      case 'setting':
        return this.readSetting(noun, role.id);
      case 'item':
        return this.readItem(noun, role, group);
      case 'accessory':
        for (const wearer of this.listSharers(owner, noun, group))
          this.draft.addAccessory(wearer, role.id);
        return this.readDetail(noun, owner, role.id);
      case 'drawnPart':
        return this.readDetail(noun, owner, findPaintedPart(owner.subject, noun));
      case 'gesture':
        return;
      case 'missing':
        this.draft.missing.push(nameMention(noun, sentence.language));
    }
  }

  private readFigure(noun: IdeaMention, subject: string, { object }: NounGroup) {
    this.latest = this.figures.findOrAdd(noun, subject);
    this.figures.countPlural(this.latest);
    if (noun !== object) this.topic = this.latest;
    if (noun !== object || isCreature(subject)) this.actor = this.latest;
  }

  /** A birthday is a party at which one wears a party hat. */
  private readSetting(noun: IdeaMention, id: string) {
    this.draft.setSetting(id);
    if (!isCreature(this.topic.subject) || this.topic.accessories.length > 0) return;
    for (const accessory of listIds(noun, 'accessory'))
      this.draft.addAccessory(this.topic, accessory);
  }

  /** Each has its own in "three cats playing guitars" and in "two bears eating honey". */
  private readItem(noun: IdeaMention, item: Item, group: NounGroup) {
    const { mentions, language } = this.sentence;
    const isOneEach =
      isBarePlural(noun, mentions, language) || (item.use === 'eat' && item.count === 1);
    for (const user of this.listSharers(this.actor, noun, group)) {
      const count = isOneEach && user.count > 1 ? user.count : item.count;
      this.draft.giveItem(user, { ...item, count });
    }
    this.readDetail(noun, this.actor, item.subject);
  }

  private readHost(noun: IdeaMention, subject: string, relation: Relation, group: NounGroup) {
    this.latest = this.figures.add(noun, subject);
    // One can feed the ducks or jump over boxes, but sit in only one of "the trees".
    if (isPairRelation(relation) || !group.mentions.some(is('definite')))
      this.figures.countPlural(this.latest);
    this.draft.place(this.actor, relation, this.latest, findHostPart(group));
  }

  /** "A tree with a bird in it" and "a cat and a dog hugging" name the host first. */
  private readHostFirst(group: NounGroup, previous: Figure) {
    const link = group.mentions.find(is('hostFirst'));
    const relation = getRelation(link, 'hostFirst');
    if (!link || !relation) return;

    // "A basket of" is the host and the link in one.
    const host = isThing(link) ? this.figures.byNoun.get(link) : previous;
    const hasNewGuest = this.latest !== previous && !this.draft.hosts.isHost(this.latest);
    if (isPairRelation(relation))
      this.pairUp(hasNewGuest ? this.latest : this.actor, relation, link);
    else if (host && hasNewGuest)
      this.draft.place(this.latest, relation, host, findHostPart(group));
  }

  private pairUp(doer: Figure, relation: Relation, link: IdeaMention) {
    const partner = this.figures.findPartner(doer);
    if (partner) this.draft.place(doer, relation, partner);
    else if (!this.draft.hosts.pairCopies(doer, relation))
      this.draft.missing.push(quoteEntry(link, this.sentence.language));
  }

  /** `painted` is what a colour of the detail goes on. */
  private readDetail(noun: IdeaMention, owner: Figure, painted?: string) {
    this.draft.addColours(owner, readColours(noun, this.sentence.mentions), painted);
    this.draft.missing.push(...nameUnmetWishes(noun, owner, this.sentence));
    const eyeCount = readEyeCount(noun, this.sentence);
    if (eyeCount) owner.eyeCount = eyeCount;
  }

  private readTwists(group: NounGroup, actor: Figure) {
    for (const twist of group.mentions.filter(isTwist)) {
      const noun = findDescribedNoun(twist, group, this.sentence);
      const described = noun && this.figures.byNoun.get(noun);
      if (described) this.draft.setSize(described, twist);
      if (isThing(twist)) continue;
      if (noun && !described) {
        this.draft.leaveOutMoodAndAction(twist);
        continue;
      }
      const doer = described ?? actor;
      const isShared = isSharedTwist(twist, group, this.sentence.mentions);
      const companions = isShared ? this.figures.listPlainCompanions(doer) : [];
      const outfit = is('action')(twist) ? listIds(twist, 'accessory') : [];
      for (const figure of [doer, ...companions]) {
        this.draft.setMoodAndAction(figure, twist);
        for (const accessory of outfit) this.draft.addAccessory(figure, accessory);
      }
    }
  }

  /** Both have some in "a cat and a dog wearing hats" or "holding pears", but bakers share their cakes. */
  private listSharers(figure: Figure, noun: IdeaMention, group: NounGroup) {
    const { mentions, language } = this.sentence;
    const isOneEach = isBarePlural(noun, mentions, language) && !group.links.some(is('action'));
    const isShared = isOneEach || group.mentions.some(is('shared'));
    return [figure, ...(isShared ? this.figures.listPlainCompanions(figure) : [])];
  }
}

const findHostPart = ({ mentions }: NounGroup) => getId(mentions.find(is('hostPart')), 'hostPart');

const isCompany = (noun: IdeaMention, { object, links }: NounGroup) =>
  noun === object && links.every(is('with')) && isCreature(getSubjectId(noun));
