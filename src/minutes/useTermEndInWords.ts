import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { PlanTerm } from '../../services/billing';

/** Gives a function that says when a term refills or ends. */
export function useTermEndInWords() {
  const { t } = useTranslation();
  const formatDate = useDateFormat('full');
  return ({ willRenew, endsAt }: PlanTerm) =>
    t(willRenew ? 'minutes.refillsOn' : 'minutes.planUntil', { date: formatDate(endsAt) });
}
