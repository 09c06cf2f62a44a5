import type { ComponentProps, ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import type { Schemas } from '../api/types';
import { createStyles } from '../theme/createStyles';
import { Text } from './Text';

export type Highlight = Schemas['Highlight'];

interface HighlightedTextProps extends ComponentProps<typeof Text> {
  text: string;
  /** In order and without overlaps. */
  highlights?: Highlight[];
}

export function HighlightedText({
  text,
  highlights = [],
  ...textProps
}: HighlightedTextProps): ReactNode {
  const styles = useStyles();
  return (
    <Text {...textProps}>
      {highlights.flatMap(({ start, end }, index) => [
        text.slice(highlights[index - 1]?.end, start),
        <NativeText key={start} style={styles.highlight}>
          {text.slice(start, end)}
        </NativeText>,
      ])}
      {text.slice(highlights.at(-1)?.end)}
    </Text>
  );
}

const useStyles = createStyles(palette => ({
  highlight: { fontWeight: '600', color: palette.text, backgroundColor: palette.highlight },
}));
