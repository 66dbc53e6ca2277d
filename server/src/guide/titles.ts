import { capitalised, type Language } from '../../../common/languages';
import { subjectTextsOf } from '../idea/vocabulary';
import type { Figure, Idea } from '../scene/idea';
import { say } from '../text/texts';

/** Names what is drawn, in the learner's language. */
export function titleOf({ main, other, setting }: Idea, language: Language): string {
  const nameOf = ({ subject, count, accessories: [accessory] }: Figure) => {
    const name = subjectTextsOf(language)[subject].titles[count - 1];
    return accessory
      ? say(language, `scenes:accessories.${accessory}.title`, { subject: name })
      : name;
  };
  const figures = other
    ? say(language, other.carries ? 'guide:riding' : 'guide:beside', {
        first: nameOf(main),
        second: nameOf(other),
      })
    : nameOf(main);
  const title = setting
    ? say(language, `scenes:settings.${setting}.title`, { subject: figures })
    : figures;
  return capitalised(title, language);
}
