import type { SocketConnection, SocketOptions } from '@/device';

const NORMAL_CLOSE_CODE = 1000;
const ABNORMAL_CLOSE_CODE = 1006;

/** The `emit…` methods act as the server. */
export class FakeSocket implements SocketConnection {
  state: 'connecting' | 'open' | 'closed' = 'connecting';
  sentFrames: unknown[] = [];

  constructor(readonly options: SocketOptions) {}

  send(text: string) {
    if (this.state !== 'open') throw new Error(`send called with state=${this.state}`);
    this.sentFrames.push(JSON.parse(text));
  }

  close() {
    this.emitClose(NORMAL_CLOSE_CODE);
  }

  emitOpen() {
    this.state = 'open';
    this.options.onOpen();
  }

  emitFrames(...frames: unknown[]) {
    frames.forEach((frame) => this.options.onMessage(JSON.stringify(frame)));
  }

  emitClose(closeCode = ABNORMAL_CLOSE_CODE) {
    if (this.state === 'closed') return;
    this.state = 'closed';
    this.options.onClose(closeCode);
  }
}
