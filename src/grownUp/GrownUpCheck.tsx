import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { Text } from '../../components/Text';
import { TextForm } from '../../components/TextForm';
import { pickMultiplication, isRightAnswer } from './multiplication';

const TRIES = 3;

type Props = { onFinish(hasPassed: boolean): void; onClose(): void };

export function GrownUpCheck({ onFinish, onClose }: Props) {
  const { t } = useTranslation();
  const [multiplication, setMultiplication] = useState(() => pickMultiplication());
  const [misses, setMisses] = useState(0);

  function answer(typed: string) {
    const isRight = isRightAnswer(multiplication, typed);

    if (isRight || misses + 1 === TRIES) return onFinish(isRight);
    setMisses(misses + 1);
    setMultiplication(pickMultiplication(multiplication));
  }

  return (
    <Dialog title={t('grownUp.title')} onClose={onClose}>
      <Text
        variant="display"
        language="en"
        centred
      >{`${multiplication.a} × ${multiplication.b} = ?`}</Text>
      <TextForm
        key={misses}
        autoFocus
        inputMode="numeric"
        label={t('grownUp.answer')}
        submitLabel={t('common.continue')}
        error={misses > 0 ? t('grownUp.miss') : undefined}
        onSubmit={answer}
      />
    </Dialog>
  );
}
