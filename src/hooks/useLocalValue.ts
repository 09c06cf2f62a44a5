import { useSelector, useWorkspace } from '../context/WorkspaceProvider';
import { type LocalValue, selectLocalValue, setLocalValue } from '../store/localValues';

/** Like useState, for a value that survives a restart on this device. */
export function useLocalValue<Value>(
  localValue: LocalValue<Value>,
): [Value, (value: Value) => void] {
  const { store } = useWorkspace();
  const value = useSelector(state => selectLocalValue(state, localValue));
  return [value, newValue => setLocalValue(store, localValue, newValue)];
}
