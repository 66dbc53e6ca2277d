import type { Box, Size } from '../../../../common/geometry';
import { cv, withMats, type Mat, type Own } from './openCv';
import type { Plane } from './plane';

/** A Gaussian kernel reaches this many sigmas each way. */
const KERNEL_SIGMAS = 2.5;
/** Shrinking by more than this factor would alias, so it is preceded by a blur. */
const MAX_UNBLURRED_SHRINK = 1.2;
/** That blur has one pixel of sigma for a shrink by this factor. */
const SHRINK_PER_SIGMA = 3;

/** Runs an OpenCV filter on a copy of the plane, so that no other stage holds a Mat. */
function applyFilter(plane: Plane, type: number, filter: (from: Mat, to: Mat, own: Own) => void) {
  return withMats((own): Plane => {
    const from = own(cv.matFromArray(plane.height, plane.width, cv.CV_32F, plane.data));
    const to = own(new cv.Mat());
    from.convertTo(from, type);
    filter(from, to, own);
    to.convertTo(to, cv.CV_32F);
    return { data: to.data32F.slice(), width: to.cols, height: to.rows };
  });
}

/** Multiplies each value by `gain`, and then adds `offset`. */
export const scaleValues = (plane: Plane, gain: number, offset = 0) =>
  applyFilter(plane, cv.CV_32F, (from, to) => from.convertTo(to, cv.CV_32F, gain, offset));

export function gaussianBlur(plane: Plane, sigma: number) {
  const side = 2 * Math.ceil(KERNEL_SIGMAS * sigma) + 1;
  return applyFilter(plane, cv.CV_32F, (from, to) =>
    cv.GaussianBlur(from, to, new cv.Size(side, side), sigma),
  );
}

/** Wipes out fur and grain, and keeps edges sharp. For values from 0 to 255. */
export const medianBlur = (plane: Plane, radius: number) =>
  applyFilter(plane, cv.CV_8U, (from, to) => cv.medianBlur(from, to, 2 * Math.floor(radius) + 1));

const createMorphology = (operation: number) => (plane: Plane, radius: number) =>
  applyFilter(plane, cv.CV_32F, (from, to, own) => {
    const square = own(cv.Mat.ones(2 * radius + 1, 2 * radius + 1, cv.CV_8U));
    cv.morphologyEx(from, to, operation, square);
  });

/** Fills in what is low and narrower than twice the radius. */
export const morphClose = createMorphology(cv.MORPH_CLOSE);
/** Takes away what is high and narrower than twice the radius. */
export const morphOpen = createMorphology(cv.MORPH_OPEN);
export const dilate = createMorphology(cv.MORPH_DILATE);

/** How far each pixel of a mask is from the nearest one outside it. */
export const distanceTransform = (mask: Plane) =>
  applyFilter(mask, cv.CV_8U, (from, to) =>
    cv.distanceTransform(from, to, cv.DIST_L2, cv.DIST_MASK_5),
  );

export const resizePlane = (plane: Plane, { width, height }: Size) =>
  applyFilter(plane, cv.CV_32F, (from, to) => {
    const method = width < plane.width ? cv.INTER_AREA : cv.INTER_LINEAR;
    cv.resize(from, to, new cv.Size(width, height), 0, 0, method);
  });

/** A wide filter gives much the same on a half-size copy, in a fraction of the time. */
export function filterAtHalfSize(
  filter: (plane: Plane, sizePx: number) => Plane,
  plane: Plane,
  sizePx: number,
) {
  const half = resizePlane(plane, { width: plane.width / 2, height: plane.height / 2 });
  return resizePlane(filter(half, sizePx / 2), plane);
}

/** A box of the plane, stretched to a size. Where the box overhangs, the edge repeats. */
export function cropPlane(plane: Plane, box: Box, { width, height }: Size) {
  const [stepX, stepY] = [box.width / width, box.height / height];
  const softened =
    stepX > MAX_UNBLURRED_SHRINK ? gaussianBlur(plane, stepX / SHRINK_PER_SIGMA) : plane;
  return applyFilter(softened, cv.CV_32F, (from, to, own) => {
    const toSource = own(cv.matFromArray(2, 3, cv.CV_64F, [stepX, 0, box.x, 0, stepY, box.y]));
    const flags = cv.INTER_LINEAR | cv.WARP_INVERSE_MAP;
    cv.warpAffine(from, to, toSource, new cv.Size(width, height), flags, cv.BORDER_REPLICATE);
  });
}
