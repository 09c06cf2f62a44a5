// SCAFFOLD
export class FakeFileStore {}
