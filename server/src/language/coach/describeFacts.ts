import { sortBy, uniq } from 'es-toolkit';
import { isChildLevel } from '../../../../common/levels';
import { loadSubject, subjects } from '../../sketchbook/library/subjects';
import { loadTexts, translate } from '../text/texts';
import { measureSize } from './measure';
import { listNamed, splitIntoPhrases } from './names';
import { findEntry, isSameFigure, type Part, type Picture } from './picture';

const MOST_COLOURS_NAMED = 3;

/** Nothing when the drawing's file does not say. */
export function describeShape(part: Part, picture: Picture) {
  const texts = findEntry(loadTexts(picture.language, 'coach').shapes, part.shape);
  if (!texts) return undefined;
  if (part.count === undefined) return part.lines.length > 1 ? texts.many : texts.one;
  return part.count === 1 ? texts.one : `${sayNumber(part.count, picture)} ${texts.many}`;
}

/** Nothing when the drawing's file does not say. With a child, the coach counts aloud. */
export function describeCount({ count }: Part, picture: Picture) {
  if (count === undefined) return undefined;
  const aloud = loadTexts(picture.language, 'coach').counts.aloud.at(count - 1);
  return isChildLevel(picture.level) && aloud ? aloud : sayNumber(count, picture);
}

/** Without a part, it speaks of the whole picture. */
export function describeColours(part: Part | undefined, picture: Picture) {
  const { language } = picture;
  const formatColours = (ids: string[]) =>
    new Intl.ListFormat(language).format(
      ids.flatMap(id => findEntry(loadTexts(language, 'review').colours, id) ?? []),
    );

  const stated = formatColours(part ? listColours(part, picture) : []);
  // A Teen or Adult picture is in pencil, so its colours are only suggested.
  const wording = isChildLevel(picture.level) ? 'stated' : 'usual';
  if (stated) return translate(language, `coach:colour.${wording}`, { colours: stated });
  const usual = part?.name ? '' : formatColours(listUsualColours(part?.subject, picture));
  if (usual) return translate(language, 'coach:colour.usual', { colours: usual });
  return translate(language, 'coach:colour.any');
}

/** A whole figure has the colours of its largest parts. */
export function listColours(part: Part, picture: Picture) {
  const parts = part.name ? [part] : listPartsBySize(part, picture);
  // Black eyes alone do not make an uncoloured fox black.
  if (!parts.at(0)?.colour) return [];
  return uniq(parts.flatMap(({ colour }) => colour ?? [])).slice(0, MOST_COLOURS_NAMED);
}

/** Largest first. */
export const listPartsBySize = (figure: Part, { parts }: Picture) =>
  sortBy(
    parts.filter(part => isSameFigure(part, figure) && part.lines.length > 0),
    [part => -measureSize(part).area],
  );

function listUsualColours(subject: string | undefined, { guide, language }: Picture) {
  const id = subject ?? listNamed('subject', splitIntoPhrases(guide.title, language)).at(0);
  return id && subjects.ids.includes(id) ? loadSubject(id).colours : [];
}

const sayNumber = (number: number, { language }: Picture) =>
  loadTexts(language, 'coach').counts.plain.at(number - 1) ??
  translate(language, 'coach:counts.many', { number });
