import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { layout } from '../../components/layout';
import { Mascot } from '../../components/Mascot';
import { Body, Footer, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useDbQuery } from '../../hooks/useDbQuery';
import { useTheme } from '../../hooks/useTheme';
import type { ScreenProps } from '../../navigation/routes';
import { countArtworks } from '../../services/storage/artworks';
import { Celebration } from './Celebration';
import { PictureFrame } from './PictureFrame';
import { ArtworkList } from './ArtworkList';

const EMPTY_FRAME = { width: 170, height: 200 };

export function MuseumScreen({ navigation, route }: ScreenProps<'Museum'>) {
  const { t } = useTranslation();
  const theme = useTheme();
  const count = useDbQuery('artworks', countArtworks);
  return (
    <Screen background={theme.wall}>
      <Header title={t('museum.title')} />
      {count > 0 ? (
        <ArtworkList />
      ) : (
        <EmptyWall onStart={() => navigation.navigate('Inspiration')} />
      )}
      {route.params?.celebrates && <Celebration />}
    </Screen>
  );
}

function EmptyWall({ onStart }: { onStart(): void }) {
  const { t } = useTranslation();
  return (
    <>
      <Body contentContainerStyle={layout.centred}>
        <View style={{ marginBottom: -20 }}>
          <Mascot size={64} />
        </View>
        <PictureFrame display="frame_gold" shape={EMPTY_FRAME} room={EMPTY_FRAME} />
        <Text variant="title" centred style={{ maxWidth: 260 }}>
          {t('museum.empty')}
        </Text>
      </Body>
      <Footer>
        <Button icon={Pencil} label={t('museum.start')} onPress={onStart} />
      </Footer>
    </>
  );
}
