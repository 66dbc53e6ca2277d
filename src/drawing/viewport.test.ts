import { CUED_GUIDE } from '../../dev/cannedReplies';
import { buildTimeline } from '../session/timeline';
import { WHOLE_PAGE, chooseViewport } from './viewport';

const [head, ear, , tail] = buildTimeline(CUED_GUIDE.steps).steps;

test('the first line is shown on the whole page', () => {
  expect(chooseViewport(head, 0)).toEqual(WHOLE_PAGE);
});

test('an ear is shown close up, with the head that it is sized by', () => {
  expect(chooseViewport(ear, 0)).toEqual({ x: 250, y: 55, width: 300, height: 390 });
});

test('a tail is shown with the body, which is nearer than the head', () => {
  expect(chooseViewport(tail, 0)).toEqual({ x: 205, y: 355, width: 590, height: 490 });
});
