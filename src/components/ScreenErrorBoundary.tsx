import { NavigationContext } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, use } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { EmptyState } from './EmptyState';

export function ScreenErrorBoundary({ children }: PropsWithChildren): ReactNode {
  return <ErrorBoundary FallbackComponent={ErrorFallback}>{children}</ErrorBoundary>;
}

function ErrorFallback({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // The outermost boundary has no navigator around it.
  const navigation = use(NavigationContext);
  const backActions = navigation?.canGoBack()
    ? [{ label: t('common.back'), onPress: navigation.goBack }]
    : [];
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        isError
        icon="alert-circle-outline"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        actions={[{ label: t('common.retry'), onPress: resetErrorBoundary }, ...backActions]}
      />
    </ScrollView>
  );
}

const useStyles = createStyles(palette => ({
  screen: { backgroundColor: palette.canvas },
  content: { paddingTop: 100 },
}));
