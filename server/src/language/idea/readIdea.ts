import type { Language } from '../../../../common/languages';
import type { Figure, Idea } from '../../sketchbook/scene/idea';
import { getUsualSubject } from '../../sketchbook/library/props';
import { getGrammar, orderHeadFirst } from '../words/grammar';
import { withoutDrawnParts } from './drawnParts';
import { isCharacter } from './kinds';
import { belongsToUnknown, carrierIn, mainIn } from './mainSubject';
import { mentionsIn } from './tidyMentions';
import {
  idOf,
  is,
  isDrawable,
  isSubject,
  isUnknown,
  subjectIn,
  type IdeaMention,
} from './vocabulary';

export type Reading = {
  idea: Idea;
  /** A relative is drawn in place of what was asked for. */
  hasStandIn: boolean;
  /** Some of what was said is not in the idea. */
  isPartial: boolean;
};

const isMany = (mention: IdeaMention) => is('many')(mention) || Number(mention.words[0].plain) > 3;

export const plainReadingOf = (subject: string, setting?: string): Reading => ({
  idea: { main: { subject, count: 1, accessories: [] }, setting },
  hasStandIn: false,
  isPartial: false,
});

/** Gives `anything` for "you pick", and nothing when the main thing is not in the sketchbook. */
export function readIdea(text: string, language: Language): Reading | 'anything' | undefined {
  const mentions = mentionsIn(text, language);
  const carrier = carrierIn(mentions, language);
  const main = mainIn(mentions, carrier, language);
  if (main)
    return belongsToUnknown(main, mentions, language)
      ? undefined
      : sceneAround(main, carrier, mentions, language);

  const setting = idOf(mentions.find(is('setting')), 'setting');
  const surprise = mentions.find(is('surprise'));
  const isClear = !mentions.some(isUnknown);
  if (setting && isClear) return plainReadingOf(getUsualSubject(setting), setting);
  // "Something" alone leaves the choice to us. "Something spooky" does not.
  return surprise && (isClear || surprise.words.length > 1) ? 'anything' : undefined;
}

function sceneAround(
  main: IdeaMention,
  carrier: IdeaMention | undefined,
  mentions: IdeaMention[],
  language: Language,
): Reading {
  const figureOf = (mention: IdeaMention): Figure => ({
    subject: subjectIn(mention) ?? '',
    count: countOf(mention, mentions, language),
    accessories: [],
  });
  const idea: Idea = { main: figureOf(main) };
  const reading = {
    idea,
    hasStandIn: !is('subject')(main),
    isPartial:
      mentions.some(isMany) ||
      withoutDrawnParts(mentions, idea.main.subject, language).some(isUnknown),
  };

  const isPlainList = mentions.some(is('and')) && !mentions.some(is('with'));
  let wearer = idea.main;
  for (const mention of orderHeadFirst(mentions, language).filter(isDrawable)) {
    const accessory = idOf(mention, 'accessory');
    const setting = idOf(mention, 'setting');
    if (subjectIn(mention) === idea.main.subject) {
      wearer = idea.main;
    } else if (
      accessory &&
      ((isCharacter(wearer.subject) && !isPlainList) || !isSubject(mention))
    ) {
      wearer.accessories = [...new Set([...wearer.accessories, accessory])].sort();
    } else if (setting && (idea.setting ?? setting) === setting) {
      idea.setting = setting;
    } else if (isSubject(mention) && !idea.other) {
      idea.other = { ...figureOf(mention), carries: mention === carrier };
      wearer = idea.other;
      reading.hasStandIn ||= !is('subject')(mention);
    } else {
      reading.isPartial = true;
    }
  }
  return reading;
}

function countOf(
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
