/** React Native has it, though its types do not. */
declare const performance: { now(): number };

/** Milliseconds for measuring how long something takes. Changing the phone's date does not move it. */
export const readMonotonicMs = () => performance.now();
