import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Text } from '../../components/Text';
import { TextForm } from '../../components/TextForm';
import { newRiddle, solves } from './riddle';

const TRIES = 3;

export function GrownUpCheck({ onPass, onClose }: { onPass(): void; onClose(): void }) {
  const { t } = useTranslation();
  const [riddle, setRiddle] = useState(() => newRiddle());
  const [misses, setMisses] = useState(0);

  function answer(typed: string) {
    const isRight = solves(riddle, typed);
    if (isRight) onPass();
    if (isRight || misses + 1 === TRIES) return onClose();
    setMisses(misses + 1);
    setRiddle(newRiddle(riddle));
  }

  return (
    <BottomSheet title={t('grownUp.title')} onClose={onClose}>
      <Text variant="display" language="en" centred>{`${riddle.a} × ${riddle.b} = ?`}</Text>
      <TextForm
        key={misses}
        autoFocus
        inputMode="numeric"
        label={t('grownUp.answer')}
        submitLabel={t('common.continue')}
        error={misses > 0 ? t('grownUp.miss') : undefined}
        onSubmit={answer}
      />
    </BottomSheet>
  );
}
