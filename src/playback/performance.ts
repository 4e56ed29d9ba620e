import { stoppedAt } from './clock';
import { excerptOf } from './excerpt';
import { createFreeMinutes, PLAYLIST_MINUTE } from './freeMinutes';
import { clicks, CLICKS_DURATION_MS } from './madeSounds';
import { type Night, type NightServices, startNight } from './night/night';
import { planRound, type Step } from './night/plan';
import { createPlayer, type Player } from './player';
import { createShowOnStage, type Material } from './showOnStage';
import { createSpeakerName } from './speakerName';
import type { JokeReader } from '../jokes/jokes';
import { createSwitch } from '../lib/createSwitch';
import { createListeners } from '../lib/listeners';
import { offsetFor } from '../show/settings';
import type { Show } from '../show/show';
import type { Analyses } from '../songs/analyses';
import type { SongReader } from '../songs/songReader';
import type { Library } from '../storage/library';

/** What the user must be told, whichever screen is in front. */
export type PerformanceEvent = 'freeMinuteOver' | 'speakerBusy' | 'cannotPlay';

type Program = { kind: 'show'; show: Show; player: Player } | { kind: 'night'; player: Night };

interface Context {
  services: NightServices;
  library: Library;
  songs: Pick<SongReader, 'analysisOf' | 'soundOf'>;
  analyses: Pick<Analyses, 'holdRenewals'>;
  jokes: JokeReader;
}

/** What is on: one show, or the night. Screens send it commands and draw it. */
export function createPerformance({ services, library, songs, analyses, jokes }: Context) {
  const changes = createListeners();
  const events = createListeners<PerformanceEvent>();
  const freeMinutes = createFreeMinutes(library.entitlement, () => events.notify('freeMinuteOver'));
  const onStage = createShowOnStage(library, songs);
  const speakerName = createSpeakerName(services.audio);
  const watchSpeaker = createSwitch(speakerName.watch);
  const holdRenewals = createSwitch(analyses.holdRenewals);
  let program: Program | undefined;

  const status = () => program?.player.status() ?? 'paused';
  const night = () => (program?.kind === 'night' ? program.player : undefined);
  const offsetMs = () => offsetFor(library.settings.get(), speakerName.get());

  function onPlayerChange() {
    const isOn = status() !== 'paused';
    watchSpeaker(isOn);
    holdRenewals(isOn);
    changes.notify();
  }

  function putOn(next: Program | undefined) {
    if (program?.kind === 'night') program.player.exit();
    else program?.player.pause();
    program = next;
    next?.player.subscribe(onPlayerChange);
    onPlayerChange();
  }

  /** Runs `work` at once or, if a night is on, when that is over. */
  function afterNight(work: () => void) {
    const isOver = () => (night()?.state().phase ?? 'over') === 'over';
    if (isOver()) return work();
    const unsubscribe = changes.subscribe(() => {
      if (!isOver()) return;
      unsubscribe();
      work();
    });
  }

  async function openSong(show: Show, material: Material) {
    onStage.open(show.id, material);
    await onStage.whenRead(); // A song whose mouths can't be read isn't played.
    return songs.soundOf(show.songId);
  }

  async function openStep(step: Step) {
    if (step.kind !== 'joke') return openSong(step.show, 'trimmed');
    const joke = await jokes.open(step.joke);
    if (night()?.state().step === step) onStage.open(step.show.id, joke);
    return joke.sound;
  }

  function prepare(step: Step) {
    const opening = step.kind === 'joke' ? jokes.open(step.joke) : songs.soundOf(step.show.songId);
    opening.catch(() => {}); // It fails again at its turn, and is skipped then.
  }

  /** At the end of the free minute, the program stops and rewinds. */
  function charge(minuteId: string, playedMs: number) {
    if (!freeMinutes.charge(minuteId, playedMs)) return;
    program?.player.pause();
    program?.player.seek(0);
  }

  function createShowPlayer(show: Show) {
    const songMs = () => library.songs.get(show.songId)?.durationMs ?? 0;
    const excerpt = () => excerptOf(songMs(), onStage.range());
    const player = createPlayer(services, {
      openSound: () => openSong(show, onStage.material()),
      excerpt,
      // A show that is sung to its last instant still takes its bow.
      silenceMs() {
        const staged = onStage.get();
        return typeof staged === 'object' ? staged.getScore().overrunMs : 0;
      },
      offsetMs,
      onPlayed: (ms) => charge(show.id, ms),
      onSpeakerBusy() {
        player.pause();
        events.notify('speakerBusy');
      },
      onError: () => events.notify('cannotPlay'),
    });
    return player;
  }

  return {
    /** A show that is on already keeps its place. */
    openShow(showId: string, material: 'trimmed' | 'whole' = 'trimmed') {
      const show = library.shows.get(showId);
      if (!show) return;
      const current = program?.kind === 'show' ? program.show : undefined;
      const isOn = current?.id === show.id && current.songId === show.songId;
      if (!isOn) putOn({ kind: 'show', show, player: createShowPlayer(show) });
      onStage.open(show.id, material);
    },

    startNight() {
      const playlist = library.playlist.get();
      const sources = { playlist, shows: library.shows.all(), songs: library.songs.all() };
      const seed = Date.now();
      const player = startNight(services, {
        playlist,
        planRound: (round) => planRound(sources, seed, round),
        openSound: openStep,
        prepare,
        offsetMs,
        onPlayed(step, ms) {
          if (step.kind !== 'joke') charge(PLAYLIST_MINUTE, ms);
        },
      });
      putOn(player && { kind: 'night', player });
    },

    night,
    afterNight,
    onStage,
    freeMinutes,
    speakerName,
    /** For finding the speaker's delay. It plays beside the program, which keeps its place. */
    clickPlayer: createPlayer(services, {
      openSound: async () => clicks(),
      excerpt: () => excerptOf(CLICKS_DURATION_MS),
      offsetMs,
      onSpeakerBusy: () => events.notify('speakerBusy'),
      onError: () => events.notify('speakerBusy'),
    }),

    play: () => program?.player.play(),
    pause: () => program?.player.pause(),
    seek: (positionMs: number) => program?.player.seek(positionMs),
    positionMs: () => program?.player.positionMs() ?? 0,
    reading: () => program?.player.reading() ?? stoppedAt(0),
    status,
    subscribe: changes.subscribe,
    onEvent: events.subscribe,
  };
}
