import type { Language } from '../../../../common/languages';
import type { Figure, Idea } from '../../sketchbook/scene/idea';
import { getUsualSubject } from '../../sketchbook/library/props';
import { getGrammar, orderHeadFirst } from '../words/grammar';
import { dropDrawnParts } from './drawnParts';
import { isCharacter } from './kinds';
import { belongsToUnknown, findCarrier, findMainSubject } from './mainSubject';
import { readMentions } from './tidyMentions';
import {
  getId,
  is,
  isDrawable,
  isSubject,
  isUnknown,
  getSubjectId,
  type IdeaMention,
} from './vocabulary';

export type SceneReading = {
  kind: 'scene';
  idea: Idea;
  /** A relative is drawn in place of what was asked for. */
  hasStandIn: boolean;
  /** Some of what was said is not in the idea. */
  isPartial: boolean;
};

/** `surprise` is "you pick". `unknown` means that the main thing is not in the sketchbook. */
export type Reading = SceneReading | { kind: 'surprise' } | { kind: 'unknown' };

const isMany = (mention: IdeaMention) => is('many')(mention) || Number(mention.words[0].plain) > 3;

export const createPlainReading = (subject: string, setting?: string): SceneReading => ({
  kind: 'scene',
  idea: { main: { subject, count: 1, accessories: [] }, setting },
  hasStandIn: false,
  isPartial: false,
});

export const plainReadingOf = createPlainReading;

export function readIdea(text: string, language: Language): Reading {
  const mentions = readMentions(text, language);
  const carrier = findCarrier(mentions, language);
  const main = findMainSubject(mentions, carrier, language);
  if (main)
    return belongsToUnknown(main, mentions, language)
      ? { kind: 'unknown' }
      : readScene(main, carrier, mentions, language);

  const setting = getId(mentions.find(is('setting')), 'setting');
  const surprise = mentions.find(is('surprise'));
  const isClear = !mentions.some(isUnknown);
  if (setting && isClear) return createPlainReading(getUsualSubject(setting), setting);
  // "Something" alone leaves the choice to us. "Something spooky" does not.
  const leavesChoice = surprise && (isClear || surprise.words.length > 1);
  return { kind: leavesChoice ? 'surprise' : 'unknown' };
}

function readScene(
  main: IdeaMention,
  carrier: IdeaMention | undefined,
  mentions: IdeaMention[],
  language: Language,
): SceneReading {
  const readFigure = (mention: IdeaMention): Figure => ({
    subject: getSubjectId(mention) ?? '',
    count: readCount(mention, mentions, language),
    accessories: [],
  });
  const idea: Idea = { main: readFigure(main) };
  const reading: SceneReading = {
    kind: 'scene',
    idea,
    hasStandIn: !is('subject')(main),
    isPartial:
      mentions.some(isMany) ||
      dropDrawnParts(mentions, idea.main.subject, language).some(isUnknown),
  };

  const isPlainList = mentions.some(is('and')) && !mentions.some(is('with'));
  let wearer = idea.main;
  for (const mention of orderHeadFirst(mentions, language).filter(isDrawable)) {
    const accessory = getId(mention, 'accessory');
    const setting = getId(mention, 'setting');
    if (getSubjectId(mention) === idea.main.subject) {
      wearer = idea.main;
    } else if (
      accessory &&
      ((isCharacter(wearer.subject) && !isPlainList) || !isSubject(mention))
    ) {
      wearer.accessories = [...new Set([...wearer.accessories, accessory])].sort();
    } else if (setting && (idea.setting ?? setting) === setting) {
      idea.setting = setting;
    } else if (isSubject(mention) && !idea.other) {
      idea.other = { ...readFigure(mention), carries: mention === carrier };
      wearer = idea.other;
      reading.hasStandIn ||= !is('subject')(mention);
    } else {
      reading.isPartial = true;
    }
  }
  return reading;
}

function readCount(
  subject: IdeaMention,
  mentions: IdeaMention[],
  language: Language,
): Figure['count'] {
  const at = mentions.indexOf(subject);
  const endsSearch = (mention: IdeaMention) =>
    is('two', 'three', 'and', 'on', 'with', 'correction')(mention) ||
    isMany(mention) ||
    isSubject(mention);
  const { countMayFollow } = getGrammar(language);
  const before = mentions.slice(0, at).findLastIndex(endsSearch);
  const countsAnother =
    countMayFollow && isSubject(mentions[before - 1]) && !mentions[before - 1].hasAffix;
  const neighbours = [
    countsAnother ? undefined : mentions[before],
    countMayFollow ? mentions.slice(at + 1).find(endsSearch) : undefined,
  ];
  if (neighbours.some(mention => mention && (is('three')(mention) || isMany(mention)))) return 3;
  return is('dual')(subject) || neighbours.some(is('two')) ? 2 : 1;
}
