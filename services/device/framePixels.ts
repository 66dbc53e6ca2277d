import type { Frame } from 'react-native-vision-camera';
import type { Pixels } from '../../common/paper/pixels';
import { CAMERA_FRAME } from '../camera';

const FOUR_BYTE_FORMATS = ['rgb-bgra-8-bit', 'rgb-rgba-8-bit'];
/** In frame widths. A frame of another shape shows another view than the preview does. */
const HEIGHT_TOLERANCE = 0.01;

export type ReadableFrame = Pick<
  Frame,
  'width' | 'height' | 'bytesPerRow' | 'pixelFormat' | 'getPixelBuffer'
>;

/** A view of the frame's own memory, which is safe to read only until the frame is disposed. */
export function readFramePixels(frame: ReadableFrame): Pixels {
  'worklet';
  const { width, height, bytesPerRow, pixelFormat } = frame;
  const hasPreviewShape = Math.abs(height / width - CAMERA_FRAME.height) <= HEIGHT_TOLERANCE;
  if (!hasPreviewShape || !FOUR_BYTE_FORMATS.includes(pixelFormat)) {
    throw new Error(`Cannot read a ${width} by ${height} frame of ${pixelFormat}`);
  }
  return { data: new Uint8Array(frame.getPixelBuffer()), width, height, bytesPerRow, channels: 4 };
}
