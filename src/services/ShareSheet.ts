// SCAFFOLD
export interface ShareSheet {}
