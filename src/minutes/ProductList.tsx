import { partition } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { isPlan, type Product } from '../../services/billing';
import { ProductCard } from './ProductCard';
import { RunningPlanCard } from './RunningPlanCard';
import { useBalance } from './useBalance';

type Props = { products: Product[]; chosen?: Product; onChoose(product: Product): void };

/** The plans and the packs. While a plan runs, it stands in the place of both plans. */
export function ProductList({ products, chosen, onChoose }: Props) {
  const { t } = useTranslation();
  const { term, planSeconds } = useBalance();
  const [plans, packs] = partition(products, product => isPlan(product.id));

  const renderCard = (product: Product) => (
    <ProductCard
      key={product.id}
      product={product}
      isChosen={product === chosen}
      onChoose={onChoose}
    />
  );

  return (
    <>
      <Text variant="label" role="heading">
        {t(term ? 'store.yourPlan' : 'store.plans')}
      </Text>
      {term ? <RunningPlanCard term={term} planSeconds={planSeconds} /> : plans.map(renderCard)}
      <Text variant="label" role="heading">
        {t('store.packs')}
      </Text>
      {packs.map(renderCard)}
    </>
  );
}
