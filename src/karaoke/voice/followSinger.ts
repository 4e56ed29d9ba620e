import { listen, type MicrophoneListeners, type MicrophoneServices } from './listen';
import { createLiveMouth, type Voice } from './liveMouth';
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
  const loading = createLiveShaper(services.models, MICROPHONE_RATE).catch((error: unknown) => {
    console.warn('The live model did not load, so the jaw works alone', error);
    return undefined;
  });
  void loading.then(mouth.setShaper);

  const stopListening = listen(services, {
    onStatus,
    onSamples(samples) {
      mouth.hear(samples);
      onSamples(samples);
    },
  });

  return () => {
    stopListening();
    void loading.then(async (shaper) => {
      await mouth.setShaper(undefined);
      await shaper?.release();
    });
  };
}
