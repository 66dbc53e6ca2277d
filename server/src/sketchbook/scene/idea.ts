/** One kind of thing in a picture. The ids are file names in the sketchbook. */
export type Figure = { subject: string; count: 1 | 2 | 3; accessories: string[] };

/** What a picture shows, in no language. */
export type Idea = {
  main: Figure;
  /** Stands beside the main figure, or carries it. */
  other?: Figure & { carries: boolean };
  setting?: string;
};
