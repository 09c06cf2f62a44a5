// SCAFFOLD
export class FakeGoogleSignIn {}
