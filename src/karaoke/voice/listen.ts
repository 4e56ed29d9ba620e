import { oneAtATime } from '../../lib/oneAtATime';
import type { Services } from '../../services';
import type { OpenMicrophone } from '../../services/microphone';

/** It is `busy` while a call or another app has it, and comes back by itself. */
export type MicrophoneStatus = 'listening' | 'denied' | 'busy';

export interface MicrophoneServices {
  microphone: Services['microphone'];
  system: Pick<Services['system'], 'onForegroundChange'>;
}

export interface MicrophoneListeners {
  onSamples(samples: Float32Array): void;
  onStatus(status: MicrophoneStatus): void;
}

/** Neither system reliably says that it took the microphone or gave it back, so we look. */
export const CHECK_MS = 500;

/** Fewer checks without a buffer may only mean a slow start, or a busy JavaScript thread. */
const DEAD_AFTER_CHECKS = 3;

/** Shared, so that one screen has closed the microphone before the next opens it. */
const inTurn = oneAtATime();

/** Keeps the microphone open while the app is in front, until the returned function is called. */
export function listen(
  { microphone, system }: MicrophoneServices,
  { onSamples, onStatus }: MicrophoneListeners,
): () => void {
  let opened: OpenMicrophone | undefined;
  let silentChecks = 0;
  let inForeground = true;
  let stopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const isWanted = () => inForeground && !stopped;

  function hear(samples: Float32Array) {
    silentChecks = 0;
    if (!stopped) onSamples(samples);
  }

  async function close() {
    const closing = opened;
    opened = undefined;
    await closing?.close();
  }

  async function keepOpen() {
    silentChecks += 1;
    const isWorking = silentChecks < DEAD_AFTER_CHECKS && (await opened?.isSameDevice());
    if (isWorking) return;
    await close();
    if (!(await microphone.hasPermission())) return onStatus('denied');
    opened = await microphone.open(hear);
    silentChecks = 0;
    onStatus('listening');
  }

  async function check() {
    await inTurn(() => (isWanted() ? keepOpen() : close())).catch(() => onStatus('busy'));
    clearTimeout(timer);
    if (isWanted()) timer = setTimeout(check, CHECK_MS);
  }

  const stopWatching = system.onForegroundChange((isBack) => {
    inForeground = isBack;
    void check();
  });
  inTurn(() => microphone.askPermission()).then(check, check);

  return () => {
    stopped = true;
    stopWatching();
    void check();
  };
}
