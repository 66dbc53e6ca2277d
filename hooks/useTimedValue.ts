import { useCallback, useEffect, useState } from 'react';

/** A value that clears itself a while after it was last set. */
export function useTimedValue<Value>(lastsMs: number, initial?: Value) {
  const [shown, setShown] = useState({ value: initial });
  useEffect(() => {
    if (shown.value === undefined) return;
    const timer = setTimeout(() => setShown({ value: undefined }), lastsMs);
    return () => clearTimeout(timer);
  }, [shown, lastsMs]);
  return [shown.value, useCallback((value?: Value) => setShown({ value }), [])] as const;
}
