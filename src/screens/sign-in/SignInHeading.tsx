import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';

export function SignInHeading({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={styles.heading}>
      <Logo />
      <Text role="heading" variant="pageTitle" align="center" style={styles.title}>
        {title}
      </Text>
      <Text variant="control" color="secondaryText" align="center" style={styles.message}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', paddingTop: 24, paddingBottom: 16, paddingHorizontal: 16 },
  title: { alignSelf: 'stretch', marginTop: 22, marginBottom: 8 },
  message: { alignSelf: 'stretch' },
});
