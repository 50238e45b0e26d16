import { createContext, useContext, type Context } from 'react';

/** Returns a context and a hook that throws when it is used outside the context's provider. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const RequiredContext = createContext<Value | null>(null);
  function useRequiredContext(): Value {
    const value = useContext(RequiredContext);
    if (value === null) throw new Error(`${name} has no provider`);
    return value;
  }
  return [RequiredContext, useRequiredContext];
}
