import { randomUUID } from 'node:crypto';

export function createFakeSystem() {
  const foregroundListeners = new Set();
  const system = {
    online: true,
    awakeHolds: 0,
    newId: randomUUID,
    isOnline: async () => system.online,
    copyText: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
    keepAwake() {
      system.awakeHolds++;
      return () => void system.awakeHolds--;
    },
    onForegroundChange(listener) {
      foregroundListeners.add(listener);
      return () => void foregroundListeners.delete(listener);
    },
    setForeground: (inForeground) => foregroundListeners.forEach((report) => report(inForeground)),
  };
  return system;
}
