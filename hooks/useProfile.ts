import { readProfile, updateProfile, type Profile } from '../services/storage/profile';
import { useSave } from './useSave';
import { useStored } from './useStored';

export const useProfile = () => useStored('profile', readProfile);

export function useUpdateProfile() {
  const save = useSave();
  return (changes: Partial<Profile>) => save(db => updateProfile(db, changes));
}
