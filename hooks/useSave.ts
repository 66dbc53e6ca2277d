import { useCallback } from 'react';
import type { Database } from '../services/storage/Database';
import { useStorage } from './useDbQuery';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Runs a write at once. If it fails, as on a full disk, the user is told and the result is false. */
export function useSave() {
  const { db, repairIfDamaged } = useStorage();
  const { logError } = useServices();
  const toast = useToast();
  return useCallback(
    async (write: (db: Database) => unknown) => {
      try {
        await write(db);
        return true;
      } catch (error) {
        logError('saving', error);
        repairIfDamaged(error);
        toast('saveFailed');
        return false;
      }
    },
    [db, logError, repairIfDamaged, toast],
  );
}
