import { Image, type ImageSourcePropType, StyleSheet, View } from 'react-native';
import { type Level, isChildLevel } from '../common/levels';
import { PAPER, RADIUS, SPACE } from '../constants/theme';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

type PictureProps = {
  source: ImageSourcePropType;
  level: Level;
  /** Its place in its row, which picks its tint. */ index: number;
};
type Props = PictureProps & { title: string; width: number; disabled?: boolean; onPress(): void };

/** A thumbnail on a square of tinted paper. The older levels' pencil drawings lie on plain ivory. */
export function TintedPicture({ source, level, index }: PictureProps) {
  const tint = isChildLevel(level) ? PAPER.tints[index % PAPER.tints.length] : PAPER.ivory;
  return (
    <View aria-hidden style={[layout.centred, styles.paper, { backgroundColor: tint }]}>
      <Image source={source} resizeMode="contain" style={styles.picture} />
    </View>
  );
}

/** A picture to tap, with its name below. */
export function PictureTile({ title, width, disabled, onPress, ...picture }: Props) {
  return (
    <Touchable label={title} disabled={disabled} onPress={onPress} style={[styles.tile, { width }]}>
      <TintedPicture {...picture} />
      <Text variant="caption" numberOfLines={2} adjustsFontSizeToFit>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: SPACE.xs },
  paper: { aspectRatio: 1, borderRadius: RADIUS.card, pointerEvents: 'none' },
  picture: { width: '88%', height: '88%' },
});
