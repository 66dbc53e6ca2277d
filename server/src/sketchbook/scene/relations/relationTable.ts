import table from '../../../../sketchbook/tables/relations.json' with { type: 'json' };

export type Relation = keyof typeof table;

export const RELATIONS = Object.keys(table).filter((id): id is Relation => id in table);

/** Whether the two stand side by side, rather than one in a place on the other. */
export const isPairRelation = (relation?: Relation) =>
  relation !== undefined && 'pair' in table[relation];
