import { useAppState } from '../../hooks/useIsScreenVisible';
import { useDbQuery } from '../../hooks/useDbQuery';
import { readWallet } from '../../services/storage/wallet';
import { asMinutes, secondsLeft, upToDate } from './balance';

export function useWallet() {
  // Coming back to the app renders again, and so shows a refill that fell due meanwhile.
  useAppState();
  return upToDate(useDbQuery('minuteBalance', readWallet), Date.now());
}

export const useMinutesLeft = () => asMinutes(secondsLeft(useWallet()));
