import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Body, Footer, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import type { Product } from '../../services/billing';
import { GrownUpLinks } from '../grownUp/GrownUpLinks';
import { MinutesPill } from './MinutesPill';
import { ProductCard } from './ProductCard';
import { usePurchase } from './usePurchase';

export function StoreScreen({ navigation }: ScreenProps<'Store'>) {
  const { t } = useTranslation();
  const { products, hasFailed, buy, isBuying, reload } = usePurchase(
    () => navigation.isFocused() && navigation.goBack(),
  );
  const [chosen, setChosen] = useState<Product>();

  return (
    <Screen>
      <Header title={t('store.title')}>
        <MinutesPill isBare />
      </Header>
      <Body>
        {products === 'loading' && <ActivityIndicator size="large" style={layout.fill} />}
        {products === 'unreachable' && (
          <EmptyState
            icon={CloudOff}
            title={t('store.unreachable')}
            text={t('store.unreachableText')}
          >
            <Button label={t('common.tryAgain')} onPress={reload} />
          </EmptyState>
        )}
        {Array.isArray(products) && (
          <>
            <Text variant="small" hint>
              {t('store.explanation')}
            </Text>
            {products.map(product => (
              <ProductCard
                key={product.id}
                product={product}
                isChosen={product === chosen}
                onChoose={setChosen}
              />
            ))}
            <GrownUpLinks />
          </>
        )}
      </Body>
      {chosen && (
        <Footer>
          {hasFailed && <Notice icon={Info} text={t('store.failed')} />}
          <Button
            label={t('store.buyFor', { price: chosen.price })}
            isBusy={isBuying}
            onPress={() => buy(chosen.id)}
          />
        </Footer>
      )}
    </Screen>
  );
}
