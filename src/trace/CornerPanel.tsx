import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Quad } from '../../common/paper/quad';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { useTheme } from '../../hooks/useTheme';
import { canBeSheet } from './pose';
import type { Trace } from './useTrace';

export function CornerPanel({ trace: { corners }, handles }: { trace: Trace; handles: Quad }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const isSheet = canBeSheet(handles);
  return (
    <>
      <View style={[layout.fill, layout.centred]}>
        <Text variant="label" centred colour={isSheet ? theme.text : theme.dangerText}>
          {t(isSheet ? 'trace.dragCorners' : 'trace.crossedCorners')}
        </Text>
      </View>
      <View style={layout.columns}>
        <Button
          kind="neutral"
          label={t('common.cancel')}
          onPress={corners.cancel}
          style={layout.share}
        />
        <Button
          icon={Check}
          label={t('common.done')}
          disabled={!isSheet}
          onPress={corners.accept}
          style={layout.share}
        />
      </View>
    </>
  );
}
