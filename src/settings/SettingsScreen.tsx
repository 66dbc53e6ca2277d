import Clock from 'lucide-react-native/icons/clock';
import Languages from 'lucide-react-native/icons/languages';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '../../common/languages';
import { type Level, isChildLevel } from '../../common/levels';
import { Dialog } from '../../components/Dialog';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Header } from '../../components/Header';
import { LanguageChoices } from '../../components/LanguageChoices';
import { LevelTabs } from '../../components/LevelTabs';
import { Menu, MenuRow } from '../../components/Menu';
import { Body, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useProfile, useUpdateProfile } from '../../hooks/useProfile';
import { useSave } from '../../hooks/useSave';
import { useStorage } from '../../hooks/useDbQuery';
import { useTheme } from '../../hooks/useTheme';
import { version } from '../../package.json';
import { GrownUpLinks } from '../grownUp/GrownUpLinks';
import { useAskGrownUp } from '../grownUp/GrownUpProvider';
import { RestoreRow } from '../minutes/RestoreRow';
import { useVisitStore } from '../minutes/useVisitStore';
import { useBalanceInWords } from './useBalanceInWords';
import { VoiceSpeed } from './VoiceSpeed';

export function SettingsScreen() {
  const { t } = useTranslation();
  const theme = useTheme();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const { eraseEverything } = useStorage();
  const askGrownUp = useAskGrownUp();
  const save = useSave();
  const visitStore = useVisitStore();
  const balance = useBalanceInWords();
  const [dialog, setDialog] = useState<'language' | 'erase'>();
  const closeDialog = () => setDialog(undefined);

  function guardFromChild(action: () => void) {
    if (isChildLevel(profile.level)) askGrownUp(action);
    else action();
  }

  function chooseLevel(level: Level) {
    if (isChildLevel(level)) void updateProfile({ level });
    else guardFromChild(() => updateProfile({ level }));
  }

  function erase() {
    closeDialog();
    guardFromChild(() => save(eraseEverything));
  }

  return (
    <Screen>
      <Header title={t('settings.title')} />
      <Body>
        <Menu>
          <MenuRow
            icon={Languages}
            label={t('settings.language')}
            detail={LANGUAGE_NAMES[profile.language]}
            onPress={() => setDialog('language')}
          />
          <MenuRow icon={Clock} label={t('store.title')} detail={balance} onPress={visitStore} />
        </Menu>
        <Text variant="label" role="heading">
          {t('settings.level')}
        </Text>
        <LevelTabs chosen={profile.level} onChoose={chooseLevel} />
        <VoiceSpeed />
        <Text variant="label" role="heading">
          {t('grownUp.title')}
        </Text>
        <GrownUpLinks>
          <RestoreRow />
        </GrownUpLinks>
        <Menu>
          <MenuRow
            icon={Trash}
            colour={theme.dangerText}
            label={t('settings.erase')}
            onPress={() => setDialog('erase')}
          />
        </Menu>
        <Text variant="small" hint centred>
          {t('settings.version', { version })}
        </Text>
      </Body>

      {dialog === 'language' && (
        <Dialog title={t('settings.language')} onClose={closeDialog}>
          <LanguageChoices
            chosen={profile.language}
            onChoose={language => updateProfile({ language }).then(closeDialog)}
          />
        </Dialog>
      )}
      {dialog === 'erase' && (
        <ConfirmDialog
          title={t('settings.eraseQuestion')}
          text={t('settings.eraseText')}
          confirmLabel={t('settings.eraseConfirm')}
          onConfirm={erase}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}
