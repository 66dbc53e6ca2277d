import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { layout } from '../../components/layout';
import { StepProgress } from '../../components/StepProgress';
import { Text } from '../../components/Text';
import { MinutesPill } from '../minutes/MinutesPill';
import type { Trace } from './useTrace';

export function TraceHeader({ trace: { drawing, setOpenSheet } }: { trace: Trace }) {
  const { t } = useTranslation();
  const progress = (
    <>
      <Text variant="caption" role="heading" centred numberOfLines={1} adjustsFontSizeToFit>
        {drawing.stepLabel}
      </Text>
      <StepProgress step={drawing.playback.stepIndex} steps={drawing.guide.steps.length} />
      <View style={layout.centred}>
        <MinutesPill isBare />
      </View>
    </>
  );
  return (
    <Header title={progress}>
      <Button
        shape="round"
        kind="neutral"
        icon={SlidersHorizontal}
        label={t('trace.tools')}
        onPress={() => setOpenSheet('tools')}
      />
    </Header>
  );
}
