import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useStack } from '../../navigation/routes';

/** Asks before going back throws the photo away. */
export function LeaveDialog() {
  const { t } = useTranslation();
  const navigation = useStack();
  const [exit, setExit] = useState<NavigationAction>();

  usePreventRemove(true, ({ data: { action } }) => {
    // Only hanging the drawing resets the stack.
    if (action.type === 'RESET') navigation.dispatch(action);
    else setExit(action);
  });

  if (!exit) return null;
  return (
    <ConfirmDialog
      title={t('review.leaveQuestion')}
      confirmLabel={t('review.discard')}
      cancelLabel={t('review.keep')}
      onConfirm={() => navigation.dispatch(exit)}
      onClose={() => setExit(undefined)}
    />
  );
}
