import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { capitalise } from '../../common/languages';
import { layout } from '../../components/layout';
import { PillTabs } from '../../components/PillTabs';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/theme';
import { useContentSize } from '../../hooks/useContentSize';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useLanguage } from '../../hooks/useLanguage';
import { useDbQuery } from '../../hooks/useDbQuery';
import { listArtworks } from '../../services/storage/artworks';
import { ArtworkTile } from './ArtworkTile';
import { ProgressCard } from './ProgressCard';
import {
  PER_ROW,
  PERIODS,
  getPeriodStart,
  groupIntoRows,
  type Period,
  type WallRow,
} from './timeline';

const PAGE = 24;
/** A tile's height over its width. */
const TILE_ASPECT = 1.2;

/** Reads a page of artworks at a time and mounts only the rows near the screen. */
export function ArtworkList() {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<Period>('all');
  const [most, setMost] = useState(PAGE);
  const since = getPeriodStart(period);
  const artworks = useDbQuery('artworks', listArtworks, most, since);
  const rows = useMemo(() => groupIntoRows(artworks), [artworks]);

  return (
    <FlatList
      data={rows}
      keyExtractor={row => row.artworks[0].id}
      renderItem={({ item }) => <Row {...item} isAlone={artworks.length === 1} />}
      initialNumToRender={3}
      windowSize={3}
      onEndReached={() => setMost(artworks.length + PAGE)}
      contentContainerStyle={[layout.column, styles.wall]}
      ListHeaderComponent={
        <View style={layout.stack}>
          <PillTabs<Period>
            options={PERIODS}
            chosen={period}
            getLabel={option => t(`museum.${option}`)}
            onChoose={setPeriod}
          />
          <ProgressCard since={since} />
        </View>
      }
      ListEmptyComponent={
        <Text hint centred style={styles.row}>
          {t('museum.noneThen')}
        </Text>
      }
    />
  );
}

const Row = memo(function Row({ startsMonth, artworks, isAlone }: WallRow & { isAlone: boolean }) {
  const language = useLanguage();
  const formatMonth = useDateFormat('month');
  const content = useContentSize();
  const width = isAlone ? content.width : (content.width - SPACE.m) / PER_ROW;
  return (
    <View style={[layout.stack, styles.row]}>
      {startsMonth && (
        <Text variant="heading" role="heading">
          {capitalise(formatMonth(artworks[0].createdAt), language)}
        </Text>
      )}
      <View style={layout.columns}>
        {artworks.map(artwork => (
          <ArtworkTile
            key={artwork.id}
            artwork={artwork}
            room={{ width, height: isAlone ? width : width * TILE_ASPECT }}
          />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  wall: { paddingBottom: SPACE.xl },
  row: { paddingTop: SPACE.l },
});
