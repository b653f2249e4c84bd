import type {Position} from '../../src/models/common.model';

/** What the names in a scenario stand for. */
export interface ScenarioNames {
  productIds: Map<string, string>;
  sales: Map<string, Position>;
}

export function resolveName<Value>(
  values: ReadonlyMap<string, Value>,
  name: string,
): Value {
  const value = values.get(name);
  if (value === undefined) {
    throw new Error(`No earlier step defines "${name}"`);
  }
  return value;
}
