import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subWeeks } from 'date-fns/subWeeks';
import { countArtworks, type Artwork } from '../../services/storage/artworks';
import type { Database } from '../../services/storage/Database';

export const PERIODS = ['all', 'week', 'month', 'year'] as const;
export type Period = (typeof PERIODS)[number];

export const PER_ROW = 2;
const WEEKS_CHARTED = 8;
const STARTS = { week: startOfISOWeek, month: startOfMonth, year: startOfYear };

export const getPeriodStart = (period: Period) =>
  period === 'all' ? '' : STARTS[period](new Date()).toISOString();

export type WallRow = { startsMonth: boolean; artworks: Artwork[] };

/** Rows for the wall, in the order given. Each month starts a new row. */
export function groupIntoRows(artworks: Artwork[]): WallRow[] {
  const rows: WallRow[] = [];
  for (const artwork of artworks) {
    const last: WallRow | undefined = rows[rows.length - 1];
    const startsMonth = !last || !isSameMonth(last.artworks[0].createdAt, artwork.createdAt);
    if (startsMonth || last.artworks.length === PER_ROW)
      rows.push({ startsMonth, artworks: [artwork] });
    else last.artworks.push(artwork);
  }
  return rows;
}

/** How many drawings were hung in each of the last weeks, ending with this one. */
export function countDrawingsByWeek(db: Database): number[] {
  const thisWeek = startOfISOWeek(new Date());
  const since = Array.from({ length: WEEKS_CHARTED }, (_, weeksAgo) =>
    countArtworks(db, subWeeks(thisWeek, weeksAgo).toISOString()),
  );
  return since.map((count, weeksAgo) => count - (since[weeksAgo - 1] ?? 0)).reverse();
}
