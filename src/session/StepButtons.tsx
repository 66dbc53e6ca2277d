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
      disabled={drawing.index === 0}
      onPress={drawing.back}
      {...look}
    />
  );
}

export function NextStepButton({ drawing: { isLast, next }, ...look }: Props) {
  const { t } = useTranslation();
  return (
    <Button
      icon={isLast ? Check : ArrowRight}
      label={t(isLast ? 'session.finished' : 'session.next')}
      onPress={next}
      {...look}
    />
  );
}
