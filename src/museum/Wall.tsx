import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { capitalised } from '../../common/languages';
import { layout } from '../../components/layout';
import { Pills } from '../../components/Pills';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/theme';
import { useColumn } from '../../hooks/useColumn';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useLanguage } from '../../hooks/useLanguage';
import { useStored } from '../../hooks/useStored';
import { newestArtworks } from '../../services/storage/artworks';
import { Exhibit } from './Exhibit';
import { Progress } from './Progress';
import { PER_ROW, PERIODS, startOf, wallRowsOf, type Period, type WallRow } from './timeline';

const PAGE = 24;

/** Reads a page of artworks at a time and mounts only the rows near the screen. */
export function Wall() {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<Period>('all');
  const [most, setMost] = useState(PAGE);
  const artworks = useStored('artworks', newestArtworks, most, startOf(period));
  const rows = useMemo(() => wallRowsOf(artworks), [artworks]);

  return (
    <FlatList
      data={rows}
      keyExtractor={row => row.artworks[0].id}
      renderItem={({ item }) => <Row {...item} />}
      initialNumToRender={3}
      windowSize={3}
      onEndReached={() => setMost(artworks.length + PAGE)}
      contentContainerStyle={[layout.column, styles.wall]}
      ListHeaderComponent={
        <View style={layout.stack}>
          <Pills<Period>
            options={PERIODS}
            chosen={period}
            labelOf={option => t(`museum.${option}`)}
            onChoose={setPeriod}
          />
          <Progress />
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

const Row = memo(function Row({ startsMonth, artworks }: WallRow) {
  const language = useLanguage();
  const formatMonth = useDateFormat('month');
  const width = (useColumn().width - SPACE.m) / PER_ROW;
  return (
    <View style={[layout.stack, styles.row]}>
      {startsMonth && (
        <Text variant="heading" role="heading">
          {capitalised(formatMonth(artworks[0].createdAt), language)}
        </Text>
      )}
      <View style={layout.columns}>
        {artworks.map(artwork => (
          <Exhibit key={artwork.id} artwork={artwork} room={{ width, height: width * 1.2 }} />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  wall: { paddingBottom: SPACE.xl },
  row: { paddingTop: SPACE.l },
});
