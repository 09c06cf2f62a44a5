// SCAFFOLD
export interface GoogleSignIn {}
