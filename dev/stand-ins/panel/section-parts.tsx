import {useSyncExternalStore, type ReactNode} from 'react';
import type {ObservableState} from '../observable-state';

export function useObservableState<State>(source: ObservableState<State>) {
  return useSyncExternalStore(source.subscribe, source.getState);
}

export function Section(props: {title: string; children: ReactNode}) {
  return (
    <details open className="device-section">
      <summary>{props.title}</summary>
      {props.children}
    </details>
  );
}

export function Checkbox(props: {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}) {
  return (
    <label>
      <input
        type="checkbox"
        checked={props.isChecked}
        onChange={event => props.onChange(event.target.checked)}
      />
      {props.label}
    </label>
  );
}

export function Select<Value extends string>(props: {
  label: string;
  value: Value;
  options: Value[];
  onChange(value: Value): void;
}) {
  return (
    <label>
      {props.label}
      <select
        value={props.value}
        onChange={event => props.onChange(event.target.value as Value)}>
        {props.options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
