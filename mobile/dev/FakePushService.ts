import type { PushHandler, PushMessage, PushService } from '@/lib/push/PushService';

export const FAKE_PUSH_TOKEN = 'fake-push-token';

export class FakePushService implements PushService {
  private readonly handlers = new Set<PushHandler>();

  /** A null `token` stands for a denied permission. */
  constructor(private readonly token: string | null = FAKE_PUSH_TOKEN) {}

  async register(): Promise<string | null> {
    return this.token;
  }

  onReceive(handler: PushHandler): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  emit(message: PushMessage): void {
    this.handlers.forEach((handler) => handler(message));
  }
}
