import { decoder as mp4Decoder } from '@audio/decode-mp4';
import { decoder as wavDecoder, type AudioData } from '@audio/decode-wav';
import { decoder as webmDecoder } from '@audio/decode-webm';
import { meanBy, sumBy } from 'es-toolkit';
import { fileTypeFromBuffer } from 'file-type';
import { parseBuffer } from 'music-metadata';
import sherpa from 'sherpa-onnx-node';
import { LIMITS } from '../../../common/api';
import { clamp } from '../../../common/geometry';
import { Failure } from '../Failure';

export const SAMPLE_RATE = 16_000;
/** Less than this holds no word, and no audio at all crashes the recogniser. */
const SHORTEST_SECONDS = 0.2;
const RECORDING_RATES = { min: 8_000, max: 192_000 };
const MOST_CHANNELS = 8;
const CHUNK_BYTES = 32_768;

/** A recording as mono samples at the rate that the speech models take. */
export async function readAudio(bytes: Uint8Array): Promise<Float32Array> {
  const pieces = await decode(bytes).catch(error => {
    throw error instanceof Failure
      ? error
      : new Failure('malformed', 'errors:audioCorrupt', { cause: error });
  });
  if (measureSeconds(pieces) < SHORTEST_SECONDS)
    throw new Failure('malformed', 'errors:audioShort');

  const { sampleRate } = pieces[0];
  if (sampleRate < RECORDING_RATES.min || sampleRate > RECORDING_RATES.max) {
    throw new Failure('malformed', 'errors:audioCorrupt');
  }
  // A float WAV can hold NaN and infinities, which abort the recogniser.
  const mono = Float32Array.from(pieces.flatMap(mixToMono), sample => clamp(sample || 0, -1, 1));
  return new sherpa.LinearResampler(sampleRate, SAMPLE_RATE).flush(mono);
}

/** Decodes piece by piece, since a small file that states no length can hold hours. */
async function decode(bytes: Uint8Array): Promise<AudioData[]> {
  const decoder = await createDecoder(bytes);
  try {
    const pieces: AudioData[] = [];
    function keep(piece: AudioData) {
      if (piece.channelData[0]?.length > 0) pieces.push(piece);
    }
    for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
      keep(await decoder.decode(bytes.subarray(start, start + CHUNK_BYTES)));
      refuseIfLong(measureSeconds(pieces));
    }
    keep(await decoder.flush());
    return pieces;
  } finally {
    decoder.free();
  }
}

async function createDecoder(bytes: Uint8Array) {
  switch ((await fileTypeFromBuffer(bytes))?.ext) {
    case 'wav':
      await checkHeader(bytes);
      return wavDecoder();
    case 'webm':
      return webmDecoder();
    case 'm4a':
    case 'mp4':
      // Phones write an MP4's index last, and then it all decodes in one piece.
      await checkHeader(bytes);
      return mp4Decoder();
    default:
      throw new Failure('malformed', 'errors:audioFormat');
  }
}

async function checkHeader(bytes: Uint8Array) {
  const { duration = 0, numberOfChannels = 1 } = (await parseBuffer(bytes)).format;
  if (numberOfChannels > MOST_CHANNELS) throw new Failure('malformed', 'errors:audioCorrupt');
  refuseIfLong(duration);
}

function refuseIfLong(seconds: number) {
  if (seconds > LIMITS.audioSeconds) throw new Failure('too_large', 'errors:audioLong');
}

const measureSeconds = (pieces: AudioData[]) =>
  sumBy(pieces, piece => piece.channelData[0].length / piece.sampleRate);

const mixToMono = ({ channelData }: AudioData) =>
  Array.from(channelData[0], (_, i) => meanBy(channelData, channel => channel[i]));
