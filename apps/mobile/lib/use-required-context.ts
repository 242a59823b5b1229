import { use, type Context } from 'react';

/** Returns the value of `context`, and throws when no `providerName` is above the caller. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = use(context);
  if (value === null) {
    throw new Error(`${providerName} is missing above this component`);
  }
  return value;
}
