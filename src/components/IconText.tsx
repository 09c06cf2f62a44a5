import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** One statement of a list, with an icon as its bullet. */
export function IconText({ icon, children }: PropsWithChildren<{ icon: IconName }>): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name={icon} color="mutedText" />
      <Text variant="control" color="secondaryText" style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  text: { flex: 1 },
});
