import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Quad } from '../../common/paper/quad';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { useTheme } from '../../hooks/useTheme';
import { canBeSheet } from './sheet';
import type { PaperFit } from './usePaperFit';

export function CornerPanel({ corners, paper }: { corners: Quad; paper: PaperFit }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const isSheet = canBeSheet(corners);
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
          onPress={() => paper.setHandles(undefined)}
          style={layout.share}
        />
        <Button
          icon={Check}
          label={t('common.done')}
          disabled={!isSheet}
          onPress={paper.acceptHandles}
          style={layout.share}
        />
      </View>
    </>
  );
}
