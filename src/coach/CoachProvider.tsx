import { useEffect, useMemo, type ReactNode } from 'react';
import { createRequiredContext } from '../../hooks/createRequiredContext';
import { useAppState } from '../../hooks/useIsScreenVisible';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useStorage } from '../../hooks/useDbQuery';
import { Meter } from '../minutes/Meter';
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
  // The store can report a purchase at any time, whichever screen is open.
  useEffect(() => services.billing.onEntitlementChange(shared.meter.credit), [services, shared]);

  const save = useSave();
  const appState = useAppState();
  useEffect(() => void save(() => shared.meter.settle()), [appState, save, shared]);

  return <SharedCoachContext value={shared}>{children}</SharedCoachContext>;
}
