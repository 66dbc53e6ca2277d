import { useTranslation } from 'react-i18next';
import { Mascot } from '../../components/Mascot';
import { Touchable } from '../../components/Touchable';
import { TOUCH } from '../../constants/theme';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import type { ScreenCoach } from './useCoach';

type Props = { coach: ScreenCoach; prompt: string; size?: number };

/** The bird. A tap reads the screen's prompt aloud for someone who cannot read, at no cost. */
export function PromptBird({ coach, prompt, size = TOUCH.least }: Props) {
  const { t } = useTranslation();
  const isVisible = useIsScreenVisible();

  function readAloud() {
    // A curious tap must not cancel a request that is under way.
    if (coach.state !== 'thinking' && coach.state !== 'listening')
      void coach.say(prompt, { costsNoMinutes: true });
  }

  return (
    <Touchable label={t('coach.readAloud')} onPress={readAloud}>
      <Mascot size={size} mood={coach.state} blinks={isVisible} />
    </Touchable>
  );
}
