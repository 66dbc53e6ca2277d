import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { Dialog } from './Dialog';
import { Button } from './Button';
import { Text } from './Text';

type Props = {
  title: string;
  text?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): unknown;
  onClose(): void;
};

/** Asks before something is destroyed. */
export function ConfirmDialog({
  title,
  text,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const [confirm, isBusy] = useAsyncAction(onConfirm);
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button kind="danger" label={confirmLabel} isBusy={isBusy} onPress={confirm} />
          <Button kind="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      {text && <Text hint>{text}</Text>}
    </Dialog>
  );
}
