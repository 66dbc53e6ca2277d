import { clamp } from '../../common/geometry';
import { useProfile, useUpdateProfile } from '../../hooks/useProfile';

/** Times the usual speed. */
export const PACES = [0.5, 0.7, 1, 1.4, 2];

/** How fast the cues go. It is kept in the profile, for every later drawing. */
export function usePace() {
  const index = PACES.indexOf(useProfile().pace);
  const updateProfile = useUpdateProfile();
  const choose = (chosen: number) =>
    updateProfile({ pace: PACES[clamp(chosen, 0, PACES.length - 1)] });
  return { index, slower: () => choose(index - 1), faster: () => choose(index + 1) };
}
