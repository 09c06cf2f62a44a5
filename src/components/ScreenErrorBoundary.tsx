import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { EmptyState } from './EmptyState';

export function ScreenErrorBoundary({ children }: PropsWithChildren): ReactNode {
  return <ErrorBoundary FallbackComponent={ErrorFallback}>{children}</ErrorBoundary>;
}

function ErrorFallback({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={useStyles().screen}>
      <EmptyState
        isError
        icon="alert-circle-outline"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        actions={[{ label: t('common.retry'), onPress: resetErrorBoundary }]}
      />
    </View>
  );
}

const useStyles = createStyles(palette => ({
  screen: { flex: 1, paddingTop: 100, backgroundColor: palette.canvas },
}));
