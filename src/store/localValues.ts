import type { LocalKey } from './localKeys';
import type { WorkspaceState, WorkspaceStore } from './workspaceStore';

/** A JSON value that is stored with the workspace on this device and never synced. */
export interface LocalValue<Value> {
  key: LocalKey;
  defaultValue: Value;
}

export function selectLocalValue<Value>(
  state: WorkspaceState,
  { key, defaultValue }: LocalValue<Value>,
): Value {
  return (state.localValues.get(key) as Value | undefined) ?? defaultValue;
}

/** Setting the default value removes the stored one. */
export function setLocalValue<Value>(
  store: WorkspaceStore,
  { key, defaultValue }: LocalValue<Value>,
  value: Value,
): void {
  const localValues = new Map(store.getState().localValues);
  if (value === defaultValue) {
    localValues.delete(key);
  } else {
    localValues.set(key, value);
  }
  store.setState({ localValues });
}
