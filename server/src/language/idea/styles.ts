import type { Language } from '../../../../common/languages';
import { STYLES } from '../../sketchbook/library/lessons';
import { loadTexts } from '../text/texts';
import { getId, type IdeaMention } from './mentions';

export type Style = (typeof STYLES)[number];

/** "Cute" comes last in the list of styles, so "a cute anime girl" is manga. */
export const readStyle = (mentions: IdeaMention[]) =>
  STYLES.find(style => mentions.some(mention => getId(mention, 'style') === style));

export function buildStyleNote(
  asked: Style | undefined,
  drawn: Style | undefined,
  language: Language,
) {
  if (!asked || asked === drawn) return undefined;
  return loadTexts(language, 'scenes').styles[asked].lacking;
}
