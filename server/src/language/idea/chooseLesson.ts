import { compact, memoize, partition, uniq } from 'es-toolkit';
import type { Language } from '../../../../common/languages';
import { type Learner, type Level } from '../../../../common/levels';
import { lessons, listLessons, loadLesson } from '../../sketchbook/library/lessons';
import { loadTexts, lookUp } from '../text/texts';
import { createPhraseMatcher } from '../words/phraseMatcher';
import { isCount } from './counts';
import { is, isDrawable, isNoun, isUnknown, type IdeaMention } from './mentions';
import { buildNote } from './notes';
import type { Reading, SceneReading } from './readIdea';
import { buildStyleNote, readStyle } from './styles';
import { readMentions } from './tidy/tidyMentions';

/** A child's lesson shows what the sketchbook draws anyway, so an idea reaches only these. */
const STUDY_LEVELS: string[] = ['teen', 'adult'] satisfies Level[];

export type LessonChoice = { lessonId: string; note?: string };

const getStudyMatcher = memoize((language: Language) => {
  const texts: Record<string, { title: string; words?: string }> = loadTexts(language, 'lessons');
  const studies = lessons.ids.filter(id => STUDY_LEVELS.includes(lessons.getGroup(id)));
  return createPhraseMatcher(
    language,
    studies.map(id => {
      const { title, words = '' } = lookUp(texts, id);
      return [`${title.replaceAll(',', '')}, ${words}`, id];
    }),
  );
});

/** The lesson that an idea asks for, if it is better served by one than by the sketchbook. */
export function chooseLesson(
  text: string,
  reading: Reading,
  { level, language, attempt }: Learner & { attempt: number },
): LessonChoice | undefined {
  if (!mayGetStudy(level, reading)) return undefined;
  const named = findNamedStudy(text, language);
  if (named && (reading.kind !== 'scene' || !named.isSubjectsOwnName)) {
    const note = buildStyleNote(named.style, loadLesson(named.id).style, language);
    return { lessonId: named.id, note };
  }
  if (reading.kind !== 'scene') return undefined;

  // A study of one horse serves "horses", but not "two horses".
  const hasNumber =
    reading.idea.figures[0].count > 1 &&
    readMentions(text, language).some(word => isCount(word) || is('dual')(word));
  const studies = hasNumber ? [] : listStudies(reading, level);
  // "Try again" goes through the studies, and then on to the sketchbook's own drawing.
  const lessonId = uniq(compact([named?.id, ...studies]))
    .filter(id => !reading.style || loadLesson(id).style === reading.style)
    .at(attempt);
  if (!lessonId) return undefined;
  if (lessonId === named?.id) return { lessonId };
  const { style } = loadLesson(lessonId);
  return { lessonId, note: buildNote(reading, { drawn: reading.idea, style }, language) };
}

/** A study is too much for a toddler. A kid gets one by asking for its style, or for want of any other drawing. */
function mayGetStudy(level: Level, reading: Reading) {
  if (level === 'toddler') return false;
  if (level !== 'kid' || reading.kind !== 'scene') return true;
  return reading.style === 'realistic' || reading.style === 'manga';
}

/** The study whose title or words are all that the text asks for. */
function findNamedStudy(text: string, language: Language) {
  const name = getStudyMatcher(language)(text).find(({ meanings }) => meanings.length > 0);
  if (!name) return undefined;

  const mentions = readMentions(text, language);
  const [ofName, others] = partition(mentions, ({ words }) =>
    words.every(word => name.words.some(named => named.plain === word.plain)),
  );
  if (others.some(asksForMore)) return undefined;
  return {
    id: name.meanings[0],
    style: readStyle(mentions),
    isSubjectsOwnName: ofName.every(mention => isDrawable(mention) || isCount(mention)),
  };
}

const asksForMore = (mention: IdeaMention) =>
  isNoun(mention) ||
  isUnknown(mention) ||
  is('mood', 'action', 'undrawnDetail')(mention) ||
  (isCount(mention) && !is('fillers')(mention));

/** The learner's own level comes first. Of another level's studies, only the realistic come unasked. */
function listStudies({ idea, style }: SceneReading, level: Level) {
  const [{ subject, isMe, accessories, mood, action, item, eyeCount }, ...others] = idea.figures;
  const extras = compact([
    idea.setting,
    isMe,
    mood,
    action,
    item,
    eyeCount,
    ...accessories,
    ...others,
  ]);
  if (extras.length > 0) return [];

  const studies = listLessons().filter(lesson => lesson.subjects.includes(subject));
  const [ownLevel, otherLevels] = partition(studies, study => study.level === level);
  const suitable = otherLevels.filter(study => study.style === (style ?? 'realistic'));
  return [...ownLevel, ...suitable].map(study => study.id);
}
