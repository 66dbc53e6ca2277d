import { fromByteArray, toByteArray } from 'base64-js';
import BlobUtil from 'react-native-blob-util';
import Sound, {
  AudioEncoderAndroidType,
  AudioSourceAndroidType,
  OutputFormatAndroidType,
  type AudioSet,
} from 'react-native-nitro-sound';
import { RECORDING_PATH, removeIfThere, SPEECH_PATH } from './files';
import { createMicrophone } from './microphone';
import { createSpeaker } from './speaker';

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

// Recording and playing must not overlap: they share one native object.

export const microphone = createMicrophone(Sound, {
  path: RECORDING_PATH,
  format: MONO_AAC,
  read: async () =>
    new Uint8Array(toByteArray(await BlobUtil.fs.readFile(RECORDING_PATH, 'base64'))),
  remove: () => removeIfThere(RECORDING_PATH),
});

export const speaker = createSpeaker(Sound, {
  path: SPEECH_PATH,
  write: wav => BlobUtil.fs.writeFile(SPEECH_PATH, fromByteArray(wav), 'base64'),
  remove: () => removeIfThere(SPEECH_PATH),
});
