import { useRef } from 'react';
import { makeActivateProps } from '../../components/Touchable';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import { readMonotonicMs } from '../../services/clock';
import type { ScreenCoach } from './useCoach';

type Handlers = { onStart?(): void; onHeard(text: string): void; onNothingHeard?(): void };

const SHORTEST_HOLD_MS = 450;

/** The props that make a button talk to the coach: while it is held, or from a tap until a pause. */
export function useTalk(coach: ScreenCoach, { onStart, onHeard, onNothingHeard }: Handlers) {
  const { permissions, phone } = useServices();
  const microphone = usePermission('microphone');
  const pressedAtMs = useRef(0);
  const isListening = coach.state === 'listening';

  async function listen() {
    if (microphone !== 'granted') return permissions.request('microphone');
    phone.hapticTick();
    onStart?.();
    const text = await coach.listen();
    if (text) onHeard(text);
    else onNothingHeard?.();
  }

  function toggle() {
    if (isListening) return coach.finishListening();
    void listen();
    coach.finishListeningAtSilence();
  }

  function press() {
    if (isListening) return;
    pressedAtMs.current = readMonotonicMs();
    void listen();
  }

  /** Someone who taps instead of holding is heard out too. */
  function release() {
    if (readMonotonicMs() - pressedAtMs.current < SHORTEST_HOLD_MS)
      coach.finishListeningAtSilence();
    else coach.finishListening();
  }

  const disabled = !isListening && (microphone === 'denied' || !coach.isAvailable);

  return {
    isListening,
    byTapping: { disabled, onPress: toggle },
    byHolding: {
      disabled,
      // A small finger wanders while its owner talks.
      cancelOnLeave: false,
      onPressIn: press,
      onPressOut: release,
      ...makeActivateProps(toggle),
    },
  };
}
