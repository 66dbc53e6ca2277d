import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useMinutesLeft, useWallet } from '../minutes/useMinutesLeft';

export function useBalanceInWords() {
  const { t } = useTranslation();
  const formatDate = useDateFormat('full');
  const { plan, subscriptionResetAt, subscriptionEndsAt } = useWallet();
  const left = t('minutes.left', { count: useMinutesLeft() });
  if (!subscriptionResetAt) return left;

  const isRefilling = plan === 'weekly' && !subscriptionEndsAt;
  const date = formatDate(subscriptionEndsAt ?? subscriptionResetAt);
  return `${left}\n${t(isRefilling ? 'minutes.refillsOn' : 'minutes.planUntil', { date })}`;
}
