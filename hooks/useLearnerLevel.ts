import { pickYoungerLevel, type Level } from '../common/levels';
import { useProfile } from './useProfile';

/**
 * The level at which the user is spoken to. A child may have opened a Teen lesson, and an adult
 * may have handed the phone over with a Kid guide open, so the younger of the two counts.
 */
export function useLearnerLevel(guideLevel?: Level) {
  const { level } = useProfile();
  return pickYoungerLevel(level, guideLevel ?? level);
}
