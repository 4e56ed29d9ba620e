import type { System } from '../../src/services/system';

export const previewSystem: System = {
  newId: () => crypto.randomUUID(),
  isOnline: async () => navigator.onLine,
  copyText: (text) => navigator.clipboard.writeText(text),
  openSettings: async () => alert('A phone opens its settings here.'),
  keepAwake: () => () => {},
  onForegroundChange(listener) {
    const report = () => listener(!document.hidden);
    document.addEventListener('visibilitychange', report);
    return () => document.removeEventListener('visibilitychange', report);
  },
};
