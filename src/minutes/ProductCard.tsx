import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChoiceCard } from '../../components/Card';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { useTheme } from '../../hooks/useTheme';
import { isPlan, PRODUCT_MINUTES, type Product } from '../../services/billing';
import { ProductPicture } from './ProductPicture';

type Props = { product: Product; isChosen: boolean; onChoose(product: Product): void };

export function ProductCard({ product, isChosen, onChoose }: Props) {
  const { t } = useTranslation();
  const theme = useTheme();

  const kind = isPlan(product.id) ? product.id : 'pack';
  const minutes = PRODUCT_MINUTES[product.id];
  const name = t(`store.${kind}.name`, { minutes });
  const price = t(`store.${kind}.price`, { price: product.price });
  const conditions = t(`store.${kind}.terms`, { minutes });

  return (
    <ChoiceCard
      label={`${name}, ${price}. ${conditions}`}
      isChosen={isChosen}
      onPress={() => onChoose(product)}
      style={layout.row}
    >
      <ProductPicture id={product.id} />
      <View style={layout.fill}>
        <View style={[layout.wrap, styles.nameAndPrice]}>
          <Text variant="heading">{name}</Text>
          <Text variant="label" colour={theme.accentText}>
            {price}
          </Text>
        </View>
        <Text variant="small" hint>
          {conditions}
        </Text>
      </View>
    </ChoiceCard>
  );
}

const styles = StyleSheet.create({
  nameAndPrice: { justifyContent: 'space-between', alignItems: 'center', rowGap: 0 },
});
