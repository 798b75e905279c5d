import type { LiveSocket } from '@/lib/live/types';

/** A socket whose server side is driven by the test. */
export class FakeSocket implements LiveSocket {
  readonly sentMessages: unknown[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: MessageEvent) => void) | null = null;
  onclose: ((event: CloseEvent) => void) | null = null;

  constructor(readonly url: string) {}

  send(text: string): void {
    this.sentMessages.push(JSON.parse(text));
  }

  close(): void {
    this.emitClose(1000);
  }

  emitOpen(): void {
    this.onopen?.();
  }

  emitMessage(type: 'ready' | 'invalidate'): void {
    this.onmessage?.({ data: JSON.stringify({ type }) } as MessageEvent);
  }

  emitClose(code: number): void {
    this.isClosed = true;
    this.onclose?.({ code } as CloseEvent);
  }
}
