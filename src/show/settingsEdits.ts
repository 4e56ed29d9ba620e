import { MAX_OFFSET_MS, MAX_RECORDING_DELAY_MS, MIN_OFFSET_MS } from './settings';
import { clamp } from '../lib/curves';
import type { Library } from '../storage/library';

export function createSettingsEdits({ settings }: Library) {
  return {
    switchEyes(behavior: 'blink' | 'glance' | 'followSinger', on: boolean) {
      settings.update({ [behavior]: on });
    },

    setOffset(ms: number, speakerName?: string) {
      const offsetMs = clamp(Math.round(ms), MIN_OFFSET_MS, MAX_OFFSET_MS);
      if (speakerName === undefined) return settings.update({ offsetMs });
      const others = settings.get().speakerOffsets.filter(({ name }) => name !== speakerName);
      settings.update({ speakerOffsets: [...others, { name: speakerName, offsetMs }] });
    },

    setRecordingDelay(ms: number) {
      settings.update({ recordingDelayMs: clamp(Math.round(ms), 0, MAX_RECORDING_DELAY_MS) });
    },

    acceptRightsReminder: () => settings.update({ rightsReminderSeen: true }),
  };
}
