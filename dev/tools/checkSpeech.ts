// npm run check:speech   speaks a sentence in each language with the real voice, and has Whisper hear it
import { LANGUAGES } from '../../common/languages';
import { buildTitle } from '../../server/src/language/idea/titles';
import { createPlainReading, readIdea } from '../../server/src/language/idea/readIdea';
import { locateModel } from '../../server/src/workers/modelFiles';
import { startRecogniser, startVoice } from '../../server/src/models/startModels';
import { readConfig } from '../../server/src/config';

const dir = readConfig(process.env).MODELS_DIR;
const speak = await startVoice(await locateModel('supertonic', dir));
const transcribe = await startRecogniser(
  await locateModel('whisper', dir),
  await locateModel('silero', dir),
);

let understood = 0;
for (const language of LANGUAGES) {
  const text = buildTitle(createPlainReading('fox', 'snow').idea, language);
  const heard = await transcribe(await speak({ text, language, rate: 1 }), language);
  const reading = readIdea(heard, language);
  const isFox = reading.kind === 'scene' && reading.idea.figures[0].subject === 'fox';
  understood += Number(isFox);
  console.log(`${isFox ? 'ok  ' : 'FAIL'} ${language}: said "${text}", heard "${heard}"`);
}
console.log(`${understood} passed, ${LANGUAGES.length - understood} failed`);
process.exit(understood === LANGUAGES.length ? 0 : 1);
