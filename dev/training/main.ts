// npm run train   learns every language's classifiers from the examples in this folder
import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { LANGUAGES } from '../../common/languages';
import {
  locateTrainedFile,
  type TrainedFile,
} from '../../server/src/language/classifier/trainedFiles';
import { hashExamples } from './examples';
import { listDrawingStems, trainRemarks } from './trainRemarks';
import { trainSafety } from './trainSafety';

const getSafetyClassifier = trainSafety();

for (const language of LANGUAGES) {
  const trained: TrainedFile = {
    fingerprint: hashExamples(language),
    remarks: trainRemarks(language),
    safety: getSafetyClassifier(language),
    drawingStems: listDrawingStems(language),
  };
  const bytes = gzipSync(JSON.stringify(trained));
  writeFileSync(locateTrainedFile(language), bytes);
  console.log(`${language}: ${Math.ceil(bytes.length / 1000)} kB`);
}
