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
import { dropHatching, thinHatching } from './hatching';
import type { Trace } from './useTrace';

/** In points, at every magnification: a line must stay thin enough to see the pencil under it. */
const CURRENT_WIDTHS = { construction: 1.75, line: 2.5, shade: 1.25 };
const OTHER_WIDTHS = { construction: 1, line: 1.5, shade: 0.75 };
const OPACITY = { drawn: 0.75, upcoming: 0.4, later: 0.3 };

const getCurrentWidth = (line: GuideLine) => CURRENT_WIDTHS[line.role];
const getOtherWidth = (line: GuideLine) => OTHER_WIDTHS[line.role];

type Props = { trace: Trace; frame: Size; view: DerivedValue<Homography> };

/** The `Svg` stays still and its points move, which keeps the lines sharp and thin. */
export function TraceLines({ trace: { drawing, overlay }, frame, view }: Props) {
  const { lines, step, cue, phase } = drawing.playback;
  const colour = TRACE_LINES[overlay.lineColour];
  const quiet = { getWidth: getOtherWidth, pickLines: dropHatching };
  const drawn = { ...quiet, colour: PAPER.ink, opacity: OPACITY.drawn };

  const stepLines = useMemo(() => step?.cues.flatMap(each => each.lines) ?? [], [step]);
  const laterLines = useMemo(
    () => lines.slice((step?.earlierLines.length ?? 0) + stepLines.length),
    [lines, step, stepLines],
  );
  if (!cue) return null;

  return (
    <View style={layout.overlay}>
      <Svg {...frame}>
        {!overlay.locked && (
          <ProjectedLines
            lines={laterLines}
            view={view}
            colour={colour}
            opacity={OPACITY.later}
            {...quiet}
          />
        )}
        <HatchedArea lines={phase === 'done' ? stepLines : cue.lines} view={view} colour={colour} />
        <StepLines
          drawing={drawing}
          view={view}
          earlier={overlay.showsDrawnLines ? drawn : undefined}
          drawn={overlay.showsDrawnLines ? drawn : undefined}
          current={{ colour, getWidth: getCurrentWidth, pickLines: thinHatching }}
          upcoming={{ ...quiet, colour, opacity: OPACITY.upcoming }}
        />
      </Svg>
    </View>
  );
}
