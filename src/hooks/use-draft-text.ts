import {useState} from 'react';

interface Draft<Value> {
  text: string;
  value: Value;
}

/**
 * Keeps the text as typed while the parent holds its parsed `value`. The draft
 * is dropped when the parent sets a different value.
 */
export function useDraftText<Value>(value: Value) {
  const [draft, setDraft] = useState<Draft<Value>>();
  const [previousValue, setPreviousValue] = useState(value);

  if (!Object.is(value, previousValue)) {
    setPreviousValue(value);
    if (!Object.is(value, draft?.value)) {
      setDraft(undefined);
    }
  }

  return [draft?.text, setDraft] as const;
}
