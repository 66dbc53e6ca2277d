import { compact } from 'es-toolkit';
import type { Figure } from '../../sketchbook/scene/idea';
import { translate } from '../text/texts';
import { findCountWord, readCount, readExactNumber } from './counts';
import { findDrawnPart } from './kinds';
import { getId, getSubjectId, is, isThing, listIds, type IdeaMention } from './mentions';
import type { Sentence } from './nounGroups';
import { KINDS } from './tables';
import { findSizeWord } from './twists';

// A detail is a noun that belongs to a figure: its part, its accessory or its item.

const EYE_PARTS = ['eye', 'eyes'];

/** The number of eyes that a detail asks for, if it is counted eyes. */
export function readEyeCount(detail: IdeaMention, { mentions, language }: Sentence) {
  const isEyes = listIds(detail, 'part').some(part => EYE_PARTS.includes(part));
  const isCounted = isEyes && findCountWord(detail, mentions, language) !== undefined;
  return isCounted ? readCount(detail, mentions, language) : undefined;
}

/** A detail comes as its drawing has it, so any other number or size is named for the note. */
export function nameUnmetWishes(detail: IdeaMention, owner: Figure, sentence: Sentence) {
  return compact([
    hasOtherNumber(detail, owner, sentence) && translate(sentence.language, 'guide:askedNumber'),
    hasOtherSize(detail, owner.subject, sentence) &&
      translate(sentence.language, 'guide:askedSize'),
  ]);
}

function hasOtherNumber(detail: IdeaMention, owner: Figure, sentence: Sentence) {
  const isCountedItem = owner.item?.count && owner.item.subject === getSubjectId(detail);
  if (isCountedItem || readEyeCount(detail, sentence)) return false;
  const countWord = findCountWord(detail, sentence.mentions, sentence.language);
  const asked = readExactNumber(countWord);
  if (!asked) return is('many')(countWord);
  return asked !== (findDrawnPart(owner.subject, detail)?.count ?? 1);
}

function hasOtherSize(detail: IdeaMention, owner: string, { mentions }: Sentence) {
  const size = getId(findSizeWord(detail, mentions), 'size');
  // What a figure holds is drawn small anyway.
  if (size !== 'big') return size === 'little' && !isThing(detail);
  return !listIds(detail, 'part').some(part => KINDS.largeParts[part]?.includes(owner));
}
