import Play from 'lucide-react-native/icons/play';
import Rabbit from 'lucide-react-native/icons/rabbit';
import Turtle from 'lucide-react-native/icons/turtle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ChoiceCard } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { StepProgress } from '../../components/StepProgress';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useProfile, useUpdateProfile } from '../../hooks/useProfile';
import type { Drawing } from './useDrawing';
import { PACES, usePace } from './usePace';

type Props = { drawing: Drawing; onClose(): void };

/** The pace, "Keep going", and the step's cues, any of which a tap plays again. */
export function CueListDialog({ drawing: { guide, player, playback }, onClose }: Props) {
  const { t } = useTranslation();
  const { keepsGoing } = useProfile();
  const updateProfile = useUpdateProfile();
  const pace = usePace();

  function playCue(index: number) {
    onClose();
    player.playCue(index);
  }

  async function setKeepsGoing(isOn: boolean) {
    await updateProfile({ keepsGoing: isOn });
    if (isOn && playback.phase === 'done' && !playback.isLastStep)
      player.playStep(playback.stepIndex + 1);
  }

  return (
    <Dialog title={t('session.lines')} onClose={onClose}>
      <SwitchRow
        label={t('session.keepGoing')}
        detail={t('session.keepGoingText')}
        isOn={keepsGoing}
        onChange={setKeepsGoing}
      />
      <View style={layout.row}>
        <Button
          shape="tile"
          kind="neutral"
          icon={Turtle}
          label={t('session.slower')}
          disabled={pace.index === 0}
          isRepeatable
          onPress={pace.slower}
          style={layout.fill}
        />
        <View style={layout.fill}>
          <StepProgress step={pace.index} steps={PACES.length} />
        </View>
        <Button
          shape="tile"
          kind="neutral"
          icon={Rabbit}
          label={t('session.faster')}
          disabled={pace.index === PACES.length - 1}
          isRepeatable
          onPress={pace.faster}
          style={layout.fill}
        />
      </View>
      {playback.step?.cues.map(({ text }, index) => (
        <ChoiceCard
          key={index}
          label={text}
          isChosen={index === playback.cueIndex}
          onPress={() => playCue(index)}
          style={layout.row}
        >
          <Icon icon={Play} size={18} />
          <Text variant="small" language={guide.language} style={layout.fill}>
            {text}
          </Text>
        </ChoiceCard>
      ))}
    </Dialog>
  );
}
