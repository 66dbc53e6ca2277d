import type { Point } from '../../../../common/geometry';

/** In canvas units. A point touches a line that passes through its cell or one next to it. */
const CELL = 6;
const COLUMNS = 1024;
const NEIGHBOURS = [-COLUMNS, 0, COLUMNS].flatMap(row => [row - 1, row, row + 1]);

const findCell = ({ x, y }: Point) => Math.floor(y / CELL) * COLUMNS + Math.floor(x / CELL);

/** Says quickly whether a point lies on any of the lines added so far. */
export class LineIndex {
  private readonly cells = new Set<number>();

  constructor(lines: Point[][] = []) {
    for (const line of lines) this.add(line);
  }

  add(line: Point[]) {
    for (const point of line) this.cells.add(findCell(point));
  }

  touches(point: Point) {
    const cell = findCell(point);
    return NEIGHBOURS.some(offset => this.cells.has(cell + offset));
  }
}
