import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Footer } from '../../components/Screen';
import { isPlan } from '../../services/billing';
import { useBalance } from './useBalance';
import type { Purchase } from './usePurchase';

export function PurchaseFooter({ purchase }: { purchase: Purchase }) {
  const { t } = useTranslation();
  const { term } = useBalance();
  const { chosen, error } = purchase;

  if (purchase.isUnsaved) {
    return (
      <Footer>
        <Notice icon={Info} text={t('store.unsaved')} />
        <Button label={t('store.addMinutes')} onPress={purchase.finish} />
      </Footer>
    );
  }
  if (!chosen) return null;
  // Restoring can bring a plan back after another one was chosen.
  if (term && isPlan(chosen.id)) return null;

  return (
    <Footer>
      {error && <Notice icon={Info} text={t(`store.${error}`)} />}
      <Button
        label={t('store.buyFor', { price: chosen.price })}
        isBusy={purchase.isBuying}
        onPress={() => purchase.buy(chosen)}
      />
    </Footer>
  );
}
