import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/ThemeProvider';
import { SIZES } from '../theme/tokens';
import { Capsule, type CapsuleProps, getHintColor } from './Capsule';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface ComposerProps extends CapsuleProps, Omit<TextFieldProps, 'variant'> {
  value: string;
  sendLabel: string;
  /** Receives the trimmed `value`, and is not called for a blank one. */
  onSend: (text: string) => void;
  icon?: IconName;
  /** A control between the field and the send button. */
  accessory?: ReactNode;
  /** Prevents sending, but not typing. */
  isDisabled?: boolean;
  isSending?: boolean;
}

/** A text field with a send button. Return also sends. */
export function Composer({
  variant,
  sendLabel,
  onSend,
  icon,
  accessory,
  isDisabled,
  isSending,
  ...fieldProps
}: ComposerProps): ReactNode {
  const palette = usePalette();
  const hintColor = getHintColor(variant);
  const text = fieldProps.value.trim();
  const canSend = text !== '' && !isDisabled;
  const sendText = (): void => {
    if (canSend && !isSending) {
      onSend(text);
    }
  };

  return (
    <Capsule variant={variant}>
      {icon && <Icon name={icon} color={hintColor} />}
      <TextField
        variant="control"
        placeholderTextColor={palette[hintColor]}
        returnKeyType="send"
        submitBehavior="blurAndSubmit"
        {...fieldProps}
        onSubmitEditing={sendText}
        style={[styles.input, fieldProps.multiline && styles.multilineInput]}
      />
      <View style={styles.controls}>
        {accessory}
        <IconButton
          icon="arrow-up"
          label={sendLabel}
          variant="primary"
          isDisabled={!canSend}
          isLoading={isSending}
          onPress={sendText}
        />
      </View>
    </Capsule>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, minHeight: SIZES.button },
  multilineInput: { paddingTop: 15, paddingBottom: 15 },
  controls: {
    minHeight: SIZES.button,
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
  },
});
