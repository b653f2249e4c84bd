import {dequal} from 'dequal/lite';

/** Returns the fields of `values` that differ from `initialValues`. */
export function pickChangedFields<Values extends object>(
  initialValues: Values,
  values: Values,
): Partial<Values> {
  const changes = Object.entries(values).filter(
    ([name, value]) => !dequal(value, initialValues[name as keyof Values]),
  );
  return Object.fromEntries(changes) as Partial<Values>;
}
