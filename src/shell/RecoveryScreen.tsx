import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Body, Footer, Screen } from '../../components/Screen';

type Props = { cause: 'screen' | 'storage'; onRetry(): void };

export function RecoveryScreen({ cause, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <Screen>
      <Body>
        <EmptyState icon={Wrench} title={t('recovery.title')} text={t(`recovery.${cause}`)} />
      </Body>
      <Footer>
        <Button icon={RefreshCw} label={t('common.tryAgain')} onPress={onRetry} />
      </Footer>
    </Screen>
  );
}
