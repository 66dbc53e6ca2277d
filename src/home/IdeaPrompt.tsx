import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { PermissionNotice } from '../../components/PermissionNotice';
import { Text } from '../../components/Text';
import { TextForm } from '../../components/TextForm';
import { SPACE } from '../../constants/theme';
import { useContentSize } from '../../hooks/useContentSize';
import { usePermission } from '../../hooks/usePermission';
import { useProfile } from '../../hooks/useProfile';
import { useStack } from '../../navigation/routes';
import { CoachNotice } from '../coach/CoachNotice';
import type { ScreenCoach } from '../coach/useCoach';
import { requestGuide } from '../guide/requestGuide';
import { TalkOrb } from './TalkOrb';

/** Asks what to draw, by voice or in writing, and opens the guide. */
export function IdeaPrompt({ coach }: { coach: ScreenCoach }) {
  const { t } = useTranslation();
  const navigation = useStack();
  const { level, language } = useProfile();
  const { isShort } = useContentSize();
  const canTalk = usePermission('microphone') !== 'denied';
  const [prefersTyping, setPrefersTyping] = useState(false);
  const [heard, setHeard] = useState<string>();
  const draft = useRef('');
  const isTyping = prefersTyping || !canTalk;
  if (heard && coach.state === 'listening') setHeard(undefined);

  function draw(prompt: string) {
    Keyboard.dismiss();
    setHeard(prompt);
    coach.request(requestGuide({ prompt, level, language }), take => {
      setHeard(undefined);
      navigation.navigate('GuidePreview', take);
    });
  }

  return (
    <View style={styles.prompt}>
      <Text
        variant={isShort ? 'heading' : 'display'}
        role="heading"
        centred
        style={!isShort && styles.question}
      >
        {t('home.question')}
      </Text>
      {isTyping ? (
        <TextForm
          autoFocus={prefersTyping}
          label={t('home.ideaLabel')}
          placeholder={t('home.example')}
          submitLabel={t('home.drawIt')}
          defaultValue={draft.current}
          onChangeText={text => (draft.current = text)}
          disabled={!coach.isAvailable}
          isBusy={coach.state === 'thinking'}
          onSubmit={draw}
        />
      ) : (
        <TalkOrb
          coach={coach}
          heard={coach.state === 'thinking' || coach.error ? heard : undefined}
          onHeard={draw}
        />
      )}
      <CoachNotice coach={coach} during="idea" onSuggestion={draw} />
      <PermissionNotice name="microphone" />
      {canTalk && coach.isAvailable && (
        <Button
          shape="pill"
          kind="quiet"
          icon={isTyping ? Mic : KeyboardIcon}
          label={t(isTyping ? 'home.talkInstead' : 'home.typeInstead')}
          onPress={() => setPrefersTyping(!isTyping)}
          style={styles.otherWay}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: 'center', gap: SPACE.s },
  question: { paddingHorizontal: 2 * SPACE.xl },
  otherWay: { alignSelf: 'center', marginVertical: -SPACE.s },
});
