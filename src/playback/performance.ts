import { stoppedAt } from './clock';
import { createFreeMinutes, PLAYLIST_MINUTE } from './freeMinutes';
import { clicks } from './madeSounds';
import { createNight, type Night } from './night';
import { createPlayer, type Player, type PlayerOptions, type PlayerServices } from './player';
import { createShowOnStage } from './showOnStage';
import { createListeners } from '../lib/listeners';
import { showsOf } from '../show/playlist';
import type { Show } from '../show/show';
import type { Analyses } from '../songs/analyses';
import type { SongReader } from '../songs/songReader';
import type { Library } from '../storage/library';

/** What the user must be told, whichever screen is in front. */
export type PerformanceEvent = 'freeMinuteOver' | 'speakerBusy' | 'cannotPlay';

type Program = { kind: 'show'; show: Show; player: Player } | { kind: 'night'; player: Night };

interface Context {
  services: PlayerServices;
  library: Library;
  songs: Pick<SongReader, 'analysisOf' | 'soundOf'>;
  analyses: Pick<Analyses, 'holdRenewals'>;
}

/** What is on: one show, or the night. Screens send it commands and draw it. */
export function createPerformance({ services, library, songs, analyses }: Context) {
  const changes = createListeners();
  const events = createListeners<PerformanceEvent>();
  const freeMinutes = createFreeMinutes(library.entitlement, () => events.notify('freeMinuteOver'));
  const onStage = createShowOnStage(library, songs);
  let program: Program | undefined;
  let letRenew: (() => void) | undefined;

  const status = () => program?.player.status() ?? 'paused';

  function onPlayerChange() {
    if (status() === 'paused') {
      letRenew?.();
      letRenew = undefined;
    } else {
      letRenew ??= analyses.holdRenewals();
    }
    changes.notify();
  }

  function putOn(next: Program) {
    program?.player.pause();
    program = next;
    next.player.subscribe(onPlayerChange);
    changes.notify();
  }

  /** At the end of the free minute it stops and rewinds. */
  function createSongPlayer(
    show: Show,
    minuteId: string,
    options: Omit<PlayerOptions, 'openSound'>,
  ) {
    const player = createPlayer(services, {
      ...options,
      async openSound() {
        onStage.open(show.id);
        await onStage.whenRead(); // A song whose mouths can't be read isn't played.
        return songs.soundOf(show.songId);
      },
      onPlayed(ms) {
        if (!freeMinutes.charge(minuteId, ms)) return;
        player.pause();
        player.seek(0);
      },
    });
    return player;
  }

  /** A show that is on already keeps its place. */
  function openShow(showId: string) {
    const show = library.shows.get(showId);
    const current = program?.kind === 'show' ? program.show : undefined;
    if (!show || (current?.id === show.id && current.songId === show.songId)) return;
    const player = createSongPlayer(show, show.id, {
      onSpeakerBusy() {
        player.pause();
        events.notify('speakerBusy');
      },
      onError: () => events.notify('cannotPlay'),
    });
    putOn({ kind: 'show', show, player });
    onStage.open(show.id);
  }

  function startNight() {
    const playlist = library.playlist.get();
    const [first, ...rest] = showsOf(playlist, library.shows.all());
    if (!first) return;
    const player = createNight(services, {
      shows: [first, ...rest],
      playlist,
      playerFor: (show, listeners) => createSongPlayer(show, PLAYLIST_MINUTE, listeners),
    });
    putOn({ kind: 'night', player });
    player.play();
  }

  return {
    openShow,
    startNight,
    night: () => (program?.kind === 'night' ? program.player : undefined),
    onStage,
    freeMinutes,
    /** For finding the speaker's delay. It plays beside the program, which keeps its place. */
    clickPlayer: createPlayer(services, {
      openSound: async () => clicks(),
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
