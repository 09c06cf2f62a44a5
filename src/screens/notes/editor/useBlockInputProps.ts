import { useLayoutEffect, useRef } from 'react';
import { Platform, type TextInputInstance } from 'react-native';
import { useStore } from 'zustand';
import type { TextFieldProps } from '../../../components/TextField';
import type { NoteEditor } from './NoteEditor';

/**
 * Android reports a Backspace inside a word that is being composed after the text has changed,
 * when the caret may already be at the start. One that follows a change this closely belongs to it.
 */
const ANDROID_KEY_EVENT_DELAY_MS = 80;

/** Connects the input of a text block to the editor. */
export function useBlockInputProps(
  editor: NoteEditor,
  blockId: string,
  text: string,
): Partial<TextFieldProps> {
  const isAndroid = Platform.OS === 'android';
  const input = useRef<TextInputInstance>(null);
  // An input reports no selection until it leaves its initial position: the start on Android, the end on iOS.
  const isCaretAtStart = useRef(isAndroid);
  const changedAtMs = useRef(0);
  const requestedCaret = useStore(editor.focusState, state =>
    state.requestedCaret?.blockId === blockId ? state.requestedCaret : undefined,
  );

  useLayoutEffect(() => {
    editor.inputsByBlockId.set(blockId, input.current);
    return () => {
      editor.inputsByBlockId.delete(blockId);
    };
  }, [editor, blockId]);

  useLayoutEffect(() => {
    if (!requestedCaret) {
      return;
    }
    input.current?.focus();
    // The `selection` prop would be ignored if it equalled the input's last reported selection.
    if (requestedCaret.offset !== undefined) {
      input.current?.setSelection(requestedCaret.offset, requestedCaret.offset);
      isCaretAtStart.current = requestedCaret.offset === 0;
    }
    editor.focusState.setState({ requestedCaret: undefined });
  }, [editor, requestedCaret]);

  return {
    ref: input,
    value: text,
    onFocus: () => editor.setActiveBlock(blockId),
    onChangeText: newText => {
      changedAtMs.current = Date.now();
      isCaretAtStart.current &&= newText.length <= text.length;
      editor.changeText(blockId, newText);
    },
    onSelectionChange: event => {
      isCaretAtStart.current = event.nativeEvent.selection.end === 0;
    },
    onKeyPress: event => {
      const isHandled = isAndroid && Date.now() - changedAtMs.current < ANDROID_KEY_EVENT_DELAY_MS;
      if (
        event.nativeEvent.key === 'Backspace' &&
        !isHandled &&
        (isCaretAtStart.current || text === '')
      ) {
        // The key must not also delete a character in the input that takes the focus.
        event.preventDefault();
        editor.deleteBackward(blockId);
      }
    },
  };
}
