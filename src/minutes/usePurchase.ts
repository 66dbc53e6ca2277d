import { useEffect, useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { Product, ProductId } from '../../services/billing';

export function usePurchase(onPurchased: () => void) {
  const { billing } = useServices();
  const toast = useToast();
  const [products, setProducts] = useState<Product[] | 'loading' | 'unreachable'>('loading');
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (products === 'loading')
      billing.getProducts().then(setProducts, () => setProducts('unreachable'));
  }, [billing, products]);

  const [buy, isBuying] = useAsyncAction(async (id: ProductId) => {
    const outcome = await billing.purchase(id).catch(() => 'failed');
    setHasFailed(outcome === 'failed');
    if (outcome !== 'purchased') return;
    toast('purchased');
    onPurchased();
  });

  return { products, hasFailed, buy, isBuying, reload: () => setProducts('loading') };
}
