import { readProfile, updateProfile, type Profile } from '../services/storage/profile';
import { useSave } from './useSave';
import { useDbQuery } from './useDbQuery';

export const useProfile = () => useDbQuery('profile', readProfile);

export function useUpdateProfile() {
  const save = useSave();
  return (changes: Partial<Profile>) => save(db => updateProfile(db, changes));
}
