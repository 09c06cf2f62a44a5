// SCAFFOLD
export class FakeShareSheet {}
