import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../PdfView';

const FIT_WIDTH = 0;
/** A document is untrusted, so its links must not reach local files or other apps' URL schemes. */
const ALLOWED_LINK_PATTERN = /^(https?|mailto):/i;

function openLink(url: string): void {
  if (ALLOWED_LINK_PATTERN.test(url)) {
    // It rejects if no app handles the link.
    Promise.allSettled([Linking.openURL(url)]);
  }
}

export function NativePdfView({
  uri,
  initialPage,
  onPageChange,
  onError,
}: PdfViewProps): ReactNode {
  return (
    <Pdf
      source={{ uri }}
      // The library's default accepts any TLS certificate.
      trustAllCerts={false}
      page={initialPage}
      fitPolicy={FIT_WIDTH}
      // The library has no default for it, and iOS reads a missing value as false.
      enableDoubleTapZoom
      // The screen shows its own loading indicator.
      renderActivityIndicator={() => <View />}
      onLoadComplete={pageCount =>
        onPageChange({ page: Math.min(initialPage, pageCount), pageCount })
      }
      onPageChanged={(page, pageCount) => onPageChange({ page, pageCount })}
      onPressLink={openLink}
      onError={onError}
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({ view: { flex: 1, backgroundColor: 'transparent' } });
