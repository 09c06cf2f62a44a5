// SCAFFOLD
export class FakeAudioPlayer {}
