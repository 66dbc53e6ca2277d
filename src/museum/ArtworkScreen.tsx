import Pencil from 'lucide-react-native/icons/pencil';
import Scan from 'lucide-react-native/icons/scan';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Header } from '../../components/Header';
import { layout } from '../../components/layout';
import { Body, Footer, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/theme';
import { useContentSize } from '../../hooks/useContentSize';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useDbQuery } from '../../hooks/useDbQuery';
import { useTheme } from '../../hooks/useTheme';
import type { ScreenProps } from '../../navigation/routes';
import { deleteArtwork } from '../../services/storage/artworks';
import { readGuide } from '../../services/storage/guides';
import { CoachBubble } from '../coach/CoachBubble';
import { useStartDrawing } from '../session/useStartDrawing';
import { FramedArtwork } from './PictureFrame';

export function ArtworkScreen({ navigation, route: { params: artwork } }: ScreenProps<'Artwork'>) {
  const { t } = useTranslation();
  const theme = useTheme();
  const column = useContentSize();
  const { files } = useServices();
  const save = useSave();
  const date = useDateFormat('full')(artwork.createdAt);
  const title = artwork.title ?? t('review.yourDrawing');
  const [isConfirming, setIsConfirming] = useState(false);

  async function takeDown() {
    const isDeleted = await save(db => deleteArtwork(db, files, artwork));
    setIsConfirming(false);
    if (isDeleted) navigation.popTo('Museum');
  }

  return (
    <Screen background={theme.wall}>
      <Header>
        <Button
          shape="round"
          kind="neutral"
          icon={Trash}
          label={t('museum.delete')}
          onPress={() => setIsConfirming(true)}
        />
      </Header>
      <Body>
        <View accessible role="img" aria-label={title} style={[layout.centred, styles.wall]}>
          <FramedArtwork
            artwork={artwork}
            room={{ width: column.width, height: column.screenHeight * 0.46 }}
          />
        </View>
        <View>
          <Text variant="title" role="heading" centred>
            {title}
          </Text>
          <Text hint centred>
            {date}
          </Text>
        </View>
        {artwork.feedback !== '' && <CoachBubble text={artwork.feedback} />}
      </Body>
      {artwork.guideId !== null && <DrawAgain guideId={artwork.guideId} />}
      {isConfirming && (
        <ConfirmDialog
          title={t('museum.deleteQuestion')}
          text={t('museum.deleteText')}
          confirmLabel={t('museum.delete')}
          onConfirm={takeDown}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

function DrawAgain({ guideId }: { guideId: string }) {
  const { t } = useTranslation();
  const guide = useDbQuery('guides', readGuide, guideId);
  const startDrawing = useStartDrawing();
  return (
    <Footer>
      <View style={layout.wrap}>
        <Button
          icon={Pencil}
          label={t('museum.drawAgain')}
          onPress={() => startDrawing(guide, 'paper')}
          style={layout.share}
        />
        <Button
          kind="secondary"
          icon={Scan}
          label={t('guide.arTrace')}
          onPress={() => startDrawing(guide, 'ar')}
          style={layout.share}
        />
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({ wall: { flexGrow: 1, paddingTop: SPACE.m } });
