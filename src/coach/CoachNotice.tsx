import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { MinutesNotice, type OpenDrawing } from '../minutes/MinutesNotice';
import type { ScreenCoach } from './useCoach';

type Props = OpenDrawing & {
  coach: ScreenCoach;
  /** Picks the words for being offline, which say what still works there. */
  during: 'idea' | 'drawing' | 'review';

  /** Offered after a failure that may pass. */
  onRetry?(): void;
};

/** Why the coach cannot help just now, if it cannot. */
export function CoachNotice({ coach, during, onRetry, ...drawing }: Props) {
  const { t } = useTranslation();
  if (!coach.isOnline) return <Notice icon={WifiOff} text={t(`offline.${during}`)} />;
  if (!coach.hasMinutes) return <MinutesNotice {...drawing} />;
  if (!coach.error) return null;

  const { reason, refusal } = coach.error;
  const text = typeof reason === 'string' ? t(`problem.${reason}`) : reason.message;
  const retry = onRetry && !refusal ? [{ label: t('common.tryAgain'), onPress: onRetry }] : [];
  return <Notice icon={Info} text={text} actions={retry} />;
}
