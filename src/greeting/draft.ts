import { greetingSound } from './greetingSound';
import { nextSpeaker, type Part, type Speaker, timeLeftMs, timeParts } from './parts';
import { findSpeech, opennessAt } from './speech';
import { VOICES } from './voices';
import { createSingAlong, type SingAlong } from '../karaoke/singAlong';
import { createListeners } from '../lib/listeners';
import { countStarted } from '../lib/spans';
import { feedSpeaker } from '../playback/feedSpeaker';
import type { Services } from '../services';

export interface DraftState {
  parts: readonly Part[];
  /** The index of the chosen part. One past the last chooses the part that is to be recorded. */
  chosen: number;
  /** Who speaks the part that is to be recorded. */
  upcoming: Speaker;
  /** Hand it the microphone's sound. Each part has a new one. */
  recorder: SingAlong;
  activity: 'idle' | 'recording' | 'playing';
  problem: 'nothingHeard' | 'cannotPlay' | null;
}

export type Draft = ReturnType<typeof createDraft>;

/** A greeting in the making, which lives in memory only. `pumpkinCount` take turns at its parts. */
export function createDraft(
  services: Pick<Services, 'audio' | 'soundGraphs' | 'system'>,
  pumpkinCount: number,
) {
  const { notify, subscribe } = createListeners();
  let stopSound = () => {};
  let openness = 0;
  let state: DraftState = {
    parts: [],
    chosen: 0,
    upcoming: nextSpeaker([], pumpkinCount),
    recorder: createRecorder(),
    activity: 'idle',
    problem: null,
  };

  function update(changes: Partial<DraftState>) {
    state = { ...state, ...changes };
    notify();
  }

  function createRecorder(): SingAlong {
    const reachesLimit = (_: number, atMs: number) => atMs >= timeLeftMs(state.parts);
    const recorder = createSingAlong(services, { backing: null, reachesLimit });
    // It also stops by itself, at the limit or for a call.
    const unsubscribe = recorder.subscribe(() => {
      if (recorder.status() === 'singing') return;
      unsubscribe();
      void keepRecording(recorder);
    });
    return recorder;
  }

  async function keepRecording({ take }: SingAlong) {
    const speech = await findSpeech(take.toSound(0));
    update({
      parts: speech ? [...state.parts, { ...state.upcoming, speech }] : state.parts,
      problem: speech ? null : 'nothingHeard',
      recorder: createRecorder(),
      activity: 'idle',
    });
  }

  /** Plays the parts from `first` up to `end`, choosing each as it is heard. */
  function play(first: number, end = first + 1) {
    stopPlaying();
    const parts = timeParts(state.parts.slice(first, end));
    if (parts.length === 0) return;
    const fail = () => {
      stopPlaying();
      update({ problem: 'cannotPlay' });
    };
    openness = 0;
    update({ activity: 'playing', chosen: first, problem: null });
    stopSound = feedSpeaker(services.audio, greetingSound(services.soundGraphs, parts), 0, {
      onPosition(positionMs) {
        const index = countStarted(parts, positionMs) - 1;
        const part = parts[index];
        if (!part) return;
        openness = opennessAt(part.speech, (positionMs - part.startMs) * VOICES[part.voice].speed);
        if (first + index === state.chosen) notify();
        else update({ chosen: first + index });
      },
      onEnd: stopPlaying,
      onSpeakerBusy: fail,
      onError: fail,
    });
  }

  function stopPlaying() {
    if (state.activity !== 'playing') return;
    stopSound();
    update({ activity: 'idle' });
  }

  return {
    subscribe,
    state: () => state,
    /** Of the mouth that is being played. It changes too often to be in `state`. */
    openness: () => (state.activity === 'playing' ? openness : 0),
    playPart: (index: number) => play(index),
    playAll: () => play(0, state.parts.length),

    record() {
      state.recorder.sing();
      update({ activity: 'recording', problem: null });
    },

    /** Stops playing, or stops recording and keeps what was said. */
    stop() {
      stopPlaying();
      state.recorder.pause();
    },

    chooseNewPart() {
      stopPlaying();
      const { parts } = state;
      update({ chosen: parts.length, upcoming: nextSpeaker(parts, pumpkinCount), problem: null });
    },

    cancelNewPart: () => update({ chosen: state.parts.length - 1, problem: null }),

    /** Changes who speaks the chosen part, and plays it that way. */
    changeSpeaker(changes: Partial<Speaker>) {
      const { parts, chosen, upcoming } = state;
      if (chosen === parts.length) return update({ upcoming: { ...upcoming, ...changes } });
      update({ parts: parts.map((part, at) => (at === chosen ? { ...part, ...changes } : part)) });
      play(chosen);
    },

    removeChosenPart() {
      stopPlaying();
      const parts = state.parts.filter((_, at) => at !== state.chosen);
      const chosen = Math.max(0, state.chosen - 1);
      update({ parts, chosen, upcoming: nextSpeaker(parts, pumpkinCount), problem: null });
    },
  };
}
