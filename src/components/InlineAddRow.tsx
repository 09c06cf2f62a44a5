import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_TITLE_LENGTH } from '../../server/src/domain/limits';
import { SIZES } from '../theme/tokens';
import { useAppStateChange } from '../utils/useAppStateChange';
import { Icon } from './Icon';
import { TextField } from './TextField';

/** Adds an item on Return and keeps the keyboard open for the next. Text left in the field is added too. */
export function InlineAddRow({
  label,
  onAdd,
}: {
  label: string;
  onAdd: (title: string) => void;
}): ReactNode {
  const [text, setText] = useState('');
  // Blur and unmount can both fire before a render, so they read the text from a ref.
  const latestText = useRef('');
  const changeText = (newText: string): void => {
    latestText.current = newText;
    setText(newText);
  };
  const addItem = (): void => {
    const title = latestText.current.trim();
    if (title !== '') {
      changeText('');
      onAdd(title);
    }
  };

  const addItemOnUnmount = useEffectEvent(addItem);
  useEffect(() => () => addItemOnUnmount(), []);
  useAppStateChange(addItem);

  return (
    <View style={styles.row}>
      <Icon name="plus" size={SIZES.ring} color="mutedText" />
      <TextField
        label={label}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={addItem}
        onBlur={addItem}
        submitBehavior={text === '' ? 'blurAndSubmit' : 'submit'}
        returnKeyType="done"
        maxLength={MAX_TITLE_LENGTH}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  input: { flex: 1, minHeight: SIZES.formRow },
});
