import { type Context, use } from 'react';

/** Reads a context that has no meaningful default, and fails at once without its provider. */
export function useProvided<Value>(context: Context<Value | null>, provider: string): Value {
  const value = use(context);
  if (value === null) throw new Error(`This component must be inside ${provider}`);
  return value;
}
