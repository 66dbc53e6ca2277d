import { useEffect, useEffectEvent } from 'react';
import { useServices } from './useServices';

/** Takes over Android's back button, for as long as there is a handler. */
export function useBackButton(handle: (() => void) | undefined) {
  const { phone } = useServices();
  const onBack = useEffectEvent(() => handle?.());
  const isTaken = handle !== undefined;
  useEffect(() => (isTaken ? phone.onBackButton(() => onBack()) : undefined), [isTaken, phone]);
}
