export const waitForAbort = (signal: AbortSignal) =>
  new Promise<void>(resolve => {
    if (signal.aborted) resolve();
    else signal.addEventListener('abort', () => resolve());
  });

/** Resolves after a while, or as soon as the signal aborts. */
export const sleep = (ms: number, signal: AbortSignal) =>
  new Promise<void>(resolve => {
    const timer = setTimeout(resolve, ms);
    void waitForAbort(signal).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
