import { memoize } from 'es-toolkit';
import type { Level } from '../../../common/levels';
import { wordDrawing } from '../../../server/src/language/teaching/buildDrawing';
import { getLessonText } from '../../../server/src/language/teaching/lessonGuide';
import { loadTexts } from '../../../server/src/language/text/texts';
import type { Sketch } from '../../../server/src/sketchbook/format/sketch';
import { loadLesson } from '../../../server/src/sketchbook/library/lessons';
import { openSketchFolder } from '../../../server/src/sketchbook/library/sketchFolder';
import { loadSubject } from '../../../server/src/sketchbook/library/subjects';
import { planLines } from '../../../server/src/sketchbook/steps/planLines';
import { planCues, planStages } from '../../../server/src/sketchbook/steps/planStages';
import { createStages } from '../../../server/src/sketchbook/steps/stages';
import { drawMarks } from '../../../server/src/sketchbook/strokes/drawMarks';

/** One SVG file of the sketchbook. Its name has its suffixes, as in `cat.run.toddler`. */
export type SketchFile = { folder: string; group: string; name: string; path: string };

const openFolder = memoize(openSketchFolder);

const FOLDERS = ['subjects', 'settings', 'accessories', 'lessons'];

export const SKETCH_FILES: SketchFile[] = FOLDERS.flatMap(folder => {
  const { files, getGroup, getPath } = openFolder(folder);
  return files.map(name => ({ folder, group: getGroup(name), name, path: getPath(name) }));
});

export const getTitle = ({ folder, name }: SketchFile) =>
  folder === 'subjects' ? name : `${folder}/${name}`;

export const isToddlerTwin = ({ name }: SketchFile) => name.endsWith('.toddler');

/** The files meant by `fox`, `wild`, `cat.run`, `settings`, `settings/snow` or `lessons/kid`. */
export function findFiles(wanted: string): SketchFile[] {
  const found = SKETCH_FILES.filter(file => {
    const titles = [file.name, file.name.replace('.toddler', ''), file.group].map(name =>
      getTitle({ ...file, name }),
    );
    return wanted === file.folder || titles.includes(wanted);
  });
  if (found.length === 0) throw new Error(`The sketchbook has nothing called ${wanted}`);
  return found;
}

export const openFile = ({ folder, name }: SketchFile, level?: Level) =>
  openFolder(folder).open(name, level);

/** A lesson and a Toddler twin have one level. Any other file can be shown at every level. */
export function getOwnLevel(file: SketchFile): Level | undefined {
  if (file.folder === 'lessons') return loadLesson(file.name).level;
  return isToddlerTwin(file) ? 'toddler' : undefined;
}

export const getSentences = ({ folder, name }: SketchFile): Record<string, string> =>
  folder === 'lessons' ? getLessonText(name, 'en').steps : loadTexts('en', 'steps');

const revealEveryLine = (sketch: Sketch): Sketch => ({
  ...sketch,
  shapes: sketch.shapes.map(shape => ({ ...shape, level: undefined })),
});

/** The lines of all levels together. */
export function planEveryLine(sketch: Sketch) {
  const shapes = sketch.shapes.map(shape => ({ ...shape, shade: undefined }));
  return planLines(drawMarks({ ...sketch, shapes }, 'adult').marks, sketch.steps);
}

/** A file taught by itself, in English. With no level, it has every line, in a Kid's words. */
export function teachFile(file: SketchFile, wantedLevel?: Level) {
  const level = getOwnLevel(file) ?? wantedLevel ?? 'kid';
  const [id, variant] = file.name.replace('.toddler', '').split('.');
  const loaded =
    file.folder === 'subjects' ? loadSubject(id, level, variant) : openFile(file, level);
  const sketch = wantedLevel ? loaded : revealEveryLine(loaded);
  const isWholeGuide = wantedLevel && file.folder === 'subjects';
  const stages = isWholeGuide
    ? planStages(sketch, level)
    : createStages(planCues(sketch, level), sketch.steps);
  const getSentence = (step: string) => getSentences(file)[step] ?? step;
  return { sketch, stages, ...wordDrawing(sketch, stages, { level, language: 'en', getSentence }) };
}
