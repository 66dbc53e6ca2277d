import { withTimeout } from 'es-toolkit';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components/Menu';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useReportError } from '../../hooks/useReportError';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { STORE_TIMEOUT_MS } from '../../services/billing';
import { useAskGrownUp } from '../grownUp/GrownUpProvider';
import { usePurchaseRecorder } from './PurchaseProvider';

export function RestoreRow() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const recorder = usePurchaseRecorder();
  const askGrownUp = useAskGrownUp();
  const toast = useToast();
  const reportError = useReportError();

  const [restore, isRestoring] = useAsyncAction(async () => {
    try {
      const { packs, terms } = await withTimeout(() => billing.restore(), STORE_TIMEOUT_MS.restore);
      if (recorder.hasUnsaved()) toast('saveFailed');
      else if (packs.length === 0 && terms.length === 0) toast('nothingToRestore');
      else toast('restored');
    } catch (error) {
      reportError('restoring purchases', 'restoreFailed', error);
    }
  });

  return (
    <MenuRow
      icon={RotateCcw}
      label={t('grownUp.restore')}
      detail={isRestoring ? t('store.asking') : undefined}
      onPress={() => askGrownUp(restore)}
    />
  );
}
