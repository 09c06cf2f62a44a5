// SCAFFOLD
export interface FilePicker {}
