import Camera from 'lucide-react-native/icons/camera';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { Level } from '../../common/levels';
import { PermissionNotice } from '../../components/PermissionNotice';
import { TextForm } from '../../components/TextForm';
import { SPACE } from '../../constants/theme';
import { useOnScreenInactive } from '../../hooks/useOnScreenInactive';
import { usePermission } from '../../hooks/usePermission';
import { useProfile } from '../../hooks/useProfile';
import { useStack } from '../../navigation/routes';
import { CoachNotice } from '../coach/CoachNotice';
import type { ScreenCoach } from '../coach/useCoach';
import { useTalk } from '../coach/useTalk';
import { useOpenIdea } from '../inspiration/useOpenGuide';
import { RefusalDialog } from './RefusalDialog';
import { ShortcutButton } from './ShortcutButton';
import { TalkButton } from './TalkButton';
import { TalkStatus } from './TalkStatus';

const EXAMPLES = ['first', 'second', 'third'] as const;

/** Another example for the level each time that Home is left. */
function useExample(level: Level) {
  const { t } = useTranslation();
  const [visits, setVisits] = useState(() => new Date().getDate());
  useOnScreenInactive(() => setVisits(visits + 1));
  return t(`home.examples.${level}.${EXAMPLES[visits % EXAMPLES.length]}`);
}

/** Takes an idea, by voice or in writing, and opens its guide. */
export function IdeaPrompt({ coach }: { coach: ScreenCoach }) {
  const { t } = useTranslation();
  const navigation = useStack();
  const { level } = useProfile();
  const example = useExample(level);
  const openIdea = useOpenIdea(coach, level);
  const canTalk = usePermission('microphone') !== 'denied';
  const [prefersTyping, setPrefersTyping] = useState(false);
  const [idea, setIdea] = useState('');
  const [draft, setDraft] = useState('');
  const refusal = coach.error?.refusal;

  function draw(prompt: string) {
    Keyboard.dismiss();
    setIdea(prompt);
    void openIdea(prompt);
  }

  const talk = useTalk(coach, { onStart: () => setIdea(''), onHeard: draw });
  const showPhoto = {
    icon: Camera,
    label: t('photo.title'),
    onPress: () => navigation.navigate('PhotoSource'),
  };

  return (
    <View style={styles.prompt}>
      {prefersTyping || !canTalk ? (
        <>
          <TextForm
            autoFocus={prefersTyping}
            label={t('home.ideaLabel')}
            placeholder={example}
            submitLabel={t('home.drawIt')}
            defaultValue={draft}
            onChangeText={setDraft}
            disabled={!coach.isAvailable}
            isBusy={coach.state === 'thinking'}
            onSubmit={draw}
          />
          <View style={styles.ways}>
            <ShortcutButton crayon="orange" {...showPhoto} />
            {canTalk && (
              <ShortcutButton
                crayon="purple"
                icon={Mic}
                label={t('home.talkInstead')}
                onPress={() => setPrefersTyping(false)}
              />
            )}
          </View>
        </>
      ) : (
        <>
          <View style={styles.ways}>
            <ShortcutButton crayon="orange" {...showPhoto} />
            <TalkButton coach={coach} {...talk.byHolding} />
            <ShortcutButton
              crayon="purple"
              icon={KeyboardIcon}
              label={t('home.typeIt')}
              disabled={!coach.isAvailable}
              onPress={() => setPrefersTyping(true)}
            />
          </View>
          {coach.isAvailable && <TalkStatus state={coach.state} heard={idea} example={example} />}
        </>
      )}
      {refusal ? (
        <RefusalDialog coach={coach} refusal={refusal} idea={idea} onChoose={draw} />
      ) : (
        <CoachNotice coach={coach} during="idea" onRetry={idea ? () => draw(idea) : undefined} />
      )}
      {coach.isAvailable && <PermissionNotice name="microphone" />}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: 'center', gap: SPACE.s },
  ways: { flexDirection: 'row', alignItems: 'center' },
});
