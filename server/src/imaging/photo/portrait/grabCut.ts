import { range } from 'es-toolkit';
import { scalePoint, type Point } from '../../../../../common/geometry';
import { resizePlane } from '../../raster/filters';
import { cv, withMats } from '../../raster/openCv';
import { createBlankPlane, createPlane, indexToPoint, type Plane } from '../../raster/plane';
import { smoothMask } from '../masks';
import { VIEW, type LabImage } from '../view';

/** What is known of a pixel beforehand. */
export type Hint = 'in' | 'probablyIn' | 'probablyOut' | 'out';

const CLASS_BY_HINT: Record<Hint, number> = {
  in: cv.GC_FGD,
  probablyIn: cv.GC_PR_FGD,
  probablyOut: cv.GC_PR_BGD,
  out: cv.GC_BGD,
};
/** GrabCut is slow, so it runs on a small copy of the view. */
const GRID = { width: 125, height: 125 };
const ITERATIONS = 2;
const SMOOTHING_SIGMA_PX = 4;

/** The mask of the area whose colours are like those hinted to be in, by OpenCV's GrabCut. */
export function grabCut(lab: LabImage, getHint: (point: Point) => Hint): Plane {
  const channels = [lab.lightness, ...lab.hues].map(plane => resizePlane(plane, GRID));
  const hints = range(GRID.width * GRID.height).map(pixel => {
    const { x, y } = indexToPoint(GRID, pixel);
    return getHint(scalePoint({ x: x + 0.5, y: y + 0.5 }, VIEW.width / GRID.width));
  });
  // OpenCV throws when it has no sample of the area's colours.
  if (!hints.includes('in')) return createBlankPlane(VIEW);
  const colours = hints.flatMap((_, pixel) => channels.map(channel => channel.data[pixel]));

  const classes = withMats(own => {
    const image = own(cv.matFromArray(GRID.height, GRID.width, cv.CV_8UC3, colours));
    const mask = own(
      cv.matFromArray(
        GRID.height,
        GRID.width,
        cv.CV_8U,
        hints.map(hint => CLASS_BY_HINT[hint]),
      ),
    );
    // It starts from random clusters of colour, and the same photo must give the same guide.
    cv.setRNGSeed(1);
    cv.grabCut(
      image,
      mask,
      new cv.Rect(),
      own(new cv.Mat()),
      own(new cv.Mat()),
      ITERATIONS,
      cv.GC_INIT_WITH_MASK,
    );
    return mask.data.slice();
  });
  const area = createPlane(GRID, pixel =>
    Number(classes[pixel] === cv.GC_FGD || classes[pixel] === cv.GC_PR_FGD),
  );
  return smoothMask(resizePlane(area, VIEW), SMOOTHING_SIGMA_PX);
}
