import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/Button';
import type { Drawing } from './useDrawing';

type Props = Pick<ButtonProps, 'shape' | 'kind' | 'style'> & { drawing: Drawing };

export function PreviousStepButton({ drawing, ...look }: Props) {
  const { t } = useTranslation();
  return (
    <Button
      icon={ArrowLeft}
      label={t('session.back')}
      disabled={drawing.playback.stepIndex === 0}
      onPress={drawing.actions.back}
      {...look}
    />
  );
}

export function NextStepButton({ drawing: { playback, actions }, ...look }: Props) {
  const { t } = useTranslation();
  return (
    <Button
      icon={playback.isLastStep ? Check : ArrowRight}
      label={t(playback.isLastStep ? 'session.finished' : 'session.next')}
      onPress={actions.next}
      {...look}
    />
  );
}
