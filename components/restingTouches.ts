'worklet';

import { distance, type Point } from '../common/geometry';

/** A resting thumb or palm wobbles by less than this. */
const RESTING_WOBBLE_POINTS = 10;
/** Two fingers that land within this time of each other are one pinch. */
const TOGETHER_MS = 200;

export type RawTouch = Point & { id: number };
export type Contact = RawTouch & {
  landing: Point;
  landedAtMs: number;
  hasMoved: boolean;
  /** A resting contact is ignored until it moves. */
  isResting: boolean;
};

export const liftContacts = (down: Contact[], lifted: RawTouch[]) =>
  down.filter(contact => !lifted.some(touch => touch.id === contact.id));

/** What was already lying still is now resting. So is whatever lands in the middle of a movement. */
export function landContacts(down: Contact[], landed: RawTouch[], nowMs: number): Contact[] {
  const isResting = down.some(contact => contact.hasMoved);
  const earlier = liftContacts(down, landed).map(contact => {
    const hasLainStill = !contact.hasMoved && nowMs - contact.landedAtMs > TOGETHER_MS;
    return hasLainStill ? { ...contact, isResting: true } : contact;
  });
  const added = landed.map(({ id, x, y }) => {
    return { id, x, y, landing: { x, y }, landedAtMs: nowMs, hasMoved: false, isResting };
  });
  return [...earlier, ...added];
}

export const moveContacts = (down: Contact[], touches: RawTouch[]): Contact[] =>
  down.map(contact => {
    const { x, y } = touches.find(touch => touch.id === contact.id) ?? contact;
    const hasMoved =
      contact.hasMoved || distance(contact.landing, { x, y }) > RESTING_WOBBLE_POINTS;
    return { ...contact, x, y, hasMoved, isResting: contact.isResting && !hasMoved };
  });
