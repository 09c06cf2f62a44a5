import type { Clipboard } from '../../src/services/Clipboard';

export class FakeClipboard implements Clipboard {
  text = '';

  copyText(text: string): void {
    this.text = text;
  }
}
