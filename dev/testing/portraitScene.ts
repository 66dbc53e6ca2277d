import { range } from 'es-toolkit';
import type { Point } from '../../common/geometry';
import * as mesh from '../../server/src/imaging/photo/portrait/landmarks';
import { downsampleLine } from '../../server/src/imaging/raster/lines';
import { flattenPath } from '../../server/src/sketchbook/format/readSketch';
import { densify } from '../../server/src/sketchbook/strokes/regions';
import { WALL, type PhotoScene } from './photoScenes';

const LANDMARK_COUNT = 478;
const MIRROR = 'translate(400 0) scale(-1 1)';

const HAIR = '<ellipse cx="200" cy="130" rx="88" ry="90"/>';
const SHIRT = '<path d="M40 400 Q50 310 170 300 H230 Q350 310 360 400 Z"/>';
const SKIN =
  '<rect x="168" y="240" width="64" height="80" rx="20"/><ellipse cx="200" cy="180" rx="70" ry="95"/>';

/** A made-up face mesh that fits the painted head. Landmarks that a portrait does not use lie on the nose. */
function createLandmarks(): Point[] {
  const landmarks = range(LANDMARK_COUNT).map(() => ({ x: 200, y: 200 }));
  function spreadAlong(indices: number[], path: string, transform = '') {
    const points = downsampleLine(indices.length, densify(flattenPath(path, transform)[0], 0.5));
    for (const [place, index] of indices.entries()) landmarks[index] = points[place];
  }

  spreadAlong(mesh.BEARD.upperEdge, 'M132 200 Q200 230 268 200');
  spreadAlong(mesh.CHIN_AREA, 'M180 260 H220');
  spreadAlong(mesh.JAW, 'M133 152 A70 95 0 1 0 267 152');
  spreadAlong(mesh.FACE_OVAL.slice(mesh.JAW.length - 1), 'M267 152 C255 100 145 100 133 152');
  spreadAlong(mesh.NOSE.ridge, 'M200 152 V180');
  spreadAlong(mesh.NOSE.underside, 'M188 210 Q200 216 212 210');
  spreadAlong(mesh.LIPS.upperOuter, 'M176 236 Q200 224 224 236');
  spreadAlong(mesh.LIPS.upperInner, 'M176 236 Q200 240 224 236');
  spreadAlong(mesh.LIPS.lowerInner, 'M176 236 Q200 240 224 236');
  spreadAlong(mesh.LIPS.lowerOuter, 'M176 236 Q200 256 224 236');
  for (const [side, transform] of ['', MIRROR].entries()) {
    const eye = mesh.EYES[side];
    spreadAlong(eye.upperLid, 'M156 166 Q170 156 184 166', transform);
    spreadAlong(eye.lowerLid, 'M184 166 Q170 176 156 166', transform);
    spreadAlong(eye.crease, 'M156 161 Q170 151 184 161', transform);
    spreadAlong(eye.browTop, 'M150 148 Q168 138 188 145', transform);
    spreadAlong(eye.browBottom, 'M152 152 Q168 144 188 151', transform);
    spreadAlong(mesh.NOSE.sides[side], 'M193 166 L190 195', transform);
    spreadAlong(mesh.NOSE.wings[side], 'M186 198 Q178 208 188 213', transform);
  }
  spreadAlong(mesh.NOSE.whole, 'M183 206 Q200 224 217 206');
  const [leftEye, rightEye] = mesh.EYES;
  spreadAlong([leftEye.irisCentre, rightEye.irisCentre], 'M170 166 H230');
  return landmarks;
}

/** A painted head and shoulders, with what the models would find there. `marks` are painted on top. */
export const createPortrait = ({ skin = '#d9a47e', hair = HAIR, marks = '' } = {}): PhotoScene => ({
  shows: `${WALL}<g fill="#17120f">${hair}</g><g fill="#3a7bd0">${SHIRT}</g><g fill="${skin}">${SKIN}</g>${marks}`,
  subject: hair + SHIRT + SKIN,
  faces: [{ landmarks: createLandmarks(), score: 0.9 }],
  objects: [{ label: 'person', score: 0.8, box: { x: 40, y: 40, width: 320, height: 360 } }],
});
