// SCAFFOLD
export interface FileStore {}
