import { omit } from 'es-toolkit';
import type { Step } from '../../../../common/guide';
import type { Language } from '../../../../common/languages';
import { isChildLevel, type Level } from '../../../../common/levels';
import { buildDrawing } from '../../language/teaching/buildDrawing';
import type { RgbImage } from '../raster/readImage';
import { loadTexts, lookUp } from '../../language/text/texts';
import type { CutOut } from './cutOut';
import { detailFor, type Detail } from './detail';
import { cornersOf, isOutlined, isPatterned, isSheet, marksOnPage } from './paper';
import type { Plane } from '../raster/plane';
import { shadowsIn } from './shadows';
import { silhouetteIn } from './silhouette';
import { sketchOf } from './sketchOf';
import { closeUpOf } from './subject';
import { traceDrawing } from './traceDrawing';
import { traceSubject } from './traceSubject';
import type { Tracing } from './tracing';
import { coloursOf } from './view';

type Wanted = { level: Level; language: Language; attempt: number };

/** The steps that draw a photo's subject, or nothing when it has no clear one. */
export async function tracePhoto(
  image: RgbImage,
  cutOut: CutOut,
  { level, language, attempt }: Wanted,
): Promise<Step[] | undefined> {
  const tracing = tracingOf(image, await cutOut(image), detailFor(level, attempt));
  if (!tracing) return undefined;

  const isShaded = tracing.source === 'thing' && !isChildLevel(level);
  // A photo has its own `shade` sentence: the general one says where the light comes from.
  const sentences = {
    ...loadTexts(language, 'steps'),
    ...omit(loadTexts(language, 'photo'), ['titles', 'portraitChild', 'portraitOlder']),
  };
  const { steps } = buildDrawing(sketchOf(tracing, level), {
    level,
    language,
    getSentence: key => lookUp(sentences, key),
    getTone: isShaded ? shadowsIn(tracing.lightness, tracing.mask) : undefined,
  });
  return steps;
}

function tracingOf(image: RgbImage, cut: Plane, detail: Detail): Tracing | undefined {
  const colours = coloursOf(image);
  const [lightness] = colours;
  const silhouette = silhouetteIn(cut, image);

  // The model cuts out a sheet of paper, and not the drawing on it.
  if (silhouette && isSheet(silhouette.edge)) {
    const marks = marksOnPage(lightness, silhouette.edge);
    if (marks) return traceDrawing(marks, detail);
  }
  // Where paper fills the photo, it cuts out one figure or nothing.
  if (silhouette ? isOutlined(lightness, silhouette.edge) : !isPatterned(lightness)) {
    const marks = marksOnPage(lightness, cornersOf(image));
    const drawing = marks && traceDrawing(marks, detail);
    if (drawing) return drawing;
  }
  const subject = silhouette && closeUpOf(colours, silhouette);
  return subject && traceSubject(subject, detail);
}
