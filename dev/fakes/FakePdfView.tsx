import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PdfViewProps } from '../../src/services/PdfView';

/** A test reads the props of this view, and fires `pageChange` or `error` on it. */
export function FakePdfView(props: PdfViewProps): ReactNode {
  return <View testID="pdf-view" {...props} />;
}
