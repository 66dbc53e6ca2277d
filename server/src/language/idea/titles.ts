import { capitalise, type Language } from '../../../../common/languages';
import { getSubjectTexts } from './vocabulary';
import type { Figure, Idea } from '../../sketchbook/scene/idea';
import { translate, fillSlots, loadTexts, lookUp } from '../text/texts';

/** Names what is drawn, in the learner's language. */
export function buildTitle({ main, other, setting }: Idea, language: Language): string {
  const { accessories, settings } = loadTexts(language, 'scenes');
  const nameFigure = ({ subject, count, accessories: [accessory] }: Figure) => {
    const name = lookUp(getSubjectTexts(language), subject).titles[count - 1];
    return accessory ? fillSlots(lookUp(accessories, accessory).title, { subject: name }) : name;
  };
  const figures = other
    ? translate(language, other.carries ? 'guide:riding' : 'guide:beside', {
        first: nameFigure(main),
        second: nameFigure(other),
      })
    : nameFigure(main);
  const title = setting
    ? fillSlots(lookUp(settings, setting).title, { subject: figures })
    : figures;
  return capitalise(title, language);
}
