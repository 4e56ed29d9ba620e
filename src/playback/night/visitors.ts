import { createLiveShaper, type LiveShaper } from '../../analysis/liveShaper';
import { listen, type MicrophoneServices, type MicrophoneStatus } from '../../karaoke/voice/listen';
import { powerOf } from '../../karaoke/voice/liveMouth';
import { oneAtATime } from '../../lib/oneAtATime';
import type { Services } from '../../services';
import { MICROPHONE_RATE } from '../../services/microphone';

/** However quiet the street, a murmur isn't a call. */
const QUIETEST_STREET_DB = -60;
const CALL_ABOVE_STREET_DB = 10;

// Time constants. A neighbor's party soon becomes the street, and a call doesn't.
const STREET_RISE_MS = 4000;
const STREET_FALL_MS = 1000;

/** The model must hear a voice this many times running, which takes about a syllable. */
const VOICED_RUNS = 3;
const RUN_EVERY_MS = 50;
const VOICE_CHANCE = 0.5;

const lengthMs = (samples: Float32Array) => (samples.length * 1000) / MICROPHONE_RATE;

export type VisitorServices = MicrophoneServices & Pick<Services, 'models'>;

interface Listeners {
  /** While it is false, what the microphone hears is dropped unread. */
  isAsleep(): boolean;
  onCall(): void;
  onStatus(status: MicrophoneStatus): void;
}

/**
 * Reports a voice that stands out from the street, until the returned function is called. The
 * microphone stays open through the songs, because iOS chooses the speaker afresh when it opens.
 */
export function listenForVisitors(
  services: VisitorServices,
  { isAsleep, onCall, onStatus }: Listeners,
): () => void {
  let finder: ReturnType<typeof createCallFinder> | undefined;
  const loading = createLiveShaper(services.models, MICROPHONE_RATE).then(
    (shaper) => (finder = createCallFinder(shaper, () => isAsleep() && onCall())),
    (error: unknown) => console.warn('The live model did not load, so only a tap wakes', error),
  );
  const stopListening = listen(services, {
    onStatus,
    onSamples(samples) {
      if (isAsleep()) finder?.hear(samples).catch(console.warn);
    },
  });

  return () => {
    stopListening();
    void loading.then(() => finder?.release());
  };
}

/** Takes each buffer in turn. The model runs only on what stands out, which keeps the phone cool. */
export function createCallFinder(shaper: LiveShaper, onCall: () => void) {
  const standsOut = createStreetNoise();
  const latest = new Float32Array(shaper.windowSamples);
  const inTurn = oneAtATime();
  let loudMs = 0;
  let voicedRuns = 0;

  async function hear(samples: Float32Array) {
    latest.copyWithin(0, samples.length).set(samples, latest.length - samples.length);
    loudMs = standsOut(samples) ? loudMs + lengthMs(samples) : 0;
    if (loudMs === 0) voicedRuns = 0;
    if (loudMs < RUN_EVERY_MS) return;
    loudMs = 0;
    const { voice } = await inTurn(() => shaper.shape(latest.slice()));
    voicedRuns = voice >= VOICE_CHANCE ? voicedRuns + 1 : 0;
    if (voicedRuns === VOICED_RUNS) onCall();
  }

  return { hear, release: () => inTurn(shaper.release) };
}

/** Learns how loud the street is, and says whether each buffer is well above that. */
function createStreetNoise() {
  let streetDb: number | undefined;
  return function standsOut(samples: Float32Array): boolean {
    const levelDb = Math.max(QUIETEST_STREET_DB, 10 * Math.log10(powerOf(samples)));
    streetDb ??= levelDb;
    const paceMs = levelDb > streetDb ? STREET_RISE_MS : STREET_FALL_MS;
    streetDb += ((levelDb - streetDb) * lengthMs(samples)) / paceMs;
    return levelDb > streetDb + CALL_ABOVE_STREET_DB;
  };
}
