import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useSave } from '../../hooks/useSave';
import { useStorage } from '../../hooks/useDbQuery';
import { readGuide } from '../../services/storage/guides';
import { readSession, updateSession, type Session } from '../../services/storage/sessions';

/** An open session and its guide. Changes show at once, so that a full disk does not stop the drawing. */
export function useSession(id: string) {
  const { db } = useStorage();
  const save = useSave();
  const [session, setSession] = useState(() => readSession(db, id));
  const [guide] = useState(() => readGuide(db, session.guideId));

  useFocusEffect(
    useCallback(() => {
      if (readSession(db, id).state === 'paused_purchase')
        void save(() => updateSession(db, id, { state: 'active' }));
    }, [db, id, save]),
  );

  function change(changes: Partial<Session>) {
    setSession(current => ({ ...current, ...changes }));
    void save(() => updateSession(db, id, changes));
  }
  return { session, guide, change };
}
