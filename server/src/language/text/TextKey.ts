import type coach from '../../../text/en/coach.json';
import type cues from '../../../text/en/cues.json';
import type errors from '../../../text/en/errors.json';
import type grammar from '../../../text/en/grammar.json';
import type guide from '../../../text/en/guide.json';
import type lessons from '../../../text/en/lessons.json';
import type pages from '../../../text/en/pages.json';
import type parts from '../../../text/en/parts.json';
import type photo from '../../../text/en/photo.json';
import type remarks from '../../../text/en/remarks.json';
import type review from '../../../text/en/review.json';
import type safety from '../../../text/en/safety.json';
import type scenes from '../../../text/en/scenes.json';
import type steps from '../../../text/en/steps.json';
import type subjects from '../../../text/en/subjects.json';

/** The files of `server/text/<language>/`. The English ones give the types. */
export type TextFiles = {
  coach: typeof coach;
  cues: typeof cues;
  errors: typeof errors;
  grammar: typeof grammar;
  guide: typeof guide;
  lessons: typeof lessons;
  pages: typeof pages;
  parts: typeof parts;
  photo: typeof photo;
  remarks: typeof remarks;
  review: typeof review;
  safety: typeof safety;
  scenes: typeof scenes;
  steps: typeof steps;
  subjects: typeof subjects;
};

/** The dotted path to each string in a file, such as `size.whole`. */
type StringPath<Texts> = {
  [Key in keyof Texts & string]: Texts[Key] extends string
    ? Key
    : Texts[Key] extends unknown[]
      ? never
      : `${Key}.${StringPath<Texts[Key]>}`;
}[keyof Texts & string];

/** A sentence as `file:path`. A misspelt key fails the type check, and so is never spoken. */
export type TextKey = {
  [File in keyof TextFiles]: `${File}:${StringPath<TextFiles[File]>}`;
}[keyof TextFiles];
