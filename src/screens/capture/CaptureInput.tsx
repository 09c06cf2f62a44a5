import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../../../server/src/domain/limits';
import { TextField, type TextFieldProps, WRAPPING_LINE_PROPS } from '../../components/TextField';
import type { Phrase } from '../../domain/capture/phrases';
import { createStyles } from '../../theme/createStyles';
import { MAX_FONT_SCALE } from '../../theme/tokens';

const LINE_HEIGHT = 26;
/** Longer text scrolls, so that the toolbar stays above the keyboard. */
const MAX_INPUT_HEIGHT = 5.5 * LINE_HEIGHT;

interface CaptureInputProps extends Omit<TextFieldProps, 'label'> {
  value: string;
  phrases: Phrase[];
}

/** The text field of Capture, with a tint behind each recognized phrase. */
export function CaptureInput({ value, phrases, ...fieldProps }: CaptureInputProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // The tints do not scroll with the text.
  const [isScrollable, setIsScrollable] = useState(false);
  return (
    <View>
      {/* The tints belong to an invisible copy of the text: restyling the input's own text would disturb autocorrection. */}
      {phrases.length > 0 && !isScrollable && (
        <Text
          aria-hidden
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          textBreakStrategy="simple"
          style={[styles.text, styles.copy]}
        >
          {phrases.flatMap(({ kind, start, end }, index) => [
            value.slice(phrases[index - 1]?.end ?? 0, start),
            <Text key={start} style={styles[kind]}>
              {value.slice(start, end)}
            </Text>,
          ])}
          {value.slice(phrases.at(-1)?.end, MAX_TITLE_LENGTH)}
        </Text>
      )}
      <View
        onLayout={event => setIsScrollable(event.nativeEvent.layout.height > MAX_INPUT_HEIGHT - 1)}
      >
        <TextField
          {...WRAPPING_LINE_PROPS}
          {...fieldProps}
          autoFocus
          scrollEnabled={isScrollable}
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

const useStyles = createStyles(({ hues, colorScheme }) => {
  // The dark fills are too close to the sheet's background to mark a phrase.
  const [shade, opacity] =
    colorScheme === 'dark' ? (['accent', 0.3] as const) : (['fill', 1] as const);
  return {
    text: { fontSize: 18, lineHeight: LINE_HEIGHT },
    input: { minHeight: 2 * LINE_HEIGHT, maxHeight: MAX_INPUT_HEIGHT },
    copy: { position: 'absolute', top: 0, left: 0, right: 0, color: 'transparent', opacity },
    due: { backgroundColor: hues.blue[shade], borderRadius: 4 },
    repeat: { backgroundColor: hues.blue[shade], borderRadius: 4 },
    estimate: { backgroundColor: hues.green[shade], borderRadius: 4 },
    project: { backgroundColor: hues.violet[shade], borderRadius: 4 },
    priority: { backgroundColor: hues.amber[shade], borderRadius: 4 },
  };
});
