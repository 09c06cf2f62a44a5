// SCAFFOLD
export interface AudioPlayer {}
