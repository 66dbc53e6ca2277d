import { readIdea } from './language/idea/readIdea';
import { screenUserText } from './language/safety/screenUserText';
import { listLessons } from './sketchbook/library/lessons';

/** Tables are built on first use, which takes seconds. Those that every replica needs are built now. */
export function warmUp() {
  screenUserText('hello there', { level: 'kid', language: 'en' }, 'remark');
  readIdea('a cat', 'en');
  listLessons();
}
