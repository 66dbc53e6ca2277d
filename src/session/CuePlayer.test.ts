import { CuePlayer } from './CuePlayer';
import { buildTimeline } from './timeline';

const SPEECH_MS = 1000;
const LINE = { d: 'M0 0L440 0', width: 9 };
const { steps } = buildTimeline(
  ['Head', 'Ears'].map((name, index) => ({
    instruction: name,
    strokes: Array(2 * index + 2).fill(LINE),
    newStrokeFrom: 2 * index,
    cues: [
      { text: `${name} 1`, strokeCount: 1 },
      { text: `${name} 2`, strokeCount: 1 },
    ],
  })),
);

function startPlayer(preferences = {}) {
  const said: string[] = [];
  const outputs = {
    speak(text: string) {
      said.push(text);
      return new Promise(resolve => setTimeout(resolve, SPEECH_MS));
    },
    prefetchSpeech: jest.fn(),
    stopSpeaking: jest.fn(),
    movePencil: jest.fn(),
    onStepChange: jest.fn(),
    onGuideDone: jest.fn(),
    getPreferences: () => ({ level: 'kid' as const, pace: 1, keepsGoing: false, ...preferences }),
  };
  const player = new CuePlayer(steps, 0, outputs);
  player.start();
  return { player, said, outputs };
}

const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);
const INTO_FIRST_CUE_MS = 3000;
const AGES_MS = 600_000;

beforeEach(() => jest.useFakeTimers());

test('says the step, then each cue, and stays on the step', async () => {
  const { said } = startPlayer();
  await pass(AGES_MS);
  expect(said).toEqual(['Head', 'Head 1', 'Head 2']);
});

test('waits for the learner after the pencil has drawn a cue', async () => {
  const { said } = startPlayer();
  const [introductionMs, pencilMs, learnerMs] = [2500, 2000, 5000];
  await pass(introductionMs + pencilMs + learnerMs - 1);
  expect(said.at(-1)).toBe('Head 1');
  await pass(1);
  expect(said.at(-1)).toBe('Head 2');
});

test('with "Keep going" it plays every step, and stops on the last', async () => {
  const { player, said } = startPlayer({ keepsGoing: true });
  await pass(AGES_MS);
  expect(said).toEqual(['Head', 'Head 1', 'Head 2', 'Ears', 'Ears 1', 'Ears 2']);
  expect(player.getState()).toMatchObject({ stepIndex: 1, phase: 'done' });
});

test.each([
  [{ level: 'toddler' }, 2750],
  [{ level: 'adult' }, 1375],
  [{ pace: 0.5 }, 4000],
])('with %o the pencil takes %i ms over a line', async (preferences, ms) => {
  const { outputs } = startPlayer(preferences);
  await pass(INTO_FIRST_CUE_MS);
  expect(outputs.movePencil).toHaveBeenLastCalledWith(60, 500, ms);
});

test("the next cue's voice is fetched while this one plays", async () => {
  const { outputs } = startPlayer();
  await pass(INTO_FIRST_CUE_MS);
  expect(outputs.prefetchSpeech).toHaveBeenCalledWith('Head 2');
});

test('a pause holds, and resuming says the same cue again', async () => {
  const { player, said } = startPlayer();
  await pass(INTO_FIRST_CUE_MS);
  player.pause();
  await pass(AGES_MS);
  player.resume();
  expect(said).toEqual(['Head', 'Head 1', 'Head 1']);
});

test('after an answer it goes on by itself', async () => {
  const { player, said } = startPlayer();
  player.interrupt();
  void player.endInterruption();
  await pass(AGES_MS);
  expect(said.at(-1)).toBe('Head 2');
});

test('a question does not end a pause', async () => {
  const { player, said } = startPlayer();
  player.pause();
  player.interrupt();
  void player.endInterruption();
  await pass(AGES_MS);
  expect(said).toEqual(['Head']);
});

test("turning the step drops the last one's cues", async () => {
  const { player, said } = startPlayer();
  player.playStep(1);
  await pass(AGES_MS);
  expect(said).toEqual(['Head', 'Ears', 'Ears 1', 'Ears 2']);
});
