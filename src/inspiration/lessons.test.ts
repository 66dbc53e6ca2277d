import { guideSchema } from '../../common/guide';
import { bundled } from '../../services/device/bundled';
import { LESSONS, listLessons, loadLessonGuide } from './lessons';

test.each(LESSONS)('the lesson $id opens as a guide whose cues cover its strokes', lesson => {
  expect(guideSchema.safeParse(loadLessonGuide(lesson, 'de', bundled)).error).toBeUndefined();
});

test('a lesson talks through each line', () => {
  const [fish] = listLessons('kid');
  const [firstStep] = loadLessonGuide(fish, 'en', bundled).steps;
  expect(firstStep.cues?.[0].text).toMatch(/^The body: /);
});
