import { Mutex } from 'es-toolkit';
import { useState } from 'react';
import { CommonResolutions, useFrameOutput, type Frame } from 'react-native-vision-camera';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';
import { trackSheet, type SheetTracker } from '../../common/paper/trackSheet';
import { readFramePixels } from './framePixels';

type Reply = { tracker: SheetTracker } | { failure: string };

/** Carries a tracker to the camera's thread, where the next frame updates it, and back again. */
function createFrameChannel() {
  const waiting = createSynchronizable<SheetTracker | null>(null);
  const oneAtATime = new Mutex();
  let onReply: ((reply: Reply) => void) | undefined;
  const deliver = (reply: Reply) => onReply?.(reply);

  function onFrame(frame: Frame) {
    'worklet';
    try {
      const tracker = waiting.getBlocking();
      if (!tracker) return;
      waiting.setBlocking(null);
      scheduleOnRN(deliver, { tracker: trackSheet(tracker, readFramePixels(frame)) });
    } catch (error) {
      scheduleOnRN(deliver, { failure: String(error) });
    } finally {
      // The camera stalls unless it gets every frame back.
      frame.dispose();
    }
  }

  async function trackInNextFrame(tracker: SheetTracker) {
    await oneAtATime.acquire();
    const reply = await new Promise<Reply>(resolve => {
      onReply = resolve;
      waiting.setBlocking(tracker);
    }).finally(() => oneAtATime.release());
    if ('failure' in reply) throw new Error(reply.failure);
    return reply.tracker;
  }

  return { onFrame, trackInNextFrame };
}

/** Frames are meant to be dropped during a search, and the library would warn of each one. */
const ignoreDroppedFrame = () => {};

export function useSheetFrames() {
  const [{ onFrame, trackInNextFrame }] = useState(createFrameChannel);
  const output = useFrameOutput({
    targetResolution: CommonResolutions.VGA_4_3,
    pixelFormat: 'rgb',
    enablePhysicalBufferRotation: true,
    onFrame,
    onFrameDropped: ignoreDroppedFrame,
  });
  return { output, trackInNextFrame };
}
