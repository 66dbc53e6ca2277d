import FileText from 'lucide-react-native/icons/file-text';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Menu, MenuRow } from '../../components/Menu';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useAskGrownUp } from './GrownUpProvider';

/** Restore, privacy and terms, each behind the check. */
export function GrownUpLinks() {
  const { t } = useTranslation();
  const { backend, billing, phone } = useServices();
  const language = useLanguage();
  const askGrownUp = useAskGrownUp();
  const toast = useToast();

  const restore = () =>
    billing.restore().then(
      () => toast('restored'),
      () => toast('restoreFailed'),
    );
  const open = (page: 'privacy' | 'terms') =>
    phone.openLink(backend.pageUrl(page, language)).catch(() => toast('linkFailed'));

  return (
    <Menu>
      <MenuRow icon={RotateCcw} label={t('grownUp.restore')} onPress={() => askGrownUp(restore)} />
      <MenuRow
        icon={ShieldCheck}
        label={t('grownUp.privacy')}
        onPress={() => askGrownUp(() => open('privacy'))}
      />
      <MenuRow
        icon={FileText}
        label={t('grownUp.terms')}
        onPress={() => askGrownUp(() => open('terms'))}
      />
    </Menu>
  );
}
