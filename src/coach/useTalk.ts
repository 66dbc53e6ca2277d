import type { PressableProps } from 'react-native';
import { makeActivateProps } from '../../components/Touchable';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import type { ScreenCoach } from './useCoach';

/** A small finger wanders while its owner talks. */
const FINGER_MAY_WANDER = 400;

/** The props that make a button talk to the coach, by holding it or by tapping it twice. */
export function useTalk(coach: ScreenCoach, onHeard: (text: string) => void) {
  const { permissions, phone } = useServices();
  const microphone = usePermission('microphone');
  const isListening = coach.state === 'listening';

  function start() {
    if (microphone === 'granted') coach.listen(onHeard);
    else void permissions.request('microphone');
  }
  const toggle = isListening ? coach.finishListening : start;
  const disabled = !isListening && (microphone === 'denied' || !coach.isAvailable);

  return {
    isListening,
    byTapping: { disabled, onPress: toggle },
    byHolding: {
      disabled,
      cancelable: false,
      pressRetentionOffset: FINGER_MAY_WANDER,
      onPressIn() {
        phone.hapticTick();
        start();
      },
      onPressOut: coach.finishListening,
      ...makeActivateProps(toggle),
    } satisfies PressableProps,
  };
}
