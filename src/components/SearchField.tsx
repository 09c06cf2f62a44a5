import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInputInstance, View } from 'react-native';
import { MAX_SEARCH_QUERY_LENGTH } from '../../server/src/domain/search';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';
import { createStyles } from '../theme/createStyles';
import { RADII, SHADOWS, SIZES } from '../theme/tokens';

interface SearchFieldProps {
  label: string;
  text: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, text, onChangeText, autoFocus }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const input = useRef<TextInputInstance>(null);
  const clearText = (): void => {
    onChangeText('');
    input.current?.focus();
  };
  return (
    <View style={styles.capsule}>
      <Icon name="magnify" color="mutedText" />
      <TextField
        ref={input}
        label={label}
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
    </View>
  );
}

const useStyles = createStyles(palette => ({
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 17,
    paddingRight: 4,
    borderRadius: RADII.capsule,
    backgroundColor: palette.surface,
    boxShadow: SHADOWS.floating,
  },
  input: { flex: 1, minWidth: 0, minHeight: SIZES.button, marginLeft: 8 },
}));
