import ImagePlus from 'lucide-react-native/icons/image-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { layout } from '../../components/layout';
import { Body, Footer, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useDbQuery } from '../../hooks/useDbQuery';
import { useTheme } from '../../hooks/useTheme';
import type { ScreenProps } from '../../navigation/routes';
import { countArtworks } from '../../services/storage/artworks';
import { PictureFrame } from '../artwork/PictureFrame';
import { PromptBird } from '../coach/PromptBird';
import { type ScreenCoach, useCoach } from '../coach/useCoach';
import { useSayOnArrival } from '../coach/useSayOnArrival';
import { ArtworkList } from './ArtworkList';
import { Celebration } from './Celebration';

const EMPTY_FRAME = { width: 170, height: 200 };

export function MuseumScreen({ navigation, route: { params } }: ScreenProps<'Museum'>) {
  const { t } = useTranslation();
  const theme = useTheme();
  const coach = useCoach();
  const count = useDbQuery('artworks', countArtworks);
  useSayOnArrival(coach, params?.unheardFeedback);

  return (
    <Screen background={theme.wall}>
      <Header title={t('museum.title')}>
        <Button
          shape="round"
          kind="neutral"
          icon={ImagePlus}
          label={t('museum.hangAny')}
          onPress={() => navigation.navigate('Review', {})}
        />
      </Header>
      {count > 0 ? (
        <ArtworkList />
      ) : (
        <EmptyWall coach={coach} onStart={() => navigation.navigate('Inspiration')} />
      )}
      {params?.celebrates && <Celebration />}
    </Screen>
  );
}

function EmptyWall({ coach, onStart }: { coach: ScreenCoach; onStart(): void }) {
  const { t } = useTranslation();
  return (
    <>
      <Body contentContainerStyle={layout.centred}>
        <View style={styles.perch}>
          <PromptBird coach={coach} prompt={t('museum.empty')} size={64} />
        </View>
        <PictureFrame display="frame_gold" shape={EMPTY_FRAME} room={EMPTY_FRAME} />
        <Text variant="title" centred style={styles.invitation}>
          {t('museum.empty')}
        </Text>
      </Body>
      <Footer>
        <Button icon={Pencil} label={t('museum.start')} onPress={onStart} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({ perch: { marginBottom: -20 }, invitation: { maxWidth: 260 } });
