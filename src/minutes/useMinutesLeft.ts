import { roundUpToMinutes } from './balance';
import { useBalance } from './useBalance';

export function useMinutesLeft() {
  const { planSeconds, packSeconds } = useBalance();
  return roundUpToMinutes(planSeconds + packSeconds);
}
