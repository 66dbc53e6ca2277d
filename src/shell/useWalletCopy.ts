import { useEffect, useEffectEvent } from 'react';
import { useDbQuery } from '../../hooks/useDbQuery';
import { useAppState } from '../../hooks/useIsScreenVisible';
import { useServices } from '../../hooks/useServices';
import { readWallet } from '../../services/storage/wallet';
import { WALLET_COPY, writeWalletFile } from '../../services/storage/walletFiles';

/** Keeps the copy of the minutes fresh: after each purchase, and whenever the app comes or goes. */
export function useWalletCopy() {
  const services = useServices();
  const wallet = useDbQuery('minuteBalance', readWallet);
  const purchaseCount = wallet.creditedPurchaseIds.length;
  const appState = useAppState();
  const writeCopy = useEffectEvent(() => writeWalletFile(services, WALLET_COPY, wallet));
  useEffect(() => void writeCopy(), [purchaseCount, appState]);
}
