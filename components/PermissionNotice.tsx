import CameraOff from 'lucide-react-native/icons/camera-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../hooks/usePermission';
import { useServices } from '../hooks/useServices';
import type { PermissionName } from '../services/Services';
import { Notice } from './Notice';

/** Shows only when the permission is denied. Its link is a system one, so it needs no grown-up. */
export function PermissionNotice({ name }: { name: PermissionName }) {
  const { t } = useTranslation();
  const { permissions } = useServices();
  if (usePermission(name) !== 'denied') return null;
  return (
    <Notice
      icon={name === 'camera' ? CameraOff : MicOff}
      text={t(`denied.${name}`)}
      actions={[{ label: t('common.openSettings'), onPress: permissions.openSystemSettings }]}
    />
  );
}
