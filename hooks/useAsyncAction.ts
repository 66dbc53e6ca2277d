import { useRef, useState } from 'react';

/** Ignores calls while one is still running, so that a double tap acts once. */
export function useAsyncAction<Args extends unknown[]>(action: (...args: Args) => unknown) {
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  async function run(...args: Args) {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    try {
      await action(...args);
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }
  return [run, isBusy] as const;
}
