import { clamp, type Box } from '../../common/geometry';
import type { Step } from '../../common/guide';
import type { Level } from '../../common/levels';
import { measureLines, toGuideLines, type GuideLine } from '../../components/strokes/lines';

/** `start` and `end` are the pencil's travel, as in a `GuideLine`. */
export type TimelineCue = {
  text: string;
  lines: GuideLine[];
  bounds: Box;
  start: number;
  end: number;
};
export type TimelineStep = {
  /** Said before the cues. A step that came without cues has none: its instruction is its one cue. */
  introduction?: string;
  cues: TimelineCue[];
  earlierLines: GuideLine[];
};
export type Timeline = { lines: GuideLine[]; steps: TimelineStep[] };

/** In canvas units a second. On a page 20 cm wide, 200 is 4 cm a second. */
const PENCIL_SPEED: Record<Level, number> = { toddler: 160, kid: 220, teen: 320, adult: 320 };
const DEMONSTRATION_MS = { least: 1200, most: 10_000 };
/** A learner looks up, finds the place on the paper, and then draws more slowly than our pencil. */
const LEARNER = { lookingMs: 2000, slowness: 1.5, mostMs: 45_000 };

/** A guide's steps, as the lines and cues that the player goes through. */
export function buildTimeline(steps: Step[]): Timeline {
  const lines = toGuideLines(steps.at(-1)?.strokes ?? []);
  return { lines, steps: steps.map(step => buildStep(step, lines)) };
}

function buildStep(
  { instruction, strokes, newStrokeFrom, cues }: Step,
  lines: GuideLine[],
): TimelineStep {
  const earlierLines = lines.slice(0, newStrokeFrom);
  if (!cues)
    return {
      earlierLines,
      cues: [buildCue(instruction, lines.slice(newStrokeFrom, strokes.length))],
    };

  const built: TimelineCue[] = [];
  let from = newStrokeFrom;
  for (const { text, strokeCount } of cues) {
    built.push(buildCue(text, lines.slice(from, from + strokeCount)));
    from += strokeCount;
  }
  return { introduction: instruction, earlierLines, cues: built };
}

function buildCue(text: string, lines: GuideLine[]): TimelineCue {
  return {
    text,
    lines,
    bounds: measureLines(lines),
    start: lines[0].start,
    end: lines[lines.length - 1].end,
  };
}

/** How long our pencil takes over a cue, and how long the learner then gets to draw it. */
export function timeCue({ start, end }: TimelineCue, level: Level, pace: number) {
  const handMs = (1000 * (end - start)) / PENCIL_SPEED[level];
  return {
    demonstrationMs: clamp(handMs, DEMONSTRATION_MS.least, DEMONSTRATION_MS.most) / pace,
    learnerMs: Math.min(LEARNER.lookingMs + handMs * LEARNER.slowness, LEARNER.mostMs) / pace,
  };
}
