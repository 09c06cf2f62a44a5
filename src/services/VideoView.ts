// SCAFFOLD
export interface VideoViewProps {}
