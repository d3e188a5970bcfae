import type { PushMessage, PushService } from '@/services/ports';

const handlers = new Set<(message: PushMessage) => void>();
let registered = false;

export function emitPush(message: PushMessage) {
  if (registered) handlers.forEach((handler) => handler(message));
}

export const scriptedPush: PushService = {
  async register() {
    registered = true;
    return 'scripted-push-token';
  },
  onMessage(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },
  async unregister() {
    registered = false;
  },
};
