import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { getAllStrokes } from '../../common/guide';
import { AspectFitBox } from '../../components/AspectFitBox';
import { FadeInView } from '../../components/FadeInView';
import { layout } from '../../components/layout';
import { PaperCard } from '../../components/PaperCard';
import { Picture } from '../../components/strokes/Picture';
import { RADIUS } from '../../constants/theme';
import { toDataUri } from '../../services/photo';
import type { GuideDraft } from '../../services/storage/guides';

const SQUARE = { width: 1, height: 1 };

/** The whole picture, in colour if it has any, as large as the screen leaves room for. */
export function FinishedPicture({ guide, photo }: GuideDraft) {
  const { t } = useTranslation();
  return (
    <FadeInView style={[layout.columns, styles.row]}>
      {photo && (
        <Image
          aria-label={t('photo.yours')}
          source={{ uri: toDataUri(photo.base64) }}
          style={styles.photo}
        />
      )}
      <AspectFitBox shape={SQUARE}>
        {size => (
          <PaperCard accessible role="img" aria-label={guide.title} style={size}>
            <Picture strokes={getAllStrokes(guide)} fills={guide.fills} size={size.width} />
          </PaperCard>
        )}
      </AspectFitBox>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, minHeight: 150 },
  photo: { alignSelf: 'center', width: '30%', aspectRatio: 3 / 4, borderRadius: RADIUS.card },
});
