import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { layout } from '../../components/layout';
import { Body, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useOnBackground } from '../../hooks/useOnBackground';
import type { ScreenProps } from '../../navigation/routes';
import { GrownUpLinks } from '../grownUp/GrownUpLinks';
import { BalanceBubble } from './BalanceBubble';
import { ProductList } from './ProductList';
import { PurchaseFooter } from './PurchaseFooter';
import { RestoreRow } from './RestoreRow';
import { useProducts } from './useProducts';
import { usePurchase } from './usePurchase';

export function StoreScreen({ navigation }: ScreenProps<'Store'>) {
  const { t } = useTranslation();
  const { listing, reload } = useProducts();

  function close() {
    if (navigation.isFocused()) navigation.goBack();
  }
  const purchase = usePurchase(close);

  // A child may pick the phone up next. But Android's payment dialog also sends the app to the back.
  useOnBackground(() => {
    if (!purchase.isBuying) close();
  });

  return (
    <Screen>
      <Header title={t('store.title')} />
      <Body>
        {listing.status === 'loading' && (
          <ActivityIndicator size="large" aria-label={t('store.asking')} style={layout.fill} />
        )}
        {listing.status === 'unreachable' && (
          <EmptyState
            icon={CloudOff}
            title={t('store.unreachable')}
            text={t('store.unreachableText')}
          >
            <Button label={t('common.tryAgain')} onPress={reload} />
          </EmptyState>
        )}
        {listing.status === 'ready' && (
          <>
            <BalanceBubble />
            <ProductList
              products={listing.products}
              chosen={purchase.chosen}
              onChoose={purchase.choose}
            />
            <Text variant="small" hint centred>
              {t('store.free')}
            </Text>
            <GrownUpLinks>
              <RestoreRow />
            </GrownUpLinks>
          </>
        )}
      </Body>
      <PurchaseFooter purchase={purchase} />
    </Screen>
  );
}
