import { landContacts, moveContacts, type Contact } from './restingTouches';

const THUMB = { id: 1, x: 20, y: 400 };
const FINGER = { id: 2, x: 200, y: 200 };

const listActiveIds = (contacts: Contact[]) =>
  contacts.filter(contact => !contact.isResting).map(contact => contact.id);

const landThumbThenFinger = (gapMs: number) =>
  landContacts(landContacts([], [THUMB], 0), [FINGER], gapMs);

test('two fingers that land together both count at once', () => {
  expect(listActiveIds(landThumbThenFinger(80))).toEqual([THUMB.id, FINGER.id]);
});

test('a thumb that was already lying still is ignored, even as it wobbles', () => {
  const contacts = moveContacts(landThumbThenFinger(600), [{ ...THUMB, x: 25 }]);
  expect(listActiveIds(contacts)).toEqual([FINGER.id]);
});

test('a palm that lands in the middle of a drag is ignored', () => {
  const dragging = moveContacts(landContacts([], [FINGER], 0), [{ ...FINGER, x: 240 }]);
  expect(listActiveIds(landContacts(dragging, [THUMB], 100))).toEqual([FINGER.id]);
});

test('a resting thumb joins in once it moves', () => {
  const contacts = moveContacts(landThumbThenFinger(600), [{ ...THUMB, x: 40 }]);
  expect(listActiveIds(contacts)).toEqual([THUMB.id, FINGER.id]);
});
