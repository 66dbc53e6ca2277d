import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { displayName } from '../../app.json';
import type { FailureReply } from '../../common/api';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { layout } from '../../components/layout';
import { PictureTile } from '../../components/PictureTile';
import { SPACE } from '../../constants/theme';
import { useContentSize } from '../../hooks/useContentSize';
import { useProfile } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';
import { useStack } from '../../navigation/routes';
import { CoachBubble } from '../coach/CoachBubble';
import type { ScreenCoach } from '../coach/useCoach';

type Props = {
  coach: ScreenCoach;
  refusal: FailureReply;
  idea: string;
  onChoose(idea: string): void;
};

/** What the coach says when it draws nothing: three near choices as pictures, or a caring reply alone. */
export function RefusalDialog({ coach, refusal, idea, onChoose }: Props) {
  const { t } = useTranslation();
  const navigation = useStack();
  const { backend } = useServices();
  const { level } = useProfile();
  const { width } = useContentSize();
  const { message, suggestions = [], suggestionIds = [] } = refusal;
  // Only a harmless idea is shown back.
  const isUnknownIdea = refusal.error === 'unknown_idea' && suggestions.length > 0;

  function close() {
    coach.stop();
    coach.clearError();
  }

  return (
    <Dialog
      title={isUnknownIdea ? t('common.quoted', { words: idea }) : displayName}
      onClose={close}
      actions={
        isUnknownIdea && (
          <Button
            kind="secondary"
            icon={Camera}
            label={t('home.showPicture')}
            onPress={() => navigation.navigate('PhotoSource')}
          />
        )
      }
    >
      <CoachBubble mood={refusal.kind === 'caring' ? 'idle' : coach.state} text={message} />
      <View style={[layout.columns, { gap: SPACE.s }]}>
        {suggestionIds.map((id, index) => (
          <PictureTile
            key={id}
            source={{ uri: backend.pictureUrl(id, level) }}
            level={level}
            index={index}
            title={suggestions[index]}
            width={(width - 2 * SPACE.s) / 3}
            onPress={() => onChoose(suggestions[index])}
          />
        ))}
      </View>
    </Dialog>
  );
}
