import { withTimeout } from 'es-toolkit';
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { STORE_TIMEOUT_MS, type Product } from '../../services/billing';

type Listing = { status: 'loading' | 'unreachable' } | { status: 'ready'; products: Product[] };

/** What the store sells, with its prices. */
export function useProducts() {
  const { billing, logError } = useServices();
  const [listing, setListing] = useState<Listing>({ status: 'loading' });

  const load = useCallback(() => {
    withTimeout(() => billing.getProducts(), STORE_TIMEOUT_MS.getProducts)
      .then(products => setListing({ status: 'ready', products }))
      .catch(error => {
        logError('listing the products', error);
        setListing({ status: 'unreachable' });
      });
  }, [billing, logError]);
  useEffect(load, [load]);

  function reload() {
    setListing({ status: 'loading' });
    load();
  }
  return { listing, reload };
}
