import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { memoize } from 'es-toolkit';
import type { Language } from '../../../../common/languages';
import type { Classifier } from './classify';

export type StoredClassifier = Omit<Classifier, 'rows'> & { features: string[] };

/** What `npm run train` learns from one language's examples. */
export type TrainedFile = {
  /** A hash of the examples, by which a test finds a file that is out of date. */
  fingerprint: string;
  remarks: StoredClassifier;
  safety: StoredClassifier;
  /** The stems of all the words in talk of drawing. */
  drawingStems: string[];
};

export const locateTrainedFile = (language: Language) =>
  new URL(`../../../classifiers/${language}.json.gz`, import.meta.url);

export const loadTrained = memoize((language: Language) => {
  const json = gunzipSync(readFileSync(locateTrainedFile(language))).toString();
  const { fingerprint, remarks, safety, drawingStems }: TrainedFile = JSON.parse(json);
  return {
    fingerprint,
    remarks: indexFeatures(remarks),
    safety: indexFeatures(safety),
    drawingStems: new Set(drawingStems),
  };
});

export const indexFeatures = ({ features, ...numbers }: StoredClassifier): Classifier => ({
  ...numbers,
  rows: new Map(features.map((feature, row) => [feature, row])),
});
