import { setImmediate } from 'node:timers/promises';
import { readIdea } from './language/idea/readIdea';
import { screenRemark } from './language/safety/screenUserText';
import { listLessons } from './sketchbook/library/lessons';
import { subjects } from './sketchbook/library/subjects';

/** Tables are built on first use, which takes seconds. Those that every replica needs are built now. */
export function warmUp() {
  screenRemark('hello there', { level: 'kid', language: 'en' });
  readIdea('a cat', 'en');
  listLessons();
}

/** Reading a subject's file takes longer than drawing it. Requests are answered between the files. */
export async function readSubjectsAhead() {
  for (const file of subjects.files) {
    await setImmediate();
    subjects.open(file);
  }
}
