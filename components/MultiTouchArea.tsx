import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureStateManager,
  useManualGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import type { Point } from '../common/geometry';
import { landContacts, liftContacts, moveContacts, type Contact } from './restingTouches';

/** `id` stays the same from landing to lifting. `hasMoved` is false while it only wobbles. */
export type Touch = Point & { id: number; hasMoved: boolean };

type Props = {
  testID: string;
  label: string;
  enabled?: boolean;
  /** Positions are given in units of this many points. */
  unit?: number;
  /** A worklet, called when a touch joins or leaves, with those that now count. */
  onTouchesChange(touches: Touch[]): void;
  /** A worklet, called when the same touches move. */
  onMove(touches: Touch[]): void;
};

function listActiveTouches(contacts: Contact[], unit: number): Touch[] {
  'worklet';
  return contacts
    .filter(contact => !contact.isResting)
    .map(({ id, x, y, hasMoved }) => ({ id, x: x / unit, y: y / unit, hasMoved }));
}

function readClockMs() {
  'worklet';
  return Date.now();
}

/**
 * A clear pane that follows raw touches on the UI thread, in the order that they landed, and leaves
 * out a resting thumb or palm. The library's pan and pinch ignore the first pixels of a movement,
 * and jump when a finger lifts. Keep the props stable: a render hooks the gesture up afresh, and can
 * miss a touch meanwhile.
 */
export const MultiTouchArea = memo(function MultiTouchArea({
  testID,
  label,
  enabled = true,
  unit = 1,
  onTouchesChange,
  onMove,
}: Props) {
  const down = useSharedValue<Contact[]>([]);

  // A finger that is down when the gesture is turned off never reports its lift.
  useEffect(() => down.set([]), [down, enabled]);

  const update = (contacts: Contact[]) => {
    'worklet';
    const before = listActiveTouches(down.get(), unit);
    const now = listActiveTouches(contacts, unit);
    down.set(contacts);
    const areSame = now.length === before.length && now.every(({ id }, i) => id === before[i].id);
    if (!areSame) onTouchesChange(now);
    else if (now.length > 0) onMove(now);
  };

  const gesture = useManualGesture({
    testID,
    enabled,
    onTouchesDown: event => {
      'worklet';
      update(landContacts(down.get(), event.changedTouches, readClockMs()));
      GestureStateManager.activate(event.handlerTag);
    },
    onTouchesMove: event => {
      'worklet';
      update(moveContacts(down.get(), event.allTouches));
    },
    onTouchesUp: event => {
      'worklet';
      const contacts = liftContacts(down.get(), event.changedTouches);
      update(contacts);
      if (contacts.length === 0) GestureStateManager.deactivate(event.handlerTag);
    },
    onTouchesCancel: () => {
      'worklet';
      update([]);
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
