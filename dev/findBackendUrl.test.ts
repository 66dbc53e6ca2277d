import { findBackendUrl } from './findBackendUrl';

test("the backend is on Metro's computer", () => {
  expect(findBackendUrl('http://laptop.local:8081/dev/phone.bundle')).toBe(
    'http://laptop.local:8787',
  );
});

test('a debug build that runs its own bundle says that it needs Metro', () => {
  expect(() => findBackendUrl('file:///Linnet.app/main.jsbundle')).toThrow(/Metro/);
});
