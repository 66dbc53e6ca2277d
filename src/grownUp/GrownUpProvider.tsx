import { type ReactNode, useCallback, useState } from 'react';
import { createRequiredContext } from '../../hooks/createRequiredContext';
import { useOnBackground } from '../../hooks/useOnBackground';
import { useTimedValue } from '../../hooks/useTimedValue';
import { useToast } from '../../hooks/useToast';
import { GrownUpCheck } from './GrownUpCheck';

type Action = () => void;

/** Long enough that guessing is no fun, and short enough for a grown-up who mistyped. */
const WAIT_AFTER_MISSES_MS = 30_000;

/** Runs the action once a grown-up has passed the check. A pass is never remembered. */
export const [GrownUpContext, useAskGrownUp] =
  createRequiredContext<(action: Action) => void>('grown-up check');

export function GrownUpProvider({ children }: { children: ReactNode }) {
  const toast = useToast();
  const [pending, setPending] = useState<{ action: Action }>();
  const [isLockedOut, setIsLockedOut] = useTimedValue<true>(WAIT_AFTER_MISSES_MS);
  const ask = useCallback(
    (action: Action) => (isLockedOut ? toast('checkLocked') : setPending({ action })),
    [isLockedOut, toast],
  );
  const close = () => setPending(undefined);
  useOnBackground(close);

  function finish(hasPassed: boolean) {
    close();
    if (hasPassed) pending?.action();
    else setIsLockedOut(true);
  }

  return (
    <GrownUpContext value={ask}>
      {children}
      {pending && <GrownUpCheck onFinish={finish} onClose={close} />}
    </GrownUpContext>
  );
}
