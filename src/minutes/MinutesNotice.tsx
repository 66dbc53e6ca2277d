import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { isChildLevel, type Level } from '../../common/levels';
import { Notice } from '../../components/Notice';
import { useLearnerLevel } from '../../hooks/useLearnerLevel';
import { useVisitStore } from './useVisitStore';

export type OpenDrawing = { guideLevel?: Level; sessionId?: string };

/** At zero minutes: a neutral line for a child, and the way to the store for anyone older. */
export function MinutesNotice({ guideLevel, sessionId }: OpenDrawing) {
  const { t } = useTranslation();
  const level = useLearnerLevel(guideLevel);
  const visitStore = useVisitStore(sessionId);

  if (isChildLevel(level)) {
    return <Notice icon={Moon} text={t('minutes.askGrownUp')} />;
  }
  return (
    <Notice
      icon={Moon}
      text={t('minutes.usedUp')}
      actions={[{ label: t('minutes.buy'), onPress: visitStore }]}
    />
  );
}
