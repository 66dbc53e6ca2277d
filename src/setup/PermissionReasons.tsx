import Camera from 'lucide-react-native/icons/camera';
import Mic from 'lucide-react-native/icons/mic';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconBadge } from '../../components/IconBadge';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';

const REASONS = [
  { name: 'microphone', icon: Mic, crayon: 'purple' },
  { name: 'camera', icon: Camera, crayon: 'orange' },
  { name: 'privacy', icon: ShieldCheck, crayon: 'green' },
] as const;

export function PermissionReasons() {
  const { t } = useTranslation();
  return REASONS.map(({ name, ...badge }) => (
    <Card key={name} style={layout.columns}>
      <IconBadge {...badge} />
      <View style={layout.fill}>
        <Text variant="label">{t(`setup.${name}.title`)}</Text>
        <Text variant="small" hint>
          {t(`setup.${name}.text`)}
        </Text>
      </View>
    </Card>
  ));
}
