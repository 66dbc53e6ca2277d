import { compact, uniq, without } from 'es-toolkit';
import type { Language } from '../../../../common/languages';
import { getUsualSubject } from '../../sketchbook/library/props';
import type { Idea } from '../../sketchbook/scene/idea';
import { translate } from '../text/texts';
import { isUnknownWord } from '../words/phraseMatcher';
import { hasUnshownSize } from './extremeSizes';
import { hasPart } from './kinds';
import { belongsToUnknown, findMainSubject } from './mainSubject';
import { getId, getSubjectId, is, isUnknown, type IdeaMention } from './mentions';
import { nameEntry, nameMention, quoteEntry } from './names';
import { splitNounGroups } from './nounGroups';
import { SceneReader } from './SceneReader';
import { readStyle, type Style } from './styles';
import { KINDS } from './tables';
import { readMentions } from './tidy/tidyMentions';
import { listUnshownActions, listUnshownLinks, listUnshownPoses } from './unshownLinks';

export type SceneReading = {
  kind: 'scene';
  idea: Idea;
  style?: Style;
  /** Something like it is drawn in place of what was asked for. */
  hasStandIn: boolean;
  /** Only a place was named, so its usual subject was put in it. */
  isPlaceOnly: boolean;
  /** Our own names for what was understood but is not in the idea. */
  missing: string[];
  /** Parts that a drawing has although it was asked for without them. */
  unwanted: string[];
  /** Some words were not understood. They may be anything, so they are never repeated. */
  hasUnknownWords: boolean;
};

/** `surprise` is "you pick". `unknown` means that the main thing is not in the sketchbook. */
export type Reading = SceneReading | { kind: 'surprise' } | { kind: 'unknown' };

export const createPlainReading = (subject: string, setting?: string): SceneReading => ({
  kind: 'scene',
  idea: { figures: [{ subject, count: 1, accessories: [] }], setting },
  hasStandIn: false,
  isPlaceOnly: false,
  missing: [],
  unwanted: [],
  hasUnknownWords: false,
});

export function readIdea(text: string, language: Language): Reading {
  const mentions = readMentions(text, language);
  const groups = splitNounGroups(mentions, language);
  const noun = findMainSubject(mentions, groups);
  const subject = getSubjectId(noun);
  if (!noun || !subject) return readWithoutSubject(mentions, language);
  if (belongsToUnknown(noun, mentions, language)) return { kind: 'unknown' };

  const sentence = { mentions, groups, language };
  const { idea, missing, hasKeptApart } = new SceneReader(sentence, { noun, subject }).read();
  if (hasUnshownSize(mentions, idea.figures)) missing.push(translate(language, 'guide:askedSize'));
  const undrawn = [
    ...mentions.filter(is('undrawnDetail')),
    ...listUnshownLinks(groups, noun),
    ...listUnshownActions(mentions),
    ...listUnshownPoses(mentions),
  ];
  const unwanted = mentions
    .filter(is('unwantedPart'))
    .filter(part => idea.figures.some(figure => hasPart(figure.subject, part)));
  return {
    kind: 'scene',
    idea,
    style: readStyle(mentions),
    hasStandIn:
      hasKeptApart ||
      !is('subject', 'size')(noun) ||
      mentions.some(other => other !== noun && isStandIn(other)),
    isPlaceOnly: false,
    missing: uniq([...missing, ...undrawn.map(word => quoteEntry(word, language))]),
    unwanted: nameEach(unwanted, language),
    hasUnknownWords: mentions.some(isUnknownWord),
  };
}

function readWithoutSubject(mentions: IdeaMention[], language: Language): Reading {
  const isClear = !mentions.some(isUnknown);
  const setting = getId(mentions.find(is('setting')), 'setting');
  if (setting && isClear && !mentions.some(isStandIn)) {
    const details = mentions.filter(is('undrawnDetail', 'accessory', 'mood', 'action'));
    const otherPlaces = without(compact(mentions.map(word => getId(word, 'setting'))), setting);
    return {
      ...createPlainReading(getUsualSubject(setting), setting),
      isPlaceOnly: true,
      missing: [
        ...nameEach(details, language),
        ...otherPlaces.map(id => nameEntry('settings', id, language)),
      ],
    };
  }
  // "Something" alone leaves the choice to us. "Something slimy" does not.
  const surprise = mentions.find(is('surprise'));
  const asksNothing = isClear && !mentions.some(is('undrawnDetail'));
  const leavesChoice = surprise && (asksNothing || surprise.words.length > 1);
  return { kind: leavesChoice ? 'surprise' : 'unknown' };
}

function isStandIn(mention: IdeaMention) {
  const hostPart = getId(mention, 'hostPart');
  if (hostPart) return !(hostPart in KINDS.placesOnParts);
  if (is('setting')(mention)) return getId(mention, 'setting') === getId(mention, 'nearSetting');
  // A foal is drawn as what it is: a horse of a baby's size.
  return is('near')(mention) && !is('subject', 'accessory', 'size')(mention);
}

const nameEach = (mentions: IdeaMention[], language: Language) =>
  mentions.map(mention => nameMention(mention, language));
