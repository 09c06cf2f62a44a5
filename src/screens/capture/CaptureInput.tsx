import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../../../server/src/domain/limits';
import { TextField, type TextFieldProps, WRAPPING_LINE_PROPS } from '../../components/TextField';
import type { Phrase } from '../../domain/capture/phrases';
import { createStyles } from '../../theme/createStyles';

interface CaptureInputProps extends Omit<TextFieldProps, 'label'> {
  value: string;
  phrases: Phrase[];
}

/** The text field of Capture, with a tint behind each recognized phrase. */
export function CaptureInput({ value, phrases, ...fieldProps }: CaptureInputProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      {/* The tints belong to an invisible copy of the text: restyling the input's own text would disturb autocorrection. */}
      {phrases.length > 0 && (
        <Text aria-hidden textBreakStrategy="simple" style={[styles.text, styles.copy]}>
          {phrases.flatMap(({ kind, start, end }, index) => [
            value.slice(phrases[index - 1]?.end ?? 0, start),
            <Text key={start} style={styles[kind]}>
              {value.slice(start, end)}
            </Text>,
          ])}
          {value.slice(phrases.at(-1)?.end, MAX_TITLE_LENGTH)}
        </Text>
      )}
      <View>
        <TextField
          {...WRAPPING_LINE_PROPS}
          {...fieldProps}
          autoFocus
          label={t('capture.input')}
          maxLength={MAX_TEXT_LENGTH}
          textBreakStrategy="simple"
          value={value}
          style={[styles.text, styles.input]}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ hues, colorScheme }) => ({
  text: { fontSize: 18, lineHeight: 26 },
  input: { minHeight: 52 },
  copy: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    color: 'transparent',
    opacity: colorScheme === 'dark' ? 0.3 : 0.18,
  },
  due: { backgroundColor: hues.blue.accent, borderRadius: 4 },
  repeat: { backgroundColor: hues.blue.accent, borderRadius: 4 },
  estimate: { backgroundColor: hues.green.accent, borderRadius: 4 },
  project: { backgroundColor: hues.violet.accent, borderRadius: 4 },
  priority: { backgroundColor: hues.amber.accent, borderRadius: 4 },
}));
