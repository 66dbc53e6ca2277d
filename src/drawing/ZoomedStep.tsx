import { Easing, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { type Box, type Size, clamp, getCentre } from '../../common/geometry';
import type { Homography } from '../../common/paper/homography';
import type { GuideLine } from '../../components/strokes/lines';
import { Pencil } from '../../components/strokes/PencilMarks';
import { PAPER } from '../../constants/theme';
import { StepLines } from '../session/StepLines';
import type { Drawing } from '../session/useDrawing';

const GLIDE = { duration: 700, easing: Easing.inOut(Easing.cubic) };
// In points.
/** The room that the buttons in the card's top corners take. */
const CORNER_BUTTONS_HEIGHT = 64;
const LINE_WIDTH = { least: 0.9, most: 5.5 };

type Props = { drawing: Drawing; viewport: Box; size: Size };

/** The step's lines, with the view gliding to whichever piece of the page is to fill the card. */
export function ZoomedStep({ drawing, viewport, size }: Props) {
  const { cue, phase, pencil } = drawing.playback;
  const height = size.height - CORNER_BUTTONS_HEIGHT;
  const targetScale = Math.min(size.width / viewport.width, height / viewport.height);
  const centre = getCentre(viewport);
  const scale = useGlide(targetScale);
  const left = useGlide(size.width / 2 - centre.x * targetScale);
  const top = useGlide(CORNER_BUTTONS_HEIGHT + height / 2 - centre.y * targetScale);
  const view = useDerivedValue<Homography>(() => [
    scale.get(),
    0,
    left.get(),
    0,
    scale.get(),
    top.get(),
    0,
    0,
    1,
  ]);

  const getWidth = (line: GuideLine) =>
    clamp(line.width * targetScale, LINE_WIDTH.least, LINE_WIDTH.most);
  const newInk = { colour: PAPER.newInk, getWidth };
  return (
    <Svg {...size}>
      <StepLines
        drawing={drawing}
        view={view}
        earlier={{ colour: PAPER.earlierInk, getWidth }}
        drawn={newInk}
        current={newInk}
        upcoming={{ colour: PAPER.upcomingInk, getWidth }}
      />
      {cue && phase === 'cue' && <Pencil lines={cue.lines} view={view} pencil={pencil} />}
    </Svg>
  );
}

function useGlide(target: number) {
  return useDerivedValue(() => withTiming(target, GLIDE));
}
