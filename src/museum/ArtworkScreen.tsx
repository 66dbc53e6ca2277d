import Frame from 'lucide-react-native/icons/frame';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Dialog } from '../../components/Dialog';
import { Header } from '../../components/Header';
import { layout } from '../../components/layout';
import { Body, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/theme';
import { useContentSize } from '../../hooks/useContentSize';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useDbQuery, useStorage } from '../../hooks/useDbQuery';
import { useReportError } from '../../hooks/useReportError';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { type ScreenProps, useStack } from '../../navigation/routes';
import {
  type Artwork,
  deleteArtwork,
  findArtwork,
  getShownImage,
  updateArtwork,
} from '../../services/storage/artworks';
import { readGuide } from '../../services/storage/guides';
import { CompareButton } from '../artwork/CompareButton';
import { FramedArtwork } from '../artwork/PictureFrame';
import { PresentationChoices } from '../artwork/PresentationChoices';
import { useAskGrownUp } from '../grownUp/GrownUpProvider';
import { ArtworkFeedback } from './ArtworkFeedback';
import { GuideButtons } from './GuideButtons';

const PICTURE_SHARE_OF_SCREEN = 0.42;

export function ArtworkScreen({ route }: ScreenProps<'Artwork'>) {
  const theme = useTheme();
  const artwork = useDbQuery('artworks', findArtwork, route.params.artworkId);
  // Once deleted, the artwork is gone a moment before its screen is.
  return <Screen background={theme.wall}>{artwork && <ArtworkDetails artwork={artwork} />}</Screen>;
}

function ArtworkDetails({ artwork }: { artwork: Artwork }) {
  const { t } = useTranslation();
  const navigation = useStack();
  const { width, screenHeight } = useContentSize();
  const { files, photos } = useServices();
  const { db } = useStorage();
  const save = useSave();
  const askGrownUp = useAskGrownUp();
  const reportError = useReportError();
  const formatDate = useDateFormat('full');
  const [guide] = useState(() => (artwork.guideId ? readGuide(db, artwork.guideId) : undefined));
  const [dialog, setDialog] = useState<'delete' | 'frame'>();
  const closeDialog = () => setDialog(undefined);
  const title = artwork.title ?? t('review.yourDrawing');
  const image = getShownImage(artwork);

  const share = () =>
    photos
      .share(image.path)
      .catch(error => reportError('sharing an artwork', 'shareFailed', error));

  async function remove() {
    closeDialog();
    if (await save(() => deleteArtwork(db, files, artwork))) navigation.popTo('Museum');
  }

  return (
    <>
      <Header>
        <Button
          shape="round"
          kind="neutral"
          icon={Trash}
          label={t('museum.delete')}
          onPress={() => setDialog('delete')}
        />
        <Button
          shape="round"
          kind="neutral"
          icon={Share}
          label={t('museum.share')}
          onPress={() => askGrownUp(share)}
        />
        <Button
          shape="round"
          kind="neutral"
          icon={Frame}
          label={t('museum.changeFrame')}
          onPress={() => setDialog('frame')}
        />
      </Header>
      <Body>
        <View accessible role="img" aria-label={title} style={[layout.centred, styles.wall]}>
          <FramedArtwork
            artwork={artwork}
            room={{ width, height: screenHeight * PICTURE_SHARE_OF_SCREEN }}
          />
        </View>
        <View>
          <Text variant="title" role="heading" language={guide?.language} centred>
            {title}
          </Text>
          <Text hint centred>
            {formatDate(artwork.createdAt)}
          </Text>
        </View>
        <ArtworkFeedback artwork={artwork} guide={guide} />
        {guide && artwork.scan && (
          <CompareButton guide={guide} uri={files.getUri(artwork.scan.path)} scan={artwork.scan} />
        )}
      </Body>
      {guide && <GuideButtons guide={guide} />}
      {dialog === 'frame' && (
        <Dialog title={t('museum.changeFrame')} isClear onClose={closeDialog}>
          <PresentationChoices
            uri={files.getUri(image.path)}
            shape={image}
            hasScan={artwork.scan !== undefined}
            chosen={artwork}
            onChange={changes => save(() => updateArtwork(db, artwork.id, changes))}
          />
        </Dialog>
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          title={t('museum.deleteQuestion')}
          text={t('museum.deleteText')}
          confirmLabel={t('museum.delete')}
          onConfirm={remove}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ wall: { flexGrow: 1, paddingTop: SPACE.m } });
