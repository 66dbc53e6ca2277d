import { useMemo, type ReactNode } from 'react';
import { createRequiredContext } from '../../hooks/createRequiredContext';
import { useStorage } from '../../hooks/useDbQuery';
import { useServices } from '../../hooks/useServices';
import { Meter } from '../minutes/Meter';
import { PurchaseProvider } from '../minutes/PurchaseProvider';
import { CoachAudio } from './CoachAudio';

/** What all screens' coaches share. */
export const [SharedCoachContext, useSharedCoach] = createRequiredContext<{
  audio: CoachAudio;
  meter: Meter;
}>('coach');

export function CoachProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const { db } = useStorage();
  const shared = useMemo(
    () => ({ audio: new CoachAudio(services), meter: new Meter(db) }),
    [db, services],
  );
  return (
    <SharedCoachContext value={shared}>
      <PurchaseProvider>{children}</PurchaseProvider>
    </SharedCoachContext>
  );
}
