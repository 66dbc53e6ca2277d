import { useMemo } from 'react';
import type { DerivedValue } from 'react-native-reanimated';
import type { Homography } from '../../common/paper/homography';
import { StartRing } from '../../components/strokes/PencilMarks';
import { ProjectedLines, type LineStyle } from '../../components/strokes/ProjectedLines';
import { PAPER } from '../../constants/theme';
import type { Drawing } from './useDrawing';

const HIGHLIGHT: LineStyle = { colour: PAPER.highlight, opacity: 0.75, getWidth: () => 10 };

type Props = {
  drawing: Drawing;
  view: DerivedValue<Homography>;
  /** The lines of earlier steps. Like `drawn`, they are hidden when it is left out. */
  earlier?: LineStyle;
  /** This step's lines before the cue at hand. */
  drawn?: LineStyle;
  current: LineStyle;
  upcoming: LineStyle;
};

/** The picture so far, inside an `Svg`: the cue at hand draws itself, and an answer's part lights up. */
export function StepLines({
  drawing: { playback, questions },
  view,
  earlier,
  drawn,
  current,
  upcoming,
}: Props) {
  const { step, cue, cueIndex, phase, lines, pencil } = playback;
  const litParts = questions.answer?.parts;
  const litLines = useMemo(
    () => lines.filter(({ role, part }) => role === 'line' && part && litParts?.includes(part)),
    [lines, litParts],
  );
  const [drawnLines, upcomingLines] = useMemo(() => {
    const linesByCue = step?.cues.map(each => each.lines) ?? [];
    return [linesByCue.slice(0, cueIndex).flat(), linesByCue.slice(cueIndex + 1).flat()];
  }, [step, cueIndex]);
  if (!step || !cue) return null;

  // A finished step shows whole, for anyone who has fallen behind.
  const drawnStyle = phase === 'done' ? current : drawn;
  return (
    <>
      <ProjectedLines testID="lit lines" lines={litLines} view={view} {...HIGHLIGHT} />
      <ProjectedLines testID="upcoming lines" lines={upcomingLines} view={view} {...upcoming} />
      <ProjectedLines testID="cue path" lines={cue.lines} view={view} {...upcoming} />
      {earlier && (
        <ProjectedLines
          testID="finished lines"
          lines={step.earlierLines}
          view={view}
          {...earlier}
        />
      )}
      {drawnStyle && (
        <ProjectedLines testID="drawn lines" lines={drawnLines} view={view} {...drawnStyle} />
      )}
      <ProjectedLines
        testID="new lines"
        lines={cue.lines}
        view={view}
        pencil={pencil}
        {...current}
      />
      {phase !== 'done' && <StartRing lines={cue.lines} view={view} pencil={pencil} />}
    </>
  );
}
