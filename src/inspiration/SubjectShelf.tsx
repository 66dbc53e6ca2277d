import { StyleSheet, View } from 'react-native';
import type { Level } from '../../common/levels';
import { HorizontalList } from '../../components/HorizontalScrollRow';
import { PictureTile } from '../../components/PictureTile';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import type { SubjectTheme } from './useSubjectThemes';

const TILE_WIDTH = 104;

type Props = {
  theme: SubjectTheme;
  level: Level;
  disabled: boolean;
  onChoose(title: string): void;
};

/** One theme's subjects in a row. Only the pictures near the screen are loaded. */
export function SubjectShelf({ theme, level, disabled, onChoose }: Props) {
  const { backend } = useServices();
  return (
    <View style={styles.shelf}>
      <Text variant="heading" role="heading">
        {theme.title}
      </Text>
      <HorizontalList
        data={theme.subjects}
        initialNumToRender={4}
        renderItem={({ item: { id, title }, index }) => (
          <PictureTile
            source={{ uri: backend.pictureUrl(id, level) }}
            level={level}
            index={index}
            title={title}
            width={TILE_WIDTH}
            disabled={disabled}
            onPress={() => onChoose(title)}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: { gap: SPACE.s, paddingTop: SPACE.l },
});
