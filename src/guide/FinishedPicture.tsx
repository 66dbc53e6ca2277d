import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { finishedPictureOf } from '../../common/guide';
import { Entrance } from '../../components/Entrance';
import { layout } from '../../components/layout';
import { Paper } from '../../components/Paper';
import { Picture } from '../../components/strokes/Picture';
import { RADIUS, SPACE } from '../../constants/theme';
import { useColumn } from '../../hooks/useColumn';
import { dataUriOf } from '../../services/photo';
import type { Take } from './take';

const PHOTO_SHARE = 0.34;
const SHARE_OF_SCREEN = { short: 0.3, tall: 0.37 };

export function FinishedPicture({ guide, photo }: Take) {
  const { t } = useTranslation();
  const column = useColumn();
  const photoWidth = column.width * PHOTO_SHARE;
  const size = Math.min(
    column.screenHeight * SHARE_OF_SCREEN[column.isShort ? 'short' : 'tall'],
    photo ? column.width - photoWidth - SPACE.m : column.width,
  );

  return (
    <Entrance style={layout.row}>
      {photo && (
        <Image
          aria-label={t('photo.yours')}
          source={{ uri: dataUriOf(photo.base64) }}
          style={[
            styles.photo,
            {
              width: photoWidth,
              height: Math.min(size, (photoWidth * photo.height) / photo.width),
            },
          ]}
        />
      )}
      <Paper accessible role="img" aria-label={guide.title} style={layout.fill}>
        <Picture strokes={finishedPictureOf(guide)} size={size} />
      </Paper>
    </Entrance>
  );
}

const styles = StyleSheet.create({ photo: { borderRadius: RADIUS.card } });
