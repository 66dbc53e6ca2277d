import { once } from 'es-toolkit';
import sharp from 'sharp';
import { readImage } from '../raster/readImage';
import type { PhotoModels } from './photoModels';
import { tracePhoto } from './tracePhoto';

/** A furry animal with a face, a collar and a shaded side, so that it passes through most of the tracing. */
const PRACTICE_PHOTO = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="800">
  <filter id="fur">
    <feTurbulence baseFrequency="0.2"/><feColorMatrix type="saturate" values="0"/>
    <feComposite operator="atop" in2="SourceGraphic"/>
  </filter>
  <rect width="800" height="800" fill="linen"/>
  <g fill="chocolate" filter="url(#fur)">
    <path d="M250 60 L350 140 H450 L550 60 Q600 300 500 380 Q680 520 600 740 H200 Q120 520 300 380 Q200 300 250 60"/>
    <path d="M500 380 Q680 520 600 740 H480 Z" fill="saddlebrown"/>
  </g>
  <rect x="300" y="370" width="200" height="40" fill="royalblue"/>
  <circle cx="340" cy="220" r="16"/><circle cx="460" cy="220" r="16"/><circle cx="400" cy="295" r="20"/>
</svg>`;
const REQUEST = { level: 'adult', language: 'en', attempt: 0 } as const;

/** Node speeds code up only after it has run, so a practice photo takes the slow first runs. */
export async function warmUp({ cutOut, detect }: PhotoModels) {
  const png = await sharp(Buffer.from(PRACTICE_PHOTO)).png().toBuffer();
  const image = await readImage(png.toString('base64'));
  // The cut-out is quick after one run, and the rest after two.
  const models = { cutOut: once(cutOut), detect };
  await tracePhoto(image, models, REQUEST);
  return tracePhoto(image, models, REQUEST);
}
