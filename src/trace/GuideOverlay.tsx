import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import type { Size } from '../../common/geometry';
import { multiply } from '../../common/paper/homography';
import { layout } from '../../components/layout';
import { useServices } from '../../hooks/useServices';
import { mapFrameToView } from './magnifier';
import { resolveLayers } from './photoLayers';
import { PhotoOverlay } from './PhotoOverlay';
import { mapCanvasToFrame } from './placement';
import { TraceLines } from './TraceLines';
import type { Trace } from './useTrace';

type Props = { trace: Trace; frame: Size; opacity: SharedValue<number> };

/** The guide over the camera: its lines, its photo or both. */
export function GuideOverlay({ trace, frame, opacity }: Props) {
  const { files } = useServices();
  const { guide } = trace.drawing;
  const { placement, plane } = trace.live;
  const { zoom } = trace.magnifier;
  const { width } = frame;
  const isHidden = trace.isHidden && !trace.corners.handles && !trace.isAdjusting;
  const layers = resolveLayers(guide, trace.overlay.layers);

  const view = useDerivedValue(() =>
    multiply(mapFrameToView(zoom.get(), width), mapCanvasToFrame(placement.get(), plane.get())),
  );
  const seeThrough = useAnimatedStyle(() => ({ opacity: isHidden ? 0 : opacity.get() }));

  return (
    <Animated.View testID="guide" style={[layout.overlay, { overflow: 'hidden' }, seeThrough]}>
      {layers !== 'lines' && guide.sourcePhotoPath && (
        <PhotoOverlay
          uri={files.getUri(guide.sourcePhotoPath)}
          corners={guide.photoCorners}
          view={view}
        />
      )}
      {layers !== 'photo' && <TraceLines trace={trace} frame={frame} view={view} />}
    </Animated.View>
  );
}
