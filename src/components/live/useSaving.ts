import { useEffect, useState } from 'react';

import type { Watch } from '../../lib/watch';
import { describeImportError } from '../../songs/songErrors';
import { useNotify } from '../../ui/Notices';
import { useApp } from '../app/useApp';

type Save = (watch: Watch) => Promise<void>;

/** Runs a recording's save with the phone awake, and says why if it fails. */
export function useSaving() {
  const { system } = useApp().services;
  const notify = useNotify();
  const [job, setJob] = useState<AbortController>();
  const [progress, onProgress] = useState(0);
  useEffect(() => () => job?.abort(), [job]);

  async function run(save: Save) {
    const controller = new AbortController();
    const letSleep = system.keepAwake();
    onProgress(0);
    setJob(controller);
    try {
      await save({ signal: controller.signal, onProgress });
    } catch (error) {
      if (!controller.signal.aborted) notify(describeImportError(error));
    } finally {
      letSleep();
      setJob(undefined);
    }
  }

  return {
    start: (save: Save) => void run(save),
    /** For a `<ProgressPrompt>`, while the save lasts. */
    underWay: job && { title: 'Saving your recording…', progress, onCancel: () => job.abort() },
  };
}
