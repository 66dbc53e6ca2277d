export const RELATIONS = ['in', 'on', 'under', 'above'] as const;

export type Relation = (typeof RELATIONS)[number];
