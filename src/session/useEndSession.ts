import { useSave } from '../../hooks/useSave';
import { useToast } from '../../hooks/useToast';
import { type Session, updateSession } from '../../services/storage/sessions';

/** Gives a function that puts a drawing away or finishes it without a photo, and offers to undo that. */
export function useEndSession() {
  const save = useSave();
  const toast = useToast();
  const setState = (id: string, state: Session['state']) =>
    save(db => updateSession(db, id, { state }));

  return async (id: string, state: 'finished' | 'abandoned') => {
    if (await setState(id, state))
      toast(state === 'finished' ? 'skipped' : 'putAway', () => setState(id, 'active'));
  };
}
