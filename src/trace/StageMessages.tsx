import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CloseNoticeContext, Notice } from '../../components/Notice';
import { Toast } from '../../components/Toast';
import { SPACE } from '../../constants/theme';
import { DrawingNotice } from '../session/DrawingNotice';
import { LayersButton } from './LayersButton';
import { StatusSign } from './StatusSign';
import type { Trace } from './useTrace';

/** The top of the camera: its sign, and at most one message, which passes or can be closed. */
export function StageMessages({ trace }: { trace: Trace }) {
  const { t } = useTranslation();
  const { drawing, paper, corners, hint } = trace;

  function markCorners() {
    paper.forgetMiss();
    corners.start();
  }

  return (
    <View style={[styles.messages, corners.handles && styles.hidden]}>
      <View style={styles.row}>
        <StatusSign trace={trace} />
        <LayersButton trace={trace} />
      </View>
      {hint && <Toast key={hint} text={t(`trace.hints.${hint}`)} />}
      {!hint && paper.hasMissed && (
        <CloseNoticeContext value={paper.forgetMiss}>
          <Notice
            icon={ScanSearch}
            text={t('trace.noSheet')}
            actions={[{ label: t('trace.setCorners'), onPress: markCorners }]}
          />
        </CloseNoticeContext>
      )}
      {/* It stays mounted while hidden, so that it remembers what was closed. */}
      <View style={(hint || paper.hasMissed) && styles.hidden}>
        {trace.hasSteps && <DrawingNotice drawing={drawing} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  messages: {
    position: 'absolute',
    top: SPACE.s,
    left: SPACE.m,
    right: SPACE.m,
    gap: SPACE.xs,
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.s, pointerEvents: 'box-none' },
  hidden: { display: 'none' },
});
