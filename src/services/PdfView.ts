// SCAFFOLD
export interface PdfViewProps {}
