import type { AudioSet, default as Sound } from 'react-native-nitro-sound';
import { clamp } from '../../common/geometry';
import type { Microphone } from '../Services';
import { waitForAbort } from '../waitForAbort';

type Recorder = Pick<
  typeof Sound,
  | 'startRecorder'
  | 'stopRecorder'
  | 'setSubscriptionDuration'
  | 'addRecordBackListener'
  | 'removeRecordBackListener'
>;
type RecordingFile = {
  path: string;
  format: AudioSet;
  read(): Promise<Uint8Array<ArrayBuffer>>;
  remove(): Promise<void>;
};

const LEVEL_EVERY_SECONDS = 0.08;
const SILENCE_DECIBELS = -50;
const WITH_METERING = true;

export function createMicrophone(recorder: Recorder, file: RecordingFile): Microphone {
  return {
    async record(until, onLevel) {
      recorder.setSubscriptionDuration(LEVEL_EVERY_SECONDS);
      recorder.addRecordBackListener(({ currentMetering = SILENCE_DECIBELS }) =>
        onLevel(clamp(1 - currentMetering / SILENCE_DECIBELS, 0, 1)),
      );
      try {
        await recorder.startRecorder(file.path, file.format, WITH_METERING);
        await waitForAbort(until);
        await recorder.stopRecorder();
        return await file.read();
      } catch (error) {
        // Android rejects a very short take, and goes on metering until it is stopped once more.
        await recorder.stopRecorder();
        throw error;
      } finally {
        recorder.removeRecordBackListener();
        await file.remove();
      }
    },
  };
}
