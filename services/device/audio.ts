import { fromByteArray, toByteArray } from 'base64-js';
import BlobUtil from 'react-native-blob-util';
import Sound, {
  AudioEncoderAndroidType,
  AudioSourceAndroidType,
  OutputFormatAndroidType,
  type AudioSet,
} from 'react-native-nitro-sound';
import { clamp } from '../../common/geometry';
import type { Microphone, Speaker } from '../Services';
import { waitForAbort } from '../waitForAbort';
import { RECORDING_PATH, removeIfThere, SPEECH_PATH } from './files';

const MONO_AAC: AudioSet = {
  AudioSourceAndroid: AudioSourceAndroidType.VOICE_RECOGNITION,
  OutputFormatAndroid: OutputFormatAndroidType.MPEG_4,
  AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 64_000,
  AVFormatIDKeyIOS: 'aac',
  AVNumberOfChannelsKeyIOS: 1,
  AVSampleRateKeyIOS: 44_100,
};
const REPORT_EVERY_SECONDS = 0.08;
const SILENCE_DECIBELS = -50;
/** No end event follows a phone call or a player error. The position just stops moving. */
const STALLED_MS = 1500;
const START_WITHIN_MS = 5000;
/** iOS reports the end up to this early, and stopping then would clip the last word. */
const TAIL_MS = 100;

async function record(until: AbortSignal, onLevel: (level: number) => void) {
  Sound.setSubscriptionDuration(REPORT_EVERY_SECONDS);
  Sound.addRecordBackListener(({ currentMetering = SILENCE_DECIBELS }) =>
    onLevel(clamp(1 - currentMetering / SILENCE_DECIBELS, 0, 1)),
  );
  try {
    await Sound.startRecorder(RECORDING_PATH, MONO_AAC, true);
    await waitForAbort(until);
    await Sound.stopRecorder();
    return new Uint8Array(toByteArray(await BlobUtil.fs.readFile(RECORDING_PATH, 'base64')));
  } catch (error) {
    // Android rejects a very short take, and goes on metering until it is stopped once more.
    await Sound.stopRecorder();
    throw error;
  } finally {
    Sound.removeRecordBackListener();
    await removeIfThere(RECORDING_PATH);
  }
}

async function play(wav: Uint8Array, signal: AbortSignal) {
  try {
    await BlobUtil.fs.writeFile(SPEECH_PATH, fromByteArray(wav), 'base64');
    if (signal.aborted) return;
    const silent = whenSilent();
    const started = Sound.startPlayer(SPEECH_PATH).then(() => true);
    if (!(await Promise.race([started, silent]))) throw new Error('The sound did not start');
    await Promise.race([silent, waitForAbort(signal)]);
  } finally {
    Sound.removePlayBackListener();
    Sound.removePlaybackEndListener();
    await Sound.stopPlayer().finally(() => removeIfThere(SPEECH_PATH));
  }
}

/** Resolves when the sound ends, stalls or fails to start in time. */
function whenSilent() {
  return new Promise<void>(resolve => {
    let timer = setTimeout(resolve, START_WITHIN_MS);
    function resolveIn(milliseconds: number) {
      clearTimeout(timer);
      timer = setTimeout(resolve, milliseconds);
    }

    let position = 0;
    Sound.setSubscriptionDuration(REPORT_EVERY_SECONDS);
    Sound.addPlayBackListener(({ currentPosition }) => {
      if (currentPosition > position) resolveIn(STALLED_MS);
      position = currentPosition;
    });
    Sound.addPlaybackEndListener(() => resolveIn(TAIL_MS));
  });
}

// Calls must not overlap: they share one native object, and a file each.
export const microphone: Microphone = { record };
export const speaker: Speaker = { play };
