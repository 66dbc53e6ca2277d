import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureStateManager,
  useManualGesture,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scalePoint, type Point } from '../common/geometry';

type Finger = Point & { id: number };

type Props = {
  testID: string;
  label: string;
  enabled?: boolean;
  /** Positions are given in units of this many points. */
  unit?: number;
  /** A worklet, called when a finger lands or lifts, with those now down. */
  onTouchesChange(fingers: Point[]): void;
  /** A worklet, called when the same fingers move. */
  onMove(fingers: Point[]): void;
};

/**
 * A clear pane that follows raw touches on the UI thread, in the order that they landed. The
 * library's pan and pinch ignore the first pixels of a movement, and jump when a finger lifts.
 * Keep the props stable: a render hooks the gesture up afresh, and can miss a touch meanwhile.
 */
export const MultiTouchArea = memo(function MultiTouchArea({
  testID,
  label,
  enabled = true,
  unit = 1,
  onTouchesChange,
  onMove,
}: Props) {
  const down = useSharedValue<Finger[]>([]);

  // A finger that is down when the gesture is turned off never reports its lift.
  useEffect(() => down.set([]), [down, enabled]);

  const updateTouches = (event: GestureTouchEvent, landed: Finger[]) => {
    'worklet';
    const others = down
      .get()
      .filter(finger => !event.changedTouches.some(touch => touch.id === finger.id));
    const fingers = [...others, ...landed];
    down.set(fingers);
    onTouchesChange(fingers.map(finger => scalePoint(finger, 1 / unit)));
    return fingers.length;
  };

  const gesture = useManualGesture({
    testID,
    enabled,
    onTouchesDown: event => {
      'worklet';
      updateTouches(event, event.changedTouches);
      GestureStateManager.activate(event.handlerTag);
    },
    onTouchesMove: event => {
      'worklet';
      const fingers = down
        .get()
        .map(finger => event.allTouches.find(touch => touch.id === finger.id) ?? finger);
      down.set(fingers);
      if (fingers.length > 0) onMove(fingers.map(finger => scalePoint(finger, 1 / unit)));
    },
    onTouchesUp: event => {
      'worklet';
      if (updateTouches(event, []) === 0) GestureStateManager.deactivate(event.handlerTag);
    },
    onTouchesCancel: () => {
      'worklet';
      if (down.get().length === 0) return;
      down.set([]);
      onTouchesChange([]);
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
});
