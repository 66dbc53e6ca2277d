import fc from 'fast-check';
import { accessories, settings } from '../../../server/src/sketchbook/library/props';
import { subjects } from '../../../server/src/sketchbook/library/subjects';
import {
  ACTIONS,
  ITEM_USES,
  MOODS,
  SIZES,
  type Figure,
  type Idea,
} from '../../../server/src/sketchbook/scene/idea';
import { RELATIONS } from '../../../server/src/sketchbook/scene/relations/relationTable';

/** Gives a value once in `times`, and otherwise nothing. */
const onceIn = <T>(times: number, arbitrary: fc.Arbitrary<T>) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: times - 1 }, { arbitrary, weight: 1 });

const anySubject = fc.constantFrom(...subjects.ids);

const anyFigure: fc.Arbitrary<Figure> = fc.record({
  subject: anySubject,
  count: fc.constantFrom(1, 1, 1, 1, 1, 1, 2, 3),
  accessories: onceIn(4, fc.constantFrom(...accessories.ids)).map(id => (id ? [id] : [])),
  size: onceIn(8, fc.constantFrom(...SIZES)),
  mood: onceIn(3, fc.constantFrom(...MOODS)),
  action: onceIn(4, fc.constantFrom(...ACTIONS)),
  item: onceIn(
    5,
    fc.record({
      subject: anySubject,
      use: fc.constantFrom(...ITEM_USES),
      count: onceIn(4, fc.integer({ min: 2, max: 8 })),
    }),
  ),
  eyeCount: onceIn(15, fc.integer({ min: 1, max: 12 })),
  relation: onceIn(2, fc.constantFrom(...RELATIONS)),
});

/** Any idea at all, sensible or not, for property tests and random contact sheets. */
export const anyIdea: fc.Arbitrary<Idea> = fc.noBias(
  fc.record({
    figures: fc.array(anyFigure, { minLength: 1, maxLength: 3 }),
    setting: onceIn(2, fc.constantFrom(...settings.ids)),
  }),
);
