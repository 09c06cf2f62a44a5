// SCAFFOLD
export interface FileTransfer {}
