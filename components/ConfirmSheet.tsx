import { useTranslation } from 'react-i18next';
import { useOneAtATime } from '../hooks/useOneAtATime';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Text } from './Text';

type Props = {
  title: string;
  text?: string;
  confirmLabel: string;
  onConfirm(): Promise<unknown>;
  onClose(): void;
};

/** Asks before something is destroyed. */
export function ConfirmSheet({ title, text, confirmLabel, onConfirm, onClose }: Props) {
  const { t } = useTranslation();
  const [confirm, isBusy] = useOneAtATime(onConfirm);
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button kind="danger" label={confirmLabel} isBusy={isBusy} onPress={confirm} />
          <Button kind="secondary" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      {text && <Text hint>{text}</Text>}
    </BottomSheet>
  );
}
