// SCAFFOLD
export interface AudioRecorder {}
