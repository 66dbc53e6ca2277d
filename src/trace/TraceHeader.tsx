import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { BackButton, Header } from '../../components/Header';
import { layout } from '../../components/layout';
import { StepProgress } from '../../components/StepProgress';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/theme';
import { MinutesPill } from '../minutes/MinutesPill';
import type { Trace } from './useTrace';

export function TraceHeader({
  trace: { drawing, hasSteps, corners, onBack, setDialog },
}: {
  trace: Trace;
}) {
  const { t } = useTranslation();
  const progress = (
    <>
      <View style={[layout.wrap, layout.centred, styles.labels]}>
        <Text variant="caption" role="heading" numberOfLines={1} adjustsFontSizeToFit>
          {drawing.stepLabel}
        </Text>
        <MinutesPill isBare />
      </View>
      <StepProgress step={drawing.playback.stepIndex} steps={drawing.guide.steps.length} />
    </>
  );
  return (
    <Header
      title={hasSteps ? progress : drawing.guide.title}
      leading={<BackButton onPress={onBack} />}
    >
      <Button
        shape="round"
        kind="neutral"
        icon={SlidersHorizontal}
        label={t('trace.tools')}
        onPress={() => setDialog('tools')}
        disabled={corners.handles !== undefined}
      />
    </Header>
  );
}

const styles = StyleSheet.create({ labels: { rowGap: 0, paddingBottom: SPACE.xs } });
