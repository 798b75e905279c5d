export interface PushMessage {
  notificationId: string;
  text: string;
}

export type PushHandler = (message: PushMessage) => void;

export interface PushService {
  /** Resolves to the device's push token, or null when push is denied or unavailable. */
  register(): Promise<string | null>;
  /** Calls `handler` for each message until the returned function is called. */
  onReceive(handler: PushHandler): () => void;
}

/** Empty until a push vendor is chosen: it has no token and receives no message. */
export const pushService: PushService = {
  register: async () => null,
  onReceive: () => () => undefined,
};
