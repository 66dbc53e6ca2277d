import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { PermissionNotice } from '../../components/PermissionNotice';
import { Toast } from '../../components/Toast';
import { CoachNotice } from '../coach/CoachNotice';
import type { Trace } from './useTrace';

/** At most one message lies over the paper, and each one passes or can be closed. */
export function StageMessage({ trace: { drawing, paper, hint } }: { trace: Trace }) {
  const { t } = useTranslation();
  const { coach, guide, session } = drawing;
  const [closed, setClosed] = useState<string[]>([]);
  const closing = (onPress: () => void) => ({ label: t('common.close'), onPress });

  if (hint) return <Toast key={hint} text={t(`trace.hints.${hint}`)} />;
  if (paper.hasMissed) {
    const actions = [
      { label: t('trace.setCorners'), onPress: paper.showHandles },
      closing(paper.forgetMiss),
    ];
    return <Notice icon={ScanSearch} text={t('trace.noSheet')} actions={actions} />;
  }

  if (coach.isAvailable && coach.error) {
    return <CoachNotice coach={coach} during="drawing" moreActions={[closing(coach.clearError)]} />;
  }

  const lack = coach.isOnline ? (coach.hasMinutes ? 'microphone' : 'minutes') : 'network';
  if (closed.includes(lack)) return null;
  const moreActions = [closing(() => setClosed([...closed, lack]))];
  return lack === 'microphone' ? (
    <PermissionNotice name="microphone" moreActions={moreActions} />
  ) : (
    <CoachNotice
      coach={coach}
      during="drawing"
      guideLevel={guide.level}
      sessionId={session.id}
      moreActions={moreActions}
    />
  );
}
