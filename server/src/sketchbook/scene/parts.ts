import { parsePartKey } from '../../../../common/parts';
import partGroups from '../../../sketchbook/partGroups.json' with { type: 'json' };
import type { Shape, Sketch } from '../format/sketch';

/** Parts that a scene treats alike. docs/scenes.md says what each group is for. */
export const PART_GROUPS = partGroups;

/** Compares plain names, so a shape of `tail.2` is part of `tail`. */
export const isPartOf = ({ part = '' }: Shape, parts: readonly string[]) =>
  parts.includes(parsePartKey(part).name);

export const hasPart = ({ shapes }: Sketch, parts: readonly string[]) =>
  shapes.some(shape => isPartOf(shape, parts));

export const findPartShapes = ({ shapes }: Sketch, parts: readonly string[]) =>
  shapes.filter(shape => isPartOf(shape, parts));
