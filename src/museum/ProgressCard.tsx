import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/theme';
import { useDbQuery } from '../../hooks/useDbQuery';
import { useTheme } from '../../hooks/useTheme';
import { countArtworks, findFirstArtwork, listArtworks } from '../../services/storage/artworks';
import { ArtworkTile } from './ArtworkTile';
import { countDrawingsByWeek } from './timeline';

const BAR = { least: 4, most: 44 };
const COMPARED = { width: 104, height: 76 };

/** Drawings by week, and the chosen period's first drawing beside its latest. */
export function ProgressCard({ since }: { since: string }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const count = useDbQuery('artworks', countArtworks, since);
  const weeks = useDbQuery('artworks', countDrawingsByWeek);
  const first = useDbQuery('artworks', findFirstArtwork, since);
  const [latest] = useDbQuery('artworks', listArtworks, 1);
  const getBarHeight = (drawings: number) =>
    BAR.least + ((BAR.most - BAR.least) * drawings) / Math.max(1, ...weeks);

  return (
    <Card style={layout.stack}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="heading">{t('museum.drawings', { count })}</Text>
          <Text variant="small" hint>
            {t('museum.byWeek')}
          </Text>
        </View>
        <View
          accessible
          role="img"
          aria-label={`${t('museum.byWeek')}: ${weeks.join(', ')}`}
          style={styles.chart}
        >
          {weeks.map((drawings, week) => (
            <View
              key={week}
              style={[
                styles.bar,
                {
                  height: getBarHeight(drawings),
                  backgroundColor: theme.accentText,
                  opacity: week === weeks.length - 1 ? 1 : 0.3,
                },
              ]}
            />
          ))}
        </View>
      </View>
      {first && count > 1 && (
        <View style={[layout.row, layout.centred]}>
          <ArtworkTile artwork={first} room={COMPARED} caption={t('museum.first')} />
          <Icon icon={ArrowRight} colour={theme.hint} />
          <ArtworkTile artwork={latest} room={COMPARED} caption={t('museum.latest')} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.xs, height: BAR.most },
  bar: { width: 10, borderRadius: SPACE.xs },
});
