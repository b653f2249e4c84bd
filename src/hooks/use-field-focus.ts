import {useEffect, useId} from 'react';
import {createEmitter} from '../utils/emitter';

// React Native has no event for "no text field is focused any more".
const focusedFieldIds = new Set<string>();
const fieldBlurs = createEmitter();

export const subscribeToFieldBlur = fieldBlurs.subscribe;

export function isAnyFieldFocused(): boolean {
  return focusedFieldIds.size > 0;
}

function setFieldFocus(fieldId: string, isFocused: boolean): void {
  if (isFocused) {
    focusedFieldIds.add(fieldId);
  } else if (focusedFieldIds.delete(fieldId)) {
    fieldBlurs.emit();
  }
}

/** Returns the function with which a text field reports its focus, so that the scanner input yields to it. */
export function useReportFieldFocus(): (isFocused: boolean) => void {
  const fieldId = useId();
  useEffect(() => () => setFieldFocus(fieldId, false), [fieldId]);
  return isFocused => setFieldFocus(fieldId, isFocused);
}
