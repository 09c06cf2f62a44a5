// SCAFFOLD
export class FakeAudioRecorder {}
