import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import Share from 'react-native-share';
import { LIMITS } from '../../common/api';
import type { Photos } from '../Services';
import { readOrientationFix } from './exif';
import { removePickerCopies, copyForSharing } from './files';
import { encodePhoto } from './images';

async function decodeUpright(base64: string) {
  const { buffer } = new Uint8Array(toByteArray(base64));
  // The decoder reads the format and the size from the bytes.
  const image = await Images.loadFromEncodedImageDataAsync({
    buffer,
    imageFormat: 'jpg',
    width: 0,
    height: 0,
  });
  if (Platform.OS === 'ios') return image;

  // Android's decoder ignores the EXIF orientation.
  const { degrees, mirror } = readOrientationFix(buffer);
  const turned = degrees === 0 ? image : await image.rotateAsync(degrees);
  return mirror ? turned.mirrorHorizontallyAsync() : turned;
}

export const photos: Photos = {
  async pickFromLibrary() {
    const { assets, didCancel, errorCode } = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: LIMITS.photoEdge,
      maxHeight: LIMITS.photoEdge,
      assetRepresentationMode: 'compatible',
      includeBase64: true,
    });
    await removePickerCopies();
    if (didCancel) return undefined;
    const base64 = assets?.[0]?.base64;
    if (!base64) throw new Error(`The photo could not be picked: ${errorCode}`);
    return encodePhoto(await decodeUpright(base64));
  },
  async fromJpeg(base64) {
    const { width, height } = await decodeUpright(base64);
    return { base64, width, height };
  },
  async share(path) {
    await Share.open({ url: await copyForSharing(path), type: 'image/jpeg', failOnCancel: false });
  },

  async turnClockwise({ base64 }) {
    const image = await decodeUpright(base64);
    return encodePhoto(await image.rotateAsync(90));
  },
};
