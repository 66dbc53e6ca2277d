import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Text } from '../../components/Text';
import { useStorage } from '../../hooks/useDbQuery';

/** Says, once, that the database had to be rebuilt and what that cost. */
export function RepairDialog() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(useStorage().wasRepaired);
  const close = () => setIsOpen(false);
  if (!isOpen) return null;
  return (
    <Dialog
      title={t('recovery.repairedTitle')}
      onClose={close}
      actions={<Button label={t('common.continue')} onPress={close} />}
    >
      <Text>{t('recovery.repaired')}</Text>
    </Dialog>
  );
}
