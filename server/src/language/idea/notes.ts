import { compact, difference, uniq, differenceWith, isEqual } from 'es-toolkit';
import type { Language } from '../../../../common/languages';
import { isInGroup } from '../../sketchbook/library/subjectGroups';
import type { Figure, Idea } from '../../sketchbook/scene/idea';
import { findHost } from '../../sketchbook/scene/relations/findHost';
import { getRelationRecipe } from '../../sketchbook/scene/relations/relationTable';
import { translate } from '../text/texts';
import { nameColour, nameEntry, nameFigure, nameRelation, nameSubject } from './names';
import type { SceneReading } from './readIdea';
import { isRoughPicture } from './roughPictures';
import { buildStyleNote, type Style } from './styles';

/** The note is spoken, and a child does not follow a longer list. */
const MOST_NAMES = 4;

/** What the picture shows. Without a style, it has that of the sketchbook's own drawing. */
type Picture = { drawn: Idea; style?: Style };

/** Owns up to each way in which the picture differs from what was asked for. */
export function buildNote(reading: SceneReading, picture: Picture, language: Language) {
  const [main] = picture.drawn.figures;
  const drawnStyle = picture.style ?? (isInGroup('realistic', main.subject) ? 'realistic' : 'cute');
  const sentences = [
    (reading.hasStandIn || isRoughPicture(picture.drawn)) && translate(language, 'guide:standIn'),
    reading.isPlaceOnly &&
      translate(language, 'guide:placeOnly', { subject: nameFigure(main, language) }),
    buildStyleNote(reading.style, drawnStyle, language),
    reading.unwanted.length > 0 &&
      translate(language, 'guide:unwanted', { things: joinNames(reading.unwanted, language) }),
    ...describeMissing(reading, picture.drawn, language),
  ];
  return compact(sentences).join(' ') || undefined;
}

function describeMissing(reading: SceneReading, drawn: Idea, language: Language) {
  const names = uniq([...listUndrawn(reading.idea, drawn, language), ...reading.missing]);
  if (names.length === 0)
    return reading.hasUnknownWords ? [translate(language, 'guide:notUnderstood')] : [];

  return [
    translate(language, 'guide:missing', { things: joinNames(names, language) }),
    // An unknown word may be a harmful one, so the child is not invited to draw it.
    translate(language, reading.hasUnknownWords ? 'guide:notUnderstood' : 'guide:addYourOwn'),
  ];
}

function joinNames(names: string[], language: Language) {
  const spoken = names.slice(0, MOST_NAMES);
  if (names.length > MOST_NAMES) spoken.push(translate(language, 'guide:unnamed'));
  return new Intl.ListFormat(language).format(uniq(spoken));
}

/** A scene keeps its figures in order, and drops them only from the end. */
function listUndrawn(asked: Idea, drawn: Idea, language: Language) {
  const figures = asked.figures.flatMap((figure, at) => {
    const shown = drawn.figures.at(at);
    if (!shown) return nameFigure(figure, language);
    const host: Figure | undefined = drawn.figures[findHost(asked.figures, at)];
    const hasCompany = drawn.figures.length > 1;
    return [
      ...listUndrawnDetails(figure, shown, language),
      hasCompany && figure.size && !shown.size && translate(language, 'guide:askedSize'),
      host &&
        figure.relation &&
        !showsRelation(figure, shown, host) &&
        nameRelation(figure, figure.relation, host, language),
    ];
  });
  const lacksSetting = asked.setting !== drawn.setting;
  return compact([
    ...figures,
    asked.setting && lacksSetting && nameEntry('settings', asked.setting, language),
  ]);
}

/** "In" a chair means on it. So does "in" a horse, in Spanish. "In" a melon does not. */
function showsRelation(asked: Figure, shown: Figure, host: Figure) {
  if (!asked.relation || !shown.relation) return false;
  if (shown.relation === getRelationRecipe(asked.relation).withChild) return true;
  if (asked.relation === 'in' && shown.relation === 'on')
    return isInGroup('seats', host.subject) || isInGroup('animals', host.subject);
  return shown.relation === asked.relation || (asked.relation === 'on' && shown.relation === 'in');
}

function listUndrawnDetails(asked: Figure, shown: Figure, language: Language) {
  const lacksEyes = asked.eyeCount !== undefined && asked.eyeCount !== shown.eyeCount;
  const lacksItems = shown.item && (shown.item.count ?? 1) < (asked.item?.count ?? 1);
  return [
    (asked.count > shown.count || lacksEyes || lacksItems) &&
      translate(language, 'guide:askedNumber'),
    ...difference(asked.accessories, shown.accessories).map(id =>
      nameEntry('accessories', id, language),
    ),
    asked.mood && !shown.mood && nameEntry('moods', asked.mood, language),
    asked.action && !shown.action && nameEntry('actions', asked.action, language),
    asked.item && !shown.item && nameSubject(asked.item.subject, language),
    ...differenceWith(asked.colours ?? [], shown.colours ?? [], isEqual).map(({ name }) =>
      nameColour(name, language),
    ),
  ];
}
