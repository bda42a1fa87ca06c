import { createContext, use, type Context } from 'react';

/** Returns a context with no default value, and a hook that throws outside its provider. */
export function createRequiredContext<T>(name: string): [Context<T | undefined>, () => T] {
  const context = createContext<T | undefined>(undefined);
  function useRequiredContext(): T {
    const value = use(context);
    if (value === undefined) throw new Error(`${name} has no provider`);
    return value;
  }
  return [context, useRequiredContext];
}
