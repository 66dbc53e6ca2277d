import { useAppState } from '../../hooks/useIsInFront';
import { useStored } from '../../hooks/useStored';
import { readWallet } from '../../services/storage/wallet';
import { asMinutes, secondsLeft, upToDate } from './balance';

export function useWallet() {
  // Coming back to the app renders again, and so shows a refill that fell due meanwhile.
  useAppState();
  return upToDate(useStored('minuteBalance', readWallet), Date.now());
}

export const useMinutesLeft = () => asMinutes(secondsLeft(useWallet()));
