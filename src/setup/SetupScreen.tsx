import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { BackButton, Header } from '../../components/Header';
import { LanguageChoices } from '../../components/LanguageChoices';
import { layout } from '../../components/layout';
import { Mascot } from '../../components/Mascot';
import { Body, Footer, Screen } from '../../components/Screen';
import { StepProgress } from '../../components/StepProgress';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackButton } from '../../hooks/useBackButton';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useProfile, useUpdateProfile } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';
import { LevelChoices } from './LevelChoices';
import { PermissionReasons } from './PermissionReasons';
import { Welcome } from './Welcome';

const PAGES = ['welcome', 'languages', 'level', 'permissions'] as const;

export function SetupScreen() {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const [index, setIndex] = useState(0);
  const page = PAGES[index];
  const goBack = index > 0 ? () => setIndex(index - 1) : undefined;
  useBackButton(goBack);
  useAnnouncement(t(`setup.${page}.title`));

  const [finish, isFinishing] = useAsyncAction(async () => {
    // The phone shows one prompt at a time. However each ends, Home offers a way on.
    await permissions.request('microphone');
    await permissions.request('camera');
    await updateProfile({ setupDone: true });
  });

  return (
    <Screen>
      <Header
        leading={goBack ? <BackButton onPress={goBack} /> : null}
        title={<StepProgress step={index} steps={PAGES.length} />}
      />
      <Body key={page}>
        <View style={layout.row}>
          <Mascot size={64} blinks />
          <Text variant="title" role="heading" style={layout.fill}>
            {t(`setup.${page}.title`)}
          </Text>
        </View>
        <Text hint>{t(`setup.${page}.text`)}</Text>
        {page === 'welcome' && <Welcome />}
        {page === 'languages' && (
          <LanguageChoices
            chosen={profile.language}
            onChoose={language => updateProfile({ language })}
          />
        )}
        {page === 'level' && (
          <LevelChoices chosen={profile.level} onChoose={level => updateProfile({ level })} />
        )}
        {page === 'permissions' && <PermissionReasons />}
      </Body>
      <Footer>
        <Button
          label={t('common.continue')}
          isBusy={isFinishing}
          onPress={page === 'permissions' ? finish : () => setIndex(index + 1)}
        />
      </Footer>
    </Screen>
  );
}
