import { useMemo, useSyncExternalStore } from 'react';
import { useDbQuery } from '../../hooks/useDbQuery';
import { readWallet } from '../../services/storage/wallet';
import { findRunningTerm, getTermBalance, listUsableTerms } from './balance';

/** The clock is polled, because one long timer would miss a change of the phone's date. */
const CLOCK_CHECK_MS = 1000;

function subscribeToClock(onTick: () => void) {
  const timer = setInterval(onTick, CLOCK_CHECK_MS);
  return () => clearInterval(timer);
}

export const useWallet = () => useDbQuery('minuteBalance', readWallet);

/** Renders again when minutes are spent or bought, and when a term starts or ends. */
export function useBalance() {
  const wallet = useWallet();
  const terms = useMemo(() => listUsableTerms(wallet), [wallet]);
  const term = useSyncExternalStore(subscribeToClock, () => findRunningTerm(terms, Date.now()));
  return getTermBalance(wallet, term);
}
