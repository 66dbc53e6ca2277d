import { useEffect, useMemo, useState } from 'react';
import { Image } from 'react-native';
import type { Box } from '../../common/geometry';
import { CANVAS } from '../../common/guide';
import { fitInside } from '../../components/AspectFitBox';
import { measureLines } from '../../components/strokes/lines';
import { useServices } from '../../hooks/useServices';
import type { Drawing } from '../session/useDrawing';

const CANVAS_SIZE = { width: CANVAS, height: CANVAS };

/** The part of the canvas that the guide's lines cover, or its photo if it has no lines. */
export function usePictureBox({ guide, playback: { lines } }: Drawing): Box {
  const { files, logError } = useServices();
  const [photoSize, setPhotoSize] = useState(CANVAS_SIZE);
  const photoPath = lines.length === 0 ? guide.sourcePhotoPath : null;

  useEffect(() => {
    if (!photoPath) return;
    Image.getSize(
      files.getUri(photoPath),
      (width, height) => setPhotoSize({ width, height }),
      error => logError('measuring a photo', error),
    );
  }, [files, logError, photoPath]);

  return useMemo(() => {
    if (lines.length > 0) return measureLines(lines);
    const { width, height } = fitInside(CANVAS_SIZE, photoSize);
    return { x: (CANVAS - width) / 2, y: (CANVAS - height) / 2, width, height };
  }, [lines, photoSize]);
}
