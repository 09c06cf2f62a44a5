import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useAppStateChange } from './useAppStateChange';

const AUTOSAVE_INTERVAL_MS = 300;

interface Autosave<Value> {
  value: Value;
  changeValue: (value: Value) => void;
  saveNow: () => void;
}

/**
 * Holds an edit for at most AUTOSAVE_INTERVAL_MS, and saves it early on unmount or when the app leaves
 * the foreground. Without an unsaved edit, `value` follows `savedValue`.
 */
export function useAutosave<Value>(
  savedValue: Value,
  onSave: (value: Value) => void,
): Autosave<Value> {
  const [edit, setEdit] = useState<{ value: Value } | null>(null);
  const unsavedEdit = useRef<{ value: Value; timer: ReturnType<typeof setTimeout> } | null>(null);
  const latestOnSave = useRef(onSave);
  useLayoutEffect(() => {
    latestOnSave.current = onSave;
  });

  const [{ saveNow, changeValue }] = useState(() => {
    const saveEdit = (): void => {
      const editToSave = unsavedEdit.current;
      if (editToSave) {
        clearTimeout(editToSave.timer);
        unsavedEdit.current = null;
        latestOnSave.current(editToSave.value);
        setEdit(null);
      }
    };
    const holdEdit = (value: Value): void => {
      unsavedEdit.current = {
        value,
        timer: unsavedEdit.current?.timer ?? setTimeout(saveEdit, AUTOSAVE_INTERVAL_MS),
      };
      setEdit({ value });
    };
    return { saveNow: saveEdit, changeValue: holdEdit };
  });

  useAppStateChange(saveNow);
  useEffect(() => saveNow, [saveNow]);

  return { value: edit ? edit.value : savedValue, changeValue, saveNow };
}
