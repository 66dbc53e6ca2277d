import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { getAllStrokes } from '../../common/guide';
import { FadeInView } from '../../components/FadeInView';
import { layout } from '../../components/layout';
import { PaperCard } from '../../components/PaperCard';
import { Picture } from '../../components/strokes/Picture';
import { RADIUS, SPACE } from '../../constants/theme';
import { useContentSize } from '../../hooks/useContentSize';
import { toDataUri } from '../../services/photo';
import type { GuideDraft } from '../../services/storage/guides';

const PHOTO_SHARE = 0.34;
const SHARE_OF_SCREEN = { short: 0.3, tall: 0.37 };

export function FinishedPicture({ guide, photo }: GuideDraft) {
  const { t } = useTranslation();
  const column = useContentSize();
  const photoWidth = column.width * PHOTO_SHARE;
  const size = Math.min(
    column.screenHeight * SHARE_OF_SCREEN[column.isShort ? 'short' : 'tall'],
    photo ? column.width - photoWidth - SPACE.m : column.width,
  );

  return (
    <FadeInView style={layout.row}>
      {photo && (
        <Image
          aria-label={t('photo.yours')}
          source={{ uri: toDataUri(photo.base64) }}
          style={[
            styles.photo,
            {
              width: photoWidth,
              height: Math.min(size, (photoWidth * photo.height) / photo.width),
            },
          ]}
        />
      )}
      <PaperCard accessible role="img" aria-label={guide.title} style={layout.fill}>
        <Picture strokes={getAllStrokes(guide)} size={size} />
      </PaperCard>
    </FadeInView>
  );
}

const styles = StyleSheet.create({ photo: { borderRadius: RADIUS.card } });
