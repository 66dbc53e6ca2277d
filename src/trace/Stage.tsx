import { StyleSheet, View } from 'react-native';
import { LiveCamera } from '../../components/LiveCamera';
import { SPACE } from '../../constants/theme';
import { CornerHandles } from './CornerHandles';
import { GuideOverlay } from './GuideOverlay';
import { SheetOutline } from './SheetOutline';
import { StageButtons } from './StageButtons';
import { StageMessage } from './StageMessage';
import type { Trace } from './useTrace';

/** The camera and all that lies over it. */
export function Stage({ trace }: { trace: Trace }) {
  const { overlay, camera, paper } = trace;
  return (
    <View style={styles.stage}>
      <LiveCamera lens={overlay.lens} torch={camera.torch} onControls={camera.setControls}>
        {frame =>
          paper.handles ? (
            <CornerHandles corners={paper.handles} frame={frame} onChange={paper.setHandles} />
          ) : (
            <>
              {paper.foundOutline && <SheetOutline corners={paper.foundOutline} frame={frame} />}
              <GuideOverlay trace={trace} frame={frame} />
            </>
          )
        }
      </LiveCamera>
      {!paper.handles && (
        <>
          <StageButtons trace={trace} />
          <View style={styles.message}>
            <StageMessage trace={trace} />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Above the panel, which a message in large text can reach.
  stage: { flex: 1, zIndex: 1 },
  message: {
    position: 'absolute',
    top: SPACE.s,
    left: SPACE.l,
    right: SPACE.l,
    pointerEvents: 'box-none',
  },
});
