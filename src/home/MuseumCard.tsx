import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardButton } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/theme';
import { useContentSize } from '../../hooks/useContentSize';
import { useDbQuery } from '../../hooks/useDbQuery';
import { useTheme } from '../../hooks/useTheme';
import { countArtworks, listArtworks } from '../../services/storage/artworks';
import { PictureFrame, FramedArtwork } from '../artwork/PictureFrame';

const SHOWN = 3;
const CARD_BORDER = 1;
const EMPTY_FRAME = { width: 64, height: 72 };

export function MuseumCard({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const count = useDbQuery('artworks', countArtworks);
  const latest = useDbQuery('artworks', listArtworks, SHOWN);
  const side = (useContentSize().width - (SHOWN + 1) * SPACE.m) / SHOWN - CARD_BORDER;
  const summary = count > 0 ? t('museum.drawings', { count }) : t('museum.empty');

  return (
    <CardButton
      label={`${t('museum.title')}, ${summary}`}
      onPress={onPress}
      style={[layout.stack, { backgroundColor: theme.wall, borderColor: theme.wall }]}
    >
      <View style={[layout.row, { gap: SPACE.xs }]}>
        <Text variant="heading" style={layout.share}>
          {t('museum.title')}
        </Text>
        {count > 0 && (
          <Text variant="small" hint>
            {summary}
          </Text>
        )}
        <Icon icon={ChevronRight} size={18} />
      </View>
      <View style={layout.row}>
        {latest.map(artwork => (
          <View key={artwork.id} style={[layout.centred, { width: side }]}>
            <FramedArtwork artwork={artwork} room={{ width: side, height: side }} />
          </View>
        ))}
        {count === 0 && (
          <>
            <PictureFrame display="frame_wood" shape={EMPTY_FRAME} room={EMPTY_FRAME} />
            <Text hint style={layout.fill}>
              {summary}
            </Text>
          </>
        )}
      </View>
    </CardButton>
  );
}
