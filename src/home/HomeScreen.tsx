import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { displayName } from '../../app.json';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Body, Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useCoach } from '../coach/useCoach';
import { MinutesPill } from '../minutes/MinutesPill';
import { Greeting } from './Greeting';
import { IdeaPrompt } from './IdeaPrompt';
import { LessonRow } from './LessonRow';
import { MuseumCard } from './MuseumCard';
import { UnfinishedDrawings } from './UnfinishedDrawings';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { t } = useTranslation();
  const coach = useCoach();
  return (
    <Screen hasField>
      <Header leading={null} title={displayName}>
        <MinutesPill />
        <Button
          shape="round"
          kind="neutral"
          icon={Settings}
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Header>
      <Body scrollEnabled={coach.state !== 'listening'}>
        <Greeting coach={coach} />
        <IdeaPrompt coach={coach} />
        <UnfinishedDrawings />
        <LessonRow />
        <MuseumCard onPress={() => navigation.navigate('Museum')} />
      </Body>
    </Screen>
  );
}
