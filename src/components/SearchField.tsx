import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputInstance } from 'react-native';
import { MAX_SEARCH_QUERY_LENGTH } from '../../server/src/domain/search';
import { usePalette } from '../theme/ThemeProvider';
import { SIZES } from '../theme/tokens';
import { Capsule, type CapsuleProps, getHintColor } from './Capsule';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps extends Partial<CapsuleProps> {
  label: string;
  text: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({
  variant = 'floating',
  label,
  text,
  onChangeText,
  autoFocus,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const hintColor = getHintColor(variant);
  const input = useRef<TextInputInstance>(null);
  const clearText = (): void => {
    onChangeText('');
    input.current?.focus();
  };
  return (
    <Capsule variant={variant}>
      <Icon name="magnify" color={hintColor} />
      <TextField
        ref={input}
        label={label}
        placeholderTextColor={palette[hintColor]}
        value={text}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton icon="close-circle" label={t('search.clear')} onPress={clearText} />
      )}
    </Capsule>
  );
}

const styles = StyleSheet.create({ input: { flex: 1, minWidth: 0, minHeight: SIZES.button } });
