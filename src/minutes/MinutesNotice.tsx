import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { isChildLevel, youngerLevel, type Level } from '../../common/levels';
import { Notice, type NoticeAction } from '../../components/Notice';
import { useProfile } from '../../hooks/useProfile';
import { useVisitStore } from './useVisitStore';

export type OpenDrawing = { guideLevel?: Level; sessionId?: string };

/** At zero minutes: a neutral line for a child, and the way to the store for anyone older. */
export function MinutesNotice({
  guideLevel,
  sessionId,
  moreActions,
}: OpenDrawing & { moreActions: NoticeAction[] }) {
  const { t } = useTranslation();
  const { level } = useProfile();
  const visitStore = useVisitStore(sessionId);

  if (isChildLevel(youngerLevel(level, guideLevel ?? level))) {
    return <Notice icon={Moon} text={t('minutes.askGrownUp')} actions={moreActions} />;
  }
  return (
    <Notice
      icon={Moon}
      text={t('minutes.usedUp')}
      actions={[{ label: t('minutes.buy'), onPress: visitStore }, ...moreActions]}
    />
  );
}
