import type { System } from '../services/system';

export type Foreground = ReturnType<typeof watchForeground>;

/** Follows the app in and out of the foreground, for as long as the app lives. */
export function watchForeground(system: Pick<System, 'onForegroundChange'>) {
  let inForeground = true;
  let departures = 0;
  const waiting: (() => void)[] = [];

  system.onForegroundChange((isBack) => {
    inForeground = isBack;
    if (isBack) waiting.splice(0).forEach((resume) => resume());
    else departures += 1;
  });

  return {
    /** Waits for the foreground. The visit ends when the app next leaves it. */
    async visit() {
      while (!inForeground) await new Promise<void>((resume) => waiting.push(resume));
      const departuresBefore = departures;
      return { hasEnded: () => departures > departuresBefore };
    },
  };
}
