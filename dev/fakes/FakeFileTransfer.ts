// SCAFFOLD
export class FakeFileTransfer {}
