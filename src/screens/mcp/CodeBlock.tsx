import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/tokens';

interface CodeBlockProps {
  code: string;
  copyLabel: string;
  onCopy: (code: string) => void;
}

export function CodeBlock({ code, copyLabel, onCopy }: CodeBlockProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.block}>
      <Text selectable variant="code" style={styles.code}>
        {code}
      </Text>
      <IconButton
        icon="content-copy"
        variant="primary"
        label={copyLabel}
        onPress={() => onCopy(code)}
      />
    </View>
  );
}

const useStyles = createStyles(palette => ({
  block: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    padding: 6,
    borderRadius: RADII.tile,
    backgroundColor: palette.mutedSurface,
  },
  code: { flex: 1, minWidth: 0, padding: 6 },
}));
