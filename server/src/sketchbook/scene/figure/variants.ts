import type { Level } from '../../../../../common/levels';
import { isInGroup } from '../../library/subjectGroups';
import { loadSubject, subjects } from '../../library/subjects';
import { pickInTurn, SUBJECTS_FOR_ME } from '../attempts';
import type { Action, Figure, Item } from '../idea';
import { readTraits } from '../traits';
import { fillsHand } from './action/actions';
import { findRaisedHand } from './item/holding';
import { getActionRecipe } from './recipes';

const LOOKS = ['look2', 'look3', 'look4'];
const POSES_WITH_RAISED_PAW = ['hold', 'wave', 'cheer'];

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
  if (guests.some(guest => guest.relation === 'behind') && isDrawn('behind')) return 'behind';

  const isRidden = guests.some(guest => guest.relation === 'on' && !guest.isOnHead);
  if (isRidden && isDrawn('ridden')) return 'ridden';

  // A sitting cat has no back to ride on, but a running one has.
  const hasSeat = (variant?: string) =>
    'seat' in loadSubject(asked.subject, level, variant).anchors;
  const runsForRider = isRidden && !hasSeat() && isDrawn('run') && hasSeat('run');
  const pose = listPoses(asked).find(isDrawn) ?? (runsForRider ? 'run' : undefined);
  if (pose || !asked.isMe || asked.action) return pose;
  return pickInTurn(
    [undefined, ...LOOKS.filter(isDrawn)],
    Math.floor(attempt / SUBJECTS_FOR_ME.length),
  );
}

/** Best first. */
function listPoses({ subject, action, item, mood }: Figure): string[] {
  if (action) return listPosesForAction(subject, action);
  if (mood === 'asleep') return ['sleep'];
  return item ? listPosesForItem(subject, item) : [];
}

function listPosesForAction(subject: string, action: Action) {
  const recipe = getActionRecipe(action);
  const { sameAs, startsFrom, moves, through } = recipe;
  const { doing } = readTraits(subject);
  // The boy's usual drawing runs and the cat's sits, but nobody paints running or walks sitting.
  const standing = !moves && doing.includes('run') ? ['hold'] : [];
  const moving = moves && !through && doing.includes('sit') ? ['run'] : [];
  const working = fillsHand(recipe) && isInGroup('animals', subject) ? POSES_WITH_RAISED_PAW : [];
  return [action, ...sameAs, ...startsFrom, ...standing, ...moving, ...working];
}

function listPosesForItem(subject: string, item: Item) {
  if (item.use === 'eat') return ['hold'];
  if (item.use === 'play' && readTraits(item.subject).play === 'ball') return ['run'];
  if (readTraits(subject).doing.includes('run')) return ['hold'];
  const standsOnItsHand = !findRaisedHand(loadSubject(subject));
  return item.use === 'hold' && standsOnItsHand ? POSES_WITH_RAISED_PAW : [];
}
