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

  function hear(samples: Float32Array) {
    silentChecks = 0;
    if (!stopped) onSamples(samples);
  }

  async function open(): Promise<MicrophoneStatus> {
    if (!(await microphone.hasPermission())) return 'denied';
    opened = await microphone.open(hear);
    silentChecks = 0;
    return 'listening';
  }

  async function close() {
    const closing = opened;
    opened = undefined;
    await closing?.close();
  }

  async function mend() {
    const wanted = inForeground && !stopped;
    // One check without a buffer may only mean a slow start, or a busy JavaScript thread.
    const alive = silentChecks++ < 2;
    if (opened && !(wanted && alive && (await opened.isSameDevice()))) await close();
    if (!opened && wanted) onStatus(await open());
  }

  async function check() {
    await inTurn(mend).catch(() => onStatus('busy'));
    clearTimeout(timer);
    if (inForeground && !stopped) timer = setTimeout(check, CHECK_MS);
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
