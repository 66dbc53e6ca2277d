import Camera from 'lucide-react-native/icons/camera';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { displayName } from '../../app.json';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { layout } from '../../components/layout';
import { Mascot } from '../../components/Mascot';
import { Body, Screen } from '../../components/Screen';
import { useContentSize } from '../../hooks/useContentSize';
import type { ScreenProps } from '../../navigation/routes';
import { useCoach } from '../coach/useCoach';
import { MinutesPill } from '../minutes/MinutesPill';
import { CarryOnCard } from './CarryOnCard';
import { EntryTile } from './EntryTile';
import { IdeaPrompt } from './IdeaPrompt';
import { MuseumCard } from './MuseumCard';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { t } = useTranslation();
  const { isNarrow } = useContentSize();
  const coach = useCoach();
  return (
    <Screen hasField>
      <Header
        leading={<Mascot size={40} mood={coach.state} />}
        title={isNarrow ? undefined : displayName}
      >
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
        <IdeaPrompt coach={coach} />
        <CarryOnCard />
        <View style={layout.columns}>
          <EntryTile
            icon={Camera}
            crayon="orange"
            title={t('photo.title')}
            hint={t('home.photoHint')}
            onPress={() => navigation.navigate('PhotoSource')}
          />
          <EntryTile
            icon={Lightbulb}
            crayon="purple"
            title={t('inspiration.title')}
            hint={t('home.inspirationHint')}
            onPress={() => navigation.navigate('Inspiration')}
          />
        </View>
        <MuseumCard onPress={() => navigation.navigate('Museum')} />
      </Body>
    </Screen>
  );
}
