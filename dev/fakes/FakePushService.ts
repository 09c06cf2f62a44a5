// SCAFFOLD
export class FakePushService {}
