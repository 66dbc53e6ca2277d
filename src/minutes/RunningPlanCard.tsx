import { maxBy } from 'es-toolkit';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import type { PlanTerm } from '../../services/billing';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useOpenLink } from '../grownUp/useOpenLink';
import { roundUpToMinutes } from './balance';
import { ProductPicture } from './ProductPicture';
import { useWallet } from './useBalance';
import { useTermEndInWords } from './useTermEndInWords';

const STORE =
  Platform.OS === 'ios'
    ? { name: 'App Store', subscriptionsUrl: 'https://apps.apple.com/account/subscriptions' }
    : {
        name: 'Google Play',
        subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
      };

type Props = { term: PlanTerm; planSeconds: number };

/** The user's plan, and when and where it can be changed or cancelled. */
export function RunningPlanCard({ term, planSeconds }: Props) {
  const { t } = useTranslation();
  const formatDate = useDateFormat('full');
  const describeTermEnd = useTermEndInWords();
  const openLink = useOpenLink();
  const lastTerm = maxBy([term, ...useWallet().terms], ({ endsAt }) => Date.parse(endsAt));

  return (
    <Card style={layout.stack}>
      <View style={layout.row}>
        <ProductPicture id={term.productId} />
        <View style={layout.fill}>
          <Text variant="heading">{t(`store.${term.productId}.name`)}</Text>
          <Text variant="caption">
            {t('minutes.left', { count: roundUpToMinutes(planSeconds) })}
          </Text>
          <Text variant="small">{describeTermEnd(term)}</Text>
        </View>
      </View>
      <Text variant="small" hint>
        {t('store.manageText', { store: STORE.name, date: formatDate(lastTerm.endsAt) })}
      </Text>
      <Button
        shape="pill"
        kind="secondary"
        icon={ExternalLink}
        label={t('store.manage')}
        onPress={() => openLink(STORE.subscriptionsUrl)}
      />
    </Card>
  );
}
