const JPEG_START = 0xffd8;
const EXIF_SEGMENT = 0xffe1;
const EXIF_IN_ASCII = 0x45786966;
const MARKER_BYTES = 2;
/** The marker, the segment's length and "Exif" with two zeros. */
const EXIF_HEADER_BYTES = 10;
const LITTLE_ENDIAN = 0x4949;
const ENTRY_BYTES = 12;
const ORIENTATION_TAG = 0x0112;

/** Turn clockwise first, then mirror. */
export type Correction = { degrees: number; mirror: boolean };

const NONE: Correction = { degrees: 0, mirror: false };
const BY_ORIENTATION: Partial<Record<number, Correction>> = {
  2: { degrees: 0, mirror: true },
  3: { degrees: 180, mirror: false },
  4: { degrees: 180, mirror: true },
  5: { degrees: 90, mirror: true },
  6: { degrees: 90, mirror: false },
  7: { degrees: 270, mirror: true },
  8: { degrees: 270, mirror: false },
};

/** What sets a JPEG's stored pixels upright. Any other file, or a damaged one, needs nothing. */
export function readOrientationFix(file: ArrayBuffer): Correction {
  try {
    const exif = findExifSegment(new DataView(file));
    return (exif && readOrientationTag(exif)) ?? NONE;
  } catch (error) {
    // DataView throws when a length points past the end of the file.
    if (error instanceof RangeError) return NONE;
    throw error;
  }
}

function findExifSegment(jpeg: DataView) {
  if (jpeg.getUint16(0) !== JPEG_START) return undefined;
  let segment = MARKER_BYTES;
  while (jpeg.getUint8(segment) === 0xff) {
    if (jpeg.getUint16(segment) === EXIF_SEGMENT && jpeg.getUint32(segment + 4) === EXIF_IN_ASCII) {
      return new DataView(jpeg.buffer, segment + EXIF_HEADER_BYTES);
    }
    segment += MARKER_BYTES + jpeg.getUint16(segment + MARKER_BYTES);
  }
  return undefined;
}

function readOrientationTag(exif: DataView) {
  const isLittleEndian = exif.getUint16(0) === LITTLE_ENDIAN;
  const readUint16 = (offset: number) => exif.getUint16(offset, isLittleEndian);
  // The directory is a count, then the entries. Each is a tag, a type, a count and the value.
  const directory = exif.getUint32(4, isLittleEndian);
  for (let index = 0; index < readUint16(directory); index++) {
    const entry = directory + 2 + index * ENTRY_BYTES;
    if (readUint16(entry) === ORIENTATION_TAG) return BY_ORIENTATION[readUint16(entry + 8)];
  }
  return undefined;
}
