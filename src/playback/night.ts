import { stoppedAt } from './clock';
import { silence } from './madeSounds';
import { createPlayer, type Player, type PlayerOptions, type PlayerServices } from './player';
import { nextTimeOfDay } from './stopTime';
import { createListeners } from '../lib/listeners';
import type { Playlist } from '../show/playlist';
import type { Show } from '../show/show';

export type NightEnding = 'lastSong' | 'stopTime' | 'nothingPlays';

export interface NightState {
  /** The show that is singing or, in a pause, the one that is about to. */
  show: Show;
  phase: 'song' | 'pause' | 'over';
  ending?: NightEnding;
  /** The shows whose songs wouldn't play when last tried. */
  skipped: Show[];
}

/** A playlist that is played like one song. Playing a night that is over starts it again. */
export interface Night extends Player {
  state(): NightState;
  skip(): void;
}

interface NightOptions {
  shows: [Show, ...Show[]];
  playlist: Pick<Playlist, 'loop' | 'pauseSeconds' | 'stopMinute'>;
  playerFor(show: Show, listeners: Pick<PlayerOptions, 'onEnd' | 'onError'>): Player;
}

export function createNight(services: PlayerServices, options: NightOptions): Night {
  const { shows, playlist, playerFor } = options;
  const { notify, subscribe } = createListeners();
  let state: NightState = { show: shows[0], phase: 'song', skipped: [] };
  let player: Player | undefined;
  let stopAtMs = Infinity;

  function begin() {
    const { stopMinute } = playlist;
    stopAtMs = stopMinute === null ? Infinity : nextTimeOfDay(stopMinute, Date.now());
    state = { show: shows[0], phase: 'song', skipped: [] };
    sing(shows[0]);
  }

  function playPhase(phase: 'song' | 'pause', show: Show, next: Player) {
    player?.pause();
    state = { ...state, show, phase };
    player = next;
    player.subscribe(notify);
    player.play();
  }

  function sing(show: Show) {
    const song = playerFor(show, {
      onEnd() {
        state = { ...state, skipped: skippedBesides(show) };
        moveTo(following(show), playlist.pauseSeconds > 0 ? pauseBefore : sing);
      },
      onError() {
        state = { ...state, skipped: [...skippedBesides(show), show] };
        if (state.skipped.length === shows.length) end('nothingPlays');
        else moveTo(following(show), sing);
      },
    });
    playPhase('song', show, song);
  }

  /** A pause is played as silence, so it waits out a call and keeps the speaker's link open. */
  function pauseBefore(show: Show) {
    const goOn = () => moveTo(show, sing);
    const gap = createPlayer(services, {
      openSound: async () => silence(playlist.pauseSeconds * 1000),
      onEnd: goOn,
      onError: goOn,
    });
    playPhase('pause', show, gap);
  }

  function moveTo(show: Show | undefined, start: (show: Show) => void) {
    if (Date.now() >= stopAtMs) end('stopTime');
    else if (show) start(show);
    else end('lastSong');
  }

  function end(ending: NightEnding) {
    player?.pause();
    player = undefined;
    state = { ...state, phase: 'over', ending };
    notify();
  }

  function following(show: Show) {
    return shows[shows.indexOf(show) + 1] ?? (playlist.loop ? shows[0] : undefined);
  }

  function skippedBesides(show: Show) {
    return state.skipped.filter((skipped) => skipped !== show);
  }

  return {
    play: () => (player ? player.play() : begin()),
    pause: () => player?.pause(),
    seek: (positionMs) => player?.seek(positionMs),
    skip: () => moveTo(state.phase === 'pause' ? state.show : following(state.show), sing),
    positionMs: () => player?.positionMs() ?? 0,
    status: () => player?.status() ?? 'paused',
    reading: () => player?.reading() ?? stoppedAt(0),
    state: () => state,
    subscribe,
  };
}
