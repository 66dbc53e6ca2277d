import type { Setting } from '../../library/props';
import type { Subject } from '../../library/subjects';
import { livesInAir } from '../traits';

/** What holds a figure up in a setting. */
export type Support = 'ground' | 'water' | 'nothing';

export function getSupport(figure: Subject, setting?: Setting): Support {
  const canFloat = setting?.floor !== 'seabed' && setting?.floor !== 'none';
  if (livesInAir(figure)) return 'nothing';
  if (figure.lives === 'water') return canFloat ? 'water' : 'nothing';
  if (figure.lives === 'surface') return canFloat ? 'water' : 'ground';
  return 'ground';
}

/** Those that nothing holds up. With no water drawn, fish swim above each other as fliers do. */
export function listUnsupported<S extends Subject>(figures: S[], setting?: Setting): S[] {
  const isShoal = !setting && figures.every(figure => figure.lives === 'water');
  return figures.filter(figure => isShoal || getSupport(figure, setting) === 'nothing');
}
