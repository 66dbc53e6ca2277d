import type { Level } from '../../../../../common/levels';
import { loadSubject, subjects } from '../../library/subjects';
import { CHILDREN, pickInTurn } from '../attempts';
import type { Figure } from '../idea';
import { readTraits } from '../traits';
import { getActionRecipe } from './recipes';

const LOOKS = ['look2', 'look3', 'look4'];

/** Whether the subject has this variant at this level. A toddler never gets a full drawing. */
export const hasVariant = (subject: string, variant: string, level: Level) =>
  subjects.has(level === 'toddler' ? `${subject}.${variant}.toddler` : `${subject}.${variant}`);

/** The variant that shows the figure best, or none for the subject's usual drawing. */
export function chooseVariant(
  asked: Figure,
  guests: Figure[],
  level: Level,
  attempt: number,
): string | undefined {
  const isDrawn = (variant: string) => hasVariant(asked.subject, variant, level);
  if (guests.some(guest => guest.relation === 'in') && isDrawn('open')) return 'open';

  // A sitting cat has no back to ride on, but a running one has.
  const hasSeat = (variant?: string) =>
    'seat' in loadSubject(asked.subject, level, variant).anchors;
  const isRidden = guests.some(guest => guest.relation === 'on' && !guest.isOnHead);
  const runsForRider = isRidden && !hasSeat() && isDrawn('run') && hasSeat('run');
  const pose = listPoses(asked).find(isDrawn) ?? (runsForRider ? 'run' : undefined);
  if (pose || !asked.isMe || asked.action) return pose;
  return pickInTurn([undefined, ...LOOKS.filter(isDrawn)], Math.floor(attempt / CHILDREN.length));
}

/** Best first. */
function listPoses({ subject, action, item, mood }: Figure): string[] {
  if (action) {
    const { sameAs, startsFrom, moves, through } = getActionRecipe(action);
    const { doing } = readTraits(subject);
    // The boy's usual drawing runs and the cat's sits, but nobody paints running or walks sitting.
    const standing = !moves && doing.includes('run') ? ['hold'] : [];
    const moving = moves && !through && doing.includes('sit') ? ['run'] : [];
    return [action, ...sameAs, ...startsFrom, ...standing, ...moving];
  }
  if (item?.use === 'eat') return ['hold'];
  return mood === 'asleep' ? ['sleep'] : [];
}
