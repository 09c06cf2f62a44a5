import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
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
  const handleMessage = useEffectEvent(({ source, data }: MessageEvent<PdfPosition | 'error'>) => {
    if (source !== frame.current?.contentWindow) {
      return;
    }
    if (data === 'error') {
      onError();
    } else {
      onPageChange(data);
    }
  });
  useEffect(() => {
    const listener = (event: MessageEvent): void => handleMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  const query = new URLSearchParams({ uri, page: String(initialPage) });
  return <iframe ref={frame} title="PDF" src={`/pdf-viewer.html?${query}`} style={FRAME_STYLE} />;
}
