import type { Language } from '../../../../../common/languages';
import { markExtremeSizes } from '../extremeSizes';
import { dropMeanings, is, isDrawable, isTwist, type IdeaMention } from '../mentions';
import { matchMentions } from '../matchMentions';
import { dropActionProps, linkActionsToObjects, resolveMaking } from './actionObjects';
import { resolveAsides } from './asides';
import { shareActionWithCompany } from './company';
import { dropOwners, resolveCompounds, splitGluedMixes } from './compounds';
import { applyCorrections, dropNegated, dropRestated } from './corrections';
import { dressRelatives, resolveCostumes } from './costumes';
import {
  fillInSecondSize,
  groupFamily,
  resolveAnimalParents,
  resolveBabies,
  resolveOffspring,
  resolvePeers,
} from './family';
import { markGifts, resolveGivenHugs } from './gifts';
import {
  dropWornOn,
  resolveHeldHands,
  resolveHoldingParts,
  resolveHostParts,
  resolveInHand,
  resolveLastPreposition,
} from './hostParts';
import { chooseLinkSenses } from './linkSenses';
import { resolveMadeOf } from './madeOf';
import { resolveMe, resolveMyParts } from './me';
import {
  correctSoundAlikes,
  correctTwoWordTypos,
  correctTypos,
  resolveLoneSymbol,
} from './mishearings';
import { dropOnlookers, dropWhereabouts } from './onlookers';
import { resolveMaterials, resolveOthersParts, resolveOwnParts } from './parts';
import { turnPassivesRound } from './passives';
import { resolveClimbedSettings, resolveSettingMoods, restorePlaceVerbs } from './settings';
import { addVerbProps } from './verbProps';

/** Each step takes the mentions that the one before it left. */
const TIDYING_STEPS: ((mentions: IdeaMention[], language: Language) => IdeaMention[])[] = [
  preferWhatIsDrawn,
  markExtremeSizes,
  resolveLoneSymbol,
  splitGluedMixes,
  correctTwoWordTypos,
  correctTypos,
  correctSoundAlikes,
  resolveMadeOf,
  resolveBabies,
  resolvePeers,
  dressRelatives,
  resolveCostumes,
  resolveCompounds,
  dropOwners,
  applyCorrections,
  dropNegated,
  dropRestated,
  dropOnlookers,
  resolveMe,
  dropWhereabouts,
  fillInSecondSize,
  resolveOffspring,
  resolveAnimalParents,
  groupFamily,
  dropActionProps,
  resolveMyParts,
  dropWornOn,
  resolveInHand,
  resolveHeldHands,
  resolveHoldingParts,
  resolveHostParts,
  resolveLastPreposition,
  resolveMaking,
  linkActionsToObjects,
  resolveOwnParts,
  resolveOthersParts,
  resolveMaterials,
  shareActionWithCompany,
  resolveAsides,
  turnPassivesRound,
  addVerbProps,
  resolveGivenHugs,
  markGifts,
  resolveClimbedSettings,
  resolveSettingMoods,
  chooseLinkSenses,
  restorePlaceVerbs,
];

/** What a speaker meant to mention, with the slips and corrections of real speech taken out. */
export function readMentions(text: string, language: Language): IdeaMention[] {
  const heard = matchMentions(text, language);
  return TIDYING_STEPS.reduce((mentions, tidy) => tidy(mentions, language), heard);
}

/**
 * A phrase that is listed both as something we draw and as something we lack is drawn. An undrawn
 * detail keeps both meanings: "jealous" gets an angry face, and is still named in the note.
 */
export function preferWhatIsDrawn(mentions: IdeaMention[]): IdeaMention[] {
  return mentions.map(mention =>
    isDrawable(mention) || isTwist(mention) || is('use', 'relation')(mention)
      ? dropMeanings(mention, 'undrawable', 'remindsOf', 'famous')
      : mention,
  );
}
