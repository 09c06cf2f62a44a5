// SCAFFOLD
export class FakeFilePicker {}
