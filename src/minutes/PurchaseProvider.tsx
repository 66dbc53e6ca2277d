import { useEffect, useMemo, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { createRequiredContext } from '../../hooks/createRequiredContext';
import { useStorage } from '../../hooks/useDbQuery';
import { useServices } from '../../hooks/useServices';
import { PurchaseRecorder } from './PurchaseRecorder';

export const [PurchaseRecorderContext, usePurchaseRecorder] =
  createRequiredContext<PurchaseRecorder>('purchase recorder');

/** Listens to the store, which can report a purchase at any time, whichever screen is open. */
export function PurchaseProvider({ children }: { children: ReactNode }) {
  const { billing, logError } = useServices();
  const { db } = useStorage();
  const recorder = useMemo(() => new PurchaseRecorder(db, logError), [db, logError]);

  useEffect(() => billing.onEntitlementChange(recorder.record), [billing, recorder]);

  useEffect(() => {
    // The user may have left the app to make room on a full phone.
    const subscription = AppState.addEventListener('change', recorder.save);
    return () => subscription.remove();
  }, [recorder]);

  return <PurchaseRecorderContext value={recorder}>{children}</PurchaseRecorderContext>;
}
