import { createContext, useContext } from 'react';

/** A context with no default value, and the hook that reads it. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | undefined>(undefined);
  function useValue() {
    const value = useContext(Context);
    if (value === undefined) throw new Error(`No ${name} has been provided`);
    return value;
  }
  return [Context, useValue] as const;
}
