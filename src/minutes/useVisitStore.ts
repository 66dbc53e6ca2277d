import { useSave } from '../../hooks/useSave';
import { useStack } from '../../navigation/routes';
import { updateSession } from '../../services/storage/sessions';
import { useAskGrownUp } from '../grownUp/GrownUpProvider';

/** The only way to the store. A drawing that is open waits there as `paused_purchase`. */
export function useVisitStore(sessionId?: string) {
  const navigation = useStack();
  const askGrownUp = useAskGrownUp();
  const save = useSave();
  return () =>
    askGrownUp(() => {
      if (sessionId) void save(db => updateSession(db, sessionId, { state: 'paused_purchase' }));
      navigation.navigate('Store');
    });
}
