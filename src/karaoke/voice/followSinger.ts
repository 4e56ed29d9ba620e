import { listen, type MicrophoneListeners, type MicrophoneServices } from './listen';
import { createLiveMouth, type Voice } from './liveMouth';
import { createShapeFinder } from './shapeFinder';
import { createLiveShaper } from '../../analysis/liveShaper';
import type { Services } from '../../services';
import { MICROPHONE_RATE } from '../../services/microphone';

interface Listeners extends MicrophoneListeners {
  onVoice(voice: Voice): void;
}

/** Reports the voice at the microphone, until the returned function is called. */
export function followSinger(
  services: MicrophoneServices & Pick<Services, 'models'>,
  { onVoice, onSamples, onStatus }: Listeners,
): () => void {
  const mouth = createLiveMouth(onVoice);
  let finder: ReturnType<typeof createShapeFinder> | undefined;
  const loading = createLiveShaper(services.models, MICROPHONE_RATE).then(
    (shaper) => (finder = createShapeFinder(shaper, mouth.setShape)),
    (error: unknown) => console.warn('The live model did not load, so the jaw works alone', error),
  );

  const stopListening = listen(services, {
    onStatus,
    onSamples(samples) {
      mouth.hear(samples);
      finder?.hear(samples);
      onSamples(samples);
    },
  });

  return () => {
    stopListening();
    void loading.then(() => finder?.release());
  };
}
