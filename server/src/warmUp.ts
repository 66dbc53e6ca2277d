import { setImmediate } from 'node:timers/promises';
import { LEVELS } from '../../common/levels';
import { readIdea } from './language/idea/readIdea';
import { screenIdea, screenRemark } from './language/safety/screenUserText';
import { createSketchbookGuide } from './routes/guide/sketchbookGuide';
import { listLessons } from './sketchbook/library/lessons';
import { accessories, settings } from './sketchbook/library/props';
import { subjects } from './sketchbook/library/subjects';
import { pieces } from './sketchbook/scene/figure/pieces';

/** Between them they pass through most of the code that reads an idea, misspelt or not, and draws it. */
const PRACTICE_IDEAS = [
  'a fox in a jumper and boots in the snow',
  'a sad girl hugging a bear',
  'a clown juggling eggs',
  'a cat in a car chasing a mouse',
  'four pengiuns on the beach',
  'a boy on a camel eating a carrot',
];

/** Tables are built on first use, which takes a second. Those that every replica needs are built now. */
export function warmUp() {
  screenRemark('hello there', { level: 'kid', language: 'en' });
  screenIdea('a cat', 'en');
  listLessons();
}

/** Does ahead what would slow the first guides. Requests are answered in between. */
export async function prepareSketchbook() {
  for (const folder of [subjects, settings, accessories, pieces]) {
    for (const file of folder.files) {
      await setImmediate();
      folder.preload(file);
    }
  }
  // Node speeds code up only after it has run.
  for (const reading of PRACTICE_IDEAS.map(idea => readIdea(idea, 'en'))) {
    for (const level of LEVELS) {
      await setImmediate();
      if (reading.kind === 'scene')
        createSketchbookGuide(reading, { level, language: 'en', attempt: 0 });
    }
  }
}
