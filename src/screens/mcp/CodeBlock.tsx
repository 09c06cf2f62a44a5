import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/tokens';

const INDENT_PER_SPACE = 6;

interface CodeBlockProps extends PropsWithChildren {
  code: string;
  copyLabel: string;
  onCopy: (code: string) => void;
}

/** `children` are the caption beside the copy button. */
export function CodeBlock({ code, copyLabel, onCopy, children }: CodeBlockProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.header}>
        <View style={styles.caption}>{children}</View>
        <IconButton
          icon="content-copy"
          variant="primary"
          label={copyLabel}
          onPress={() => onCopy(code)}
        />
      </View>
      <View style={styles.code}>
        {code.split('\n').map((line, index) => (
          // Padding replaces the leading spaces, so that a wrapped line keeps its indentation.
          <Text
            key={index}
            variant="code"
            style={{ paddingLeft: line.search(/\S|$/) * INDENT_PER_SPACE }}
          >
            {line.trimStart()}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(palette => ({
  container: { gap: 6 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, marginRight: -4 },
  caption: { flex: 1 },
  code: { padding: 12, borderRadius: RADII.tile, backgroundColor: palette.mutedSurface },
}));
