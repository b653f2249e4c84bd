import {createContext, useContext, type Provider} from 'react';

/** Creates a provider and a hook that throws when no provider is mounted. */
export function createRequiredContext<Value>(
  providerName: string,
): [Provider<Value | null>, () => Value] {
  const Context = createContext<Value | null>(null);
  Context.displayName = providerName;

  function useRequiredValue(): Value {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`No ${providerName} is mounted above this component`);
    }
    return value;
  }

  return [Context.Provider, useRequiredValue];
}
