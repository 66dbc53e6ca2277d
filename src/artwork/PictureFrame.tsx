import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Size } from '../../common/geometry';
import { fitInside } from '../../components/AspectFitBox';
import { layout } from '../../components/layout';
import { FRAMES, PAPER } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import { type Artwork, type Display, getShownImage } from '../../services/storage/artworks';
import { Moulding } from './Moulding';
import { Tape } from './Tape';

/** As shares of the room's shorter side. */
const MOULDING = 0.065;
const MAT = 0.035;
const TAPE_LENGTH = 0.28;

type Props = { uri?: string; display: Display; shape: Size; room: Size; onError?(): void };

/** A picture in its frame or tape, as large as fits the room, in its own proportions. */
export function PictureFrame({ uri, display, shape, room, onError }: Props) {
  const side = Math.min(room.width, room.height);
  const border = side * (display === 'tape' ? MAT : MOULDING + MAT);
  const picture = fitInside(
    { width: room.width - 2 * border, height: room.height - 2 * border },
    shape,
  );
  const image = uri ? (
    <Image source={{ uri }} resizeMethod="resize" onError={onError} style={picture} />
  ) : null;

  if (display === 'tape') {
    return (
      <View
        aria-hidden
        testID={display}
        style={[styles.hung, styles.taped, picture, { margin: border, direction: 'ltr' }]}
      >
        {image}
        <Tape corner="left" length={side * TAPE_LENGTH} />
        <Tape corner="right" length={side * TAPE_LENGTH} />
      </View>
    );
  }
  const outer = { width: picture.width + 2 * border, height: picture.height + 2 * border };
  return (
    <View aria-hidden testID={display} style={[layout.centred, styles.hung, outer]}>
      <View style={[styles.window, picture]}>{image}</View>
      <Moulding
        tones={FRAMES[display]}
        size={outer}
        thickness={side * MOULDING}
        isBeaded={display === 'frame_gold'}
      />
    </View>
  );
}

export function FramedArtwork({ artwork, room }: { artwork: Artwork; room: Size }) {
  const { files } = useServices();
  // A backup that ran out of room may have brought only one of an artwork's two pictures.
  const [missingPath, setMissingPath] = useState<string>();
  const chosen = getShownImage(artwork);
  const image =
    chosen.path === missingPath
      ? getShownImage({ ...artwork, showsScan: !artwork.showsScan })
      : chosen;
  return (
    <PictureFrame
      uri={files.getUri(image.path)}
      display={artwork.display}
      shape={image}
      room={room}
      onError={() => setMissingPath(chosen.path)}
    />
  );
}

const styles = StyleSheet.create({
  hung: { backgroundColor: FRAMES.mat, boxShadow: FRAMES.shadow, pointerEvents: 'none' },
  taped: { backgroundColor: PAPER.white, transform: [{ rotate: '1.5deg' }] },
  window: { boxShadow: FRAMES.matEdge },
});
