import { useMemo } from 'react';
import { View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import type { Size } from '../../common/geometry';
import type { Homography } from '../../common/paper/homography';
import { layout } from '../../components/layout';
import type { GuideLine } from '../../components/strokes/lines';
import { ProjectedLines } from '../../components/strokes/ProjectedLines';
import { PAPER, TRACE_LINES } from '../../constants/theme';
import { StepLines } from '../session/StepLines';
import { HatchedArea } from './HatchedArea';
import { dropHatching, pickDirectionLines, thinHatching } from './hatching';
import type { Trace } from './useTrace';

/** In points, at every magnification: a line must stay thin enough to see the pencil under it. */
const CURRENT_WIDTHS = { construction: 2.5, line: 2.5, shade: 1.25 };
const OTHER_WIDTHS = { construction: 1, line: 1.5, shade: 0.75 };
const OPACITY = { drawn: 0.65, upcoming: 0.45, whilePlacing: 0.65 };

const getCurrentWidth = (line: GuideLine) => CURRENT_WIDTHS[line.role];
const getOtherWidth = (line: GuideLine) => OTHER_WIDTHS[line.role];

type Props = { trace: Trace; frame: Size; view: DerivedValue<Homography> };

/** The `Svg` stays still and its points move, which keeps the lines sharp and thin. */
export function TraceLines({ trace: { drawing, overlay, corners }, frame, view }: Props) {
  const { lines, step, cue, phase } = drawing.playback;
  const colour = TRACE_LINES[overlay.lineColour];
  const quiet = { getWidth: getOtherWidth, pickLines: dropHatching };
  const grey = overlay.showsDrawnLines
    ? { ...quiet, colour: PAPER.ink, opacity: OPACITY.drawn }
    : undefined;
  // To be matched to the pencil's lines, finished ones must not look like pencil themselves.
  const drawn = corners.handles ? { ...quiet, colour } : grey;
  const upcoming = {
    ...quiet,
    colour,
    opacity: overlay.locked ? OPACITY.upcoming : OPACITY.whilePlacing,
  };

  const stepLines = useMemo(() => step?.cues.flatMap(each => each.lines) ?? [], [step]);
  const laterLines = useMemo(
    () => lines.slice((step?.earlierLines.length ?? 0) + stepLines.length),
    [lines, step, stepLines],
  );
  if (!cue) return null;

  return (
    <View style={layout.overlay}>
      <Svg {...frame}>
        {!overlay.locked && <ProjectedLines lines={laterLines} view={view} {...upcoming} />}
        <HatchedArea lines={phase === 'done' ? stepLines : cue.lines} view={view} colour={colour} />
        <ProjectedLines
          lines={cue.lines}
          view={view}
          {...upcoming}
          pickLines={pickDirectionLines}
        />
        <StepLines
          drawing={drawing}
          view={view}
          earlier={drawn}
          drawn={drawn}
          current={{ colour, getWidth: getCurrentWidth, pickLines: thinHatching }}
          upcoming={upcoming}
        />
      </Svg>
    </View>
  );
}
