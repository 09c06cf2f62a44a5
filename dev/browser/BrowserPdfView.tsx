import { type ReactNode, useEffect, useRef } from 'react';
import type { PdfPosition, PdfViewProps } from '../../src/services/PdfView';

const FRAME_STYLE = { flex: 1, width: '100%', border: 0, colorScheme: 'light' };

/** Embeds dev/preview/public/pdf-viewer.html, because pdf.js is an ES module that Metro cannot bundle. */
export function BrowserPdfView({
  uri,
  initialPage,
  onPageChange,
  onError,
}: PdfViewProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  useEffect(() => {
    const listeners = new AbortController();
    const { signal } = listeners;
    const handlePageChange = (event: Event): void =>
      onPageChange((event as CustomEvent<PdfPosition>).detail);
    frame.current?.addEventListener('pagechange', handlePageChange, { signal });
    frame.current?.addEventListener('pdferror', onError, { signal });
    return () => listeners.abort();
  }, [onPageChange, onError]);

  // Offline, the frame loads the browser's error page, whose `contentDocument` is null.
  const reportLoadFailure = (): void => {
    if (frame.current?.contentDocument === null) {
      onError();
    }
  };

  const query = new URLSearchParams({ uri, page: String(initialPage) });
  return (
    <iframe
      ref={frame}
      title="PDF"
      src={`/pdf-viewer.html?${query}`}
      onLoad={reportLoadFailure}
      style={FRAME_STYLE}
    />
  );
}
