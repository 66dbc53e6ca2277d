import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceCard } from '../../components/Card';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { useTheme } from '../../hooks/useTheme';
import { PRODUCT_MINUTES, type Product } from '../../services/billing';
import { useWallet } from './useMinutesLeft';

type Props = { product: Product; isChosen: boolean; onChoose(product: Product): void };

export function ProductCard({ product, isChosen, onChoose }: Props) {
  const { t } = useTranslation();
  const theme = useTheme();
  const isOwned = useWallet().plan === product.id;

  const kind = product.id === 'weekly' || product.id === 'lite' ? product.id : 'pack';
  const minutes = PRODUCT_MINUTES[product.id];
  const name = t(`store.${kind}.name`, { minutes });
  const price = isOwned ? t('store.yourPlan') : t(`store.${kind}.price`, { price: product.price });
  const terms = t(`store.${kind}.terms`, { minutes });

  return (
    <ChoiceCard
      label={`${name}, ${price}. ${terms}`}
      isChosen={isChosen}
      disabled={isOwned}
      onPress={() => onChoose(product)}
    >
      <View
        style={[layout.wrap, { justifyContent: 'space-between', alignItems: 'center', rowGap: 0 }]}
      >
        <Text variant="heading">{name}</Text>
        <Text variant="label" colour={theme.accentText}>
          {price}
        </Text>
      </View>
      <Text variant="small" hint>
        {terms}
      </Text>
    </ChoiceCard>
  );
}
