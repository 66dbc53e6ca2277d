// npm run check:speech   speaks a sentence in each language with the real voice, and has Whisper hear it
import { LANGUAGES } from '../../common/languages';
import { titleOf } from '../../server/src/guide/titles';
import { plainReadingOf, readIdea } from '../../server/src/idea/readIdea';
import { folderOf } from '../../server/src/models/modelFiles';
import { startRecogniser, startVoice } from '../../server/src/models/startModels';
import { readSettings } from '../../server/src/settings';
import { wavOf } from '../../server/src/speak/wav';

const dir = readSettings(process.env).MODELS_DIR;
const speak = await startVoice(await folderOf('supertonic', dir));
const transcribe = await startRecogniser(
  await folderOf('whisper', dir),
  await folderOf('silero', dir),
);

let understood = 0;
for (const language of LANGUAGES) {
  const text = titleOf(plainReadingOf('fox', 'snow').idea, language);
  const heard = await transcribe(await wavOf(await speak({ text, language, rate: 1 })), language);
  const reading = readIdea(heard, language);
  const isFox = typeof reading === 'object' && reading.idea.main.subject === 'fox';
  understood += Number(isFox);
  console.log(`${isFox ? 'ok  ' : 'FAIL'} ${language}: said "${text}", heard "${heard}"`);
}
console.log(`${understood} passed, ${LANGUAGES.length - understood} failed`);
process.exit(understood === LANGUAGES.length ? 0 : 1);
