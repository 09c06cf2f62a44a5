export interface PdfPosition {
  /** From 1. */
  page: number;
  pageCount: number;
}

/** A view that fills its parent with the pages of a PDF, in one scrolling column. */
export interface PdfViewProps {
  /** A local file. */
  uri: string;
  initialPage: number;
  /** Called once the file has loaded, and whenever another page scrolls into view. */
  onPageChange: (position: PdfPosition) => void;
  onError: () => void;
}
