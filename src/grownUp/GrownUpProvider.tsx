import { useCallback, useState, type ReactNode } from 'react';
import { createRequiredContext } from '../../hooks/createRequiredContext';
import { GrownUpCheck } from './GrownUpCheck';

type Action = () => void;

/** Runs the action once a grown-up has passed the check. A pass is never remembered. */
export const [GrownUpContext, useAskGrownUp] =
  createRequiredContext<(action: Action) => void>('grown-up check');

export function GrownUpProvider({ children }: { children: ReactNode }) {
  const [waiting, setWaiting] = useState<{ action: Action }>();
  const ask = useCallback((action: Action) => setWaiting({ action }), []);
  return (
    <GrownUpContext value={ask}>
      {children}
      {waiting && <GrownUpCheck onPass={waiting.action} onClose={() => setWaiting(undefined)} />}
    </GrownUpContext>
  );
}
