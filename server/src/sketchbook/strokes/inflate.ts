import { measureBounds, clamp, type Point } from '../../../../common/geometry';
import { createRegion } from './regions';

/** Grid cells along the outline's longer side. */
const CELLS = 44;
/** With this over-relaxation, a grid of that size settles within this many sweeps. */
const SWEEPS = 70;
const OVER_RELAXATION = 1.8;
/** Keeps the normal from having no length outside the outline. */
const LEAST_HEIGHT = 1e-6;
/** In cells. Keeps a sample off the last row and column, which have no next one to blend with. */
const EDGE_INSET = 0.001;
/** From the top left, a little in front of the paper. */
const LIGHT = { x: -0.62, y: -0.5, z: 0.6 };

export type Form = {
  getHeight: (point: Point) => number;
  /** 0 faces the light; 1 and above is turned away from it. */
  getTone: (point: Point) => number;
};

/**
 * Blows a flat outline up like a balloon, so that it can be lit. The squared height solves
 * Poisson's equation, which turns a circle into a sphere and a strip into a tube.
 */
export function inflate(outline: readonly Point[]): Form {
  const { cell, sampleGrid } = solveSquaredHeight(outline);
  const getHeight = (point: Point) => Math.sqrt(Math.max(0, sampleGrid(point.x, point.y)));
  return {
    getHeight,
    getTone({ x, y }) {
      const nx = (sampleGrid(x - cell, y) - sampleGrid(x + cell, y)) / (4 * cell);
      const ny = (sampleGrid(x, y - cell) - sampleGrid(x, y + cell)) / (4 * cell);
      const nz = getHeight({ x, y }) + LEAST_HEIGHT;
      return 1 - (nx * LIGHT.x + ny * LIGHT.y + nz * LIGHT.z) / Math.hypot(nx, ny, nz);
    },
  };
}

function solveSquaredHeight(outline: readonly Point[]) {
  const box = measureBounds(outline);
  const cell = Math.max(box.width, box.height, 1) / CELLS;
  const [left, top, side] = [box.x - cell, box.y - cell, CELLS + 3];
  const isInside = createRegion(outline);
  const grid = new Float32Array(side * side);
  const inside = [...grid.keys()].filter(i =>
    isInside({ x: left + (i % side) * cell, y: top + Math.floor(i / side) * cell }),
  );

  for (let sweep = 0; sweep < SWEEPS; sweep++) {
    for (const i of inside) {
      const settled = (grid[i - 1] + grid[i + 1] + grid[i - side] + grid[i + side]) / 4 + cell ** 2;
      grid[i] += OVER_RELAXATION * (settled - grid[i]);
    }
  }

  function sampleGrid(x: number, y: number) {
    const column = clamp((x - left) / cell, 0, side - 1 - EDGE_INSET);
    const row = clamp((y - top) / cell, 0, side - 1 - EDGE_INSET);
    const i = Math.floor(row) * side + Math.floor(column);
    const across = column - Math.floor(column);
    const down = row - Math.floor(row);
    const upper = grid[i] + (grid[i + 1] - grid[i]) * across;
    const lower = grid[i + side] + (grid[i + side + 1] - grid[i + side]) * across;
    return upper + (lower - upper) * down;
  }
  return { cell, sampleGrid };
}
