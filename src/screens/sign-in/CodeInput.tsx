import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SIGN_IN_CODE_LENGTH } from '../../../server/src/domain/limits';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { createStyles } from '../../theme/createStyles';
import { MAX_BAR_FONT_SCALE } from '../../theme/tokens';

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One invisible input over six boxes, so that paste and the system's code autofill work. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const changeText = (text: string): void => {
    const digits = text.replace(/\D/g, '');
    // Digits that are typed or pasted after a refused code replace it.
    const isReplacement = hasError && digits.length > code.length;
    onChange(digits.slice(isReplacement ? code.length : 0).slice(0, SIGN_IN_CODE_LENGTH));
  };

  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === code.length && styles.activeBox,
              hasError && styles.errorBox,
            ]}
          >
            <Text variant="heading" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextField
        label={t('signIn.code')}
        placeholder=""
        value={code}
        onChangeText={changeText}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStyles(palette => ({
  container: { marginBottom: 6 },
  boxes: { flexDirection: 'row', gap: 8 },
  box: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  activeBox: { borderWidth: 2, borderColor: palette.primary },
  errorBox: { borderColor: palette.danger },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
  },
}));
