import type Sound from 'react-native-nitro-sound';
import type { Speaker } from '../Services';
import { waitForAbort } from '../waitForAbort';

type Player = Pick<
  typeof Sound,
  | 'startPlayer'
  | 'stopPlayer'
  | 'setSubscriptionDuration'
  | 'addPlayBackListener'
  | 'removePlayBackListener'
  | 'addPlaybackEndListener'
  | 'removePlaybackEndListener'
>;
type SpeechFile = {
  path: string;
  write(wav: Uint8Array): Promise<unknown>;
  remove(): Promise<void>;
};

const POSITION_EVERY_SECONDS = 0.08;
export const START_WITHIN_MS = 5000;
/** No end event follows a phone call or a player error. The position just stops moving. */
export const STALLED_MS = 1500;
/** iOS reports the end up to this early, and stopping then would clip the last word. */
export const TAIL_MS = 100;

export function createSpeaker(player: Player, file: SpeechFile): Speaker {
  return {
    async play(wav, signal) {
      try {
        await file.write(wav);
        if (signal.aborted) return;
        const silence = waitForSilence(player);
        const hasStarted = await Promise.race([
          player.startPlayer(file.path).then(() => true),
          silence.then(() => false),
        ]);
        if (!hasStarted) throw new Error('The sound did not start');
        await Promise.race([silence, waitForAbort(signal)]);
      } finally {
        player.removePlayBackListener();
        player.removePlaybackEndListener();
        await player.stopPlayer().finally(file.remove);
      }
    },
  };
}

/** Resolves when the sound ends, stalls or fails to start in time. */
function waitForSilence(player: Player) {
  return new Promise<void>(resolve => {
    let timer = setTimeout(resolve, START_WITHIN_MS);
    function resolveAfter(ms: number) {
      clearTimeout(timer);
      timer = setTimeout(resolve, ms);
    }

    let position = 0;
    player.setSubscriptionDuration(POSITION_EVERY_SECONDS);
    player.addPlayBackListener(({ currentPosition }) => {
      if (currentPosition > position) resolveAfter(STALLED_MS);
      position = currentPosition;
    });
    player.addPlaybackEndListener(() => resolveAfter(TAIL_MS));
  });
}
