import { useTranslation } from 'react-i18next';
import { useBalance } from '../minutes/useBalance';
import { useMinutesLeft } from '../minutes/useMinutesLeft';
import { useTermEndInWords } from '../minutes/useTermEndInWords';

export function useBalanceInWords() {
  const { t } = useTranslation();
  const { term } = useBalance();
  const describeTermEnd = useTermEndInWords();
  const left = t('minutes.left', { count: useMinutesLeft() });
  return term ? `${left}\n${describeTermEnd(term)}` : left;
}
