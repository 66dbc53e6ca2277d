import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Size } from '../../common/geometry';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SPACE } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useStack } from '../../navigation/routes';
import type { Artwork } from '../../services/storage/artworks';
import { FramedArtwork } from '../artwork/PictureFrame';

type Props = {
  artwork: Artwork;
  room: Size;
  /** In place of its title, where it stands under no month's heading. */
  caption?: string;
};

/** An artwork with its label. A tap opens it. */
export function ArtworkTile({ artwork, room, caption }: Props) {
  const { t } = useTranslation();
  const navigation = useStack();
  const title = caption ?? artwork.title ?? t('review.yourDrawing');
  const day = useDateFormat(caption ? 'dayAndYear' : 'day')(artwork.createdAt);
  return (
    <Touchable
      label={`${title}, ${day}`}
      onPress={() => navigation.navigate('Artwork', { artworkId: artwork.id })}
      style={{ width: room.width }}
    >
      <View style={[layout.centred, styles.picture]}>
        <FramedArtwork artwork={artwork} room={room} />
      </View>
      <Text variant="caption" centred numberOfLines={2}>
        {title}
      </Text>
      <Text variant="small" hint centred>
        {day}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ picture: { flexGrow: 1, marginBottom: SPACE.s } });
