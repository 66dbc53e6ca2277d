import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { VOICE_RATE } from '../../common/api';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { Slider } from '../../components/Slider';
import { Text } from '../../components/Text';
import { useProfile, useUpdateProfile } from '../../hooks/useProfile';
import { CoachNotice } from '../coach/CoachNotice';
import { useCoach } from '../coach/useCoach';

export function VoiceSpeed() {
  const { t } = useTranslation();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const coach = useCoach();
  return (
    <>
      <Text variant="label" role="heading">
        {t('settings.voiceSpeed')}
      </Text>
      <Card style={layout.row}>
        <Slider
          label={t('settings.voiceSpeed')}
          range={VOICE_RATE}
          step={0.1}
          initialValue={profile.voiceRate}
          onRelease={voiceRate => updateProfile({ voiceRate })}
        />
        <Button
          shape="round"
          kind={coach.state === 'speaking' ? 'primary' : 'secondary'}
          icon={Volume2}
          label={t('settings.hearSample')}
          disabled={!coach.isAvailable}
          onPress={() => coach.say(t('settings.sample'), { costsNoMinutes: true })}
        />
      </Card>
      {coach.error && <CoachNotice coach={coach} during="idea" />}
    </>
  );
}
