import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Menu, MenuRow } from '../../components/Menu';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import { useOpenLink } from './useOpenLink';

/** Privacy and terms, each behind the check, under any rows that are handed in. */
export function GrownUpLinks({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  const { backend } = useServices();
  const language = useLanguage();
  const openLink = useOpenLink();

  return (
    <Menu>
      {children}
      <MenuRow
        icon={ShieldCheck}
        label={t('grownUp.privacy')}
        onPress={() => openLink(backend.pageUrl('privacy', language))}
      />
      <MenuRow
        icon={FileText}
        label={t('grownUp.terms')}
        onPress={() => openLink(backend.pageUrl('terms', language))}
      />
    </Menu>
  );
}
