import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import type { Size } from '../../common/geometry';
import { LiveCamera } from '../../components/LiveCamera';
import { MultiTouchArea } from '../../components/MultiTouchArea';
import { CAMERA_FRAME } from '../../services/camera';
import { CornerHandles } from './CornerHandles';
import { GestureLesson } from './GestureLesson';
import { GuideOverlay } from './GuideOverlay';
import { MagnifiedPicture } from './MagnifiedPicture';
import { SheetOutline } from './SheetOutline';
import { StageButtons } from './StageButtons';
import { StageMessages } from './StageMessages';
import type { Trace } from './useTrace';

/** The camera and all that lies over it. */
export function Stage({ trace, opacity }: { trace: Trace; opacity: SharedValue<number> }) {
  const { overlay, camera, paper, corners, magnifier, lesson } = trace;
  const fullHeight = useWindowDimensions().width * CAMERA_FRAME.height;
  return (
    <View style={[styles.stage, { height: fullHeight }]}>
      <LiveCamera
        wantsFrames
        lens={overlay.lens}
        torch={camera.torch}
        onControls={camera.onControls}
        wrapPicture={(picture, { width }) => (
          <MagnifiedPicture zoom={magnifier.zoom} width={width}>
            {picture}
          </MagnifiedPicture>
        )}
      >
        {frame => (
          <>
            {paper.foundOutline && magnifier.factor === 1 && (
              <SheetOutline corners={paper.foundOutline} frame={frame} />
            )}
            <GuideOverlay trace={trace} frame={frame} opacity={opacity} />
            {lesson.gesture && (
              <GestureLesson key={lesson.gesture} gesture={lesson.gesture} width={frame.width} />
            )}
            <TouchLayer trace={trace} frame={frame} />
          </>
        )}
      </LiveCamera>
      {!corners.handles && <StageButtons trace={trace} />}
      <StageMessages trace={trace} />
    </View>
  );
}

/** Fingers move the corners, or else the magnified view, or else the guide. */
function TouchLayer({ trace, frame }: { trace: Trace; frame: Size }) {
  const { t } = useTranslation();
  const { corners, magnifier, live, canPlace } = trace;
  if (corners.handles) {
    return <CornerHandles corners={corners.handles} frame={frame} onChange={corners.moveHandles} />;
  }
  const isMagnified = magnifier.factor > 1;
  return (
    <MultiTouchArea
      testID="overlay"
      label={t('trace.overlay')}
      enabled={canPlace || isMagnified}
      unit={frame.width}
      {...(isMagnified ? magnifier.panGesture : live.placeGesture)}
    />
  );
}

// It lies above the panel, which a message in large text can reach.
const styles = StyleSheet.create({ stage: { flexShrink: 1, zIndex: 1 } });
