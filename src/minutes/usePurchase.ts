import { TimeoutError, withTimeout } from 'es-toolkit';
import { useState, useSyncExternalStore } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { STORE_TIMEOUT_MS, type Product } from '../../services/billing';
import { usePurchaseRecorder } from './PurchaseProvider';

export type Purchase = ReturnType<typeof usePurchase>;

/** Choosing a product and paying for it. `onPurchased` is called once its minutes are saved. */
export function usePurchase(onPurchased: () => void) {
  const { billing, logError } = useServices();
  const recorder = usePurchaseRecorder();
  const toast = useToast();
  const isUnsaved = useSyncExternalStore(recorder.subscribe, recorder.hasUnsaved);
  const [chosen, setChosen] = useState<Product>();
  const [error, setError] = useState<'failed' | 'unanswered'>();

  function choose(product: Product) {
    setChosen(product);
    setError(undefined);
  }

  function finish() {
    if (!recorder.save()) return;
    toast('purchased');
    onPurchased();
  }

  const [buy, isBuying] = useAsyncAction(async ({ id }: Product) => {
    setError(undefined);
    try {
      const outcome = await withTimeout(() => billing.purchase(id), STORE_TIMEOUT_MS.purchase);
      if (outcome === 'failed') setError('failed');
      if (outcome === 'purchased') {
        setChosen(undefined);
        finish();
      }
    } catch (cause) {
      logError('buying minutes', cause);
      setError(cause instanceof TimeoutError ? 'unanswered' : 'failed');
    }
  });

  return { chosen, error, isBuying, isUnsaved, choose, buy, finish };
}
