import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/theme';
import { useStored } from '../../hooks/useStored';
import { useTheme } from '../../hooks/useTheme';
import { countArtworks, firstArtwork, newestArtworks } from '../../services/storage/artworks';
import { Exhibit } from './Exhibit';
import { drawingsByWeek } from './timeline';

const BAR = { least: 4, most: 44 };
const COMPARED = { width: 104, height: 76 };

/** Drawings by week, and the first drawing beside the latest. */
export function Progress() {
  const { t } = useTranslation();
  const theme = useTheme();
  const count = useStored('artworks', countArtworks);
  const weeks = useStored('artworks', drawingsByWeek);
  const first = useStored('artworks', firstArtwork);
  const [latest] = useStored('artworks', newestArtworks, 1);
  const heightOf = (drawings: number) =>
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
                  height: heightOf(drawings),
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
          <Exhibit artwork={first} room={COMPARED} caption={t('museum.first')} />
          <Icon icon={ArrowRight} colour={theme.hint} />
          <Exhibit artwork={latest} room={COMPARED} caption={t('museum.latest')} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.xs, height: BAR.most },
  bar: { width: 10, borderRadius: SPACE.xs },
});
