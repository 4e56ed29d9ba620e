import type { Step } from './plan';
import { createQueue } from './queue';
import { scheduleOf } from './schedule';
import { listenForVisitors, type VisitorServices } from './visitors';
import { STIR_MS } from '../../choreography/restPoseAt';
import { createSwitch } from '../../lib/createSwitch';
import { createListeners } from '../../lib/listeners';
import { type Playlist, SHORTEST_PAUSE_MS } from '../../show/playlist';
import type { Show } from '../../show/show';
import type { Wav } from '../../sound/wav';
import { stoppedAt } from '../clock';
import { excerptOf } from '../excerpt';
import { createPlayer, type Player, type PlayerServices } from '../player';

/** Long enough for a voice assistant to answer. */
export const RECLAIM_AFTER_MS = 15_000;

/** The time is looked at, since a long timer would miss a change of the phone's clock. */
const CHECK_TIME_MS = 1000;

/** With their bow, this outlasts their own song on the slowest speaker, even with no offset set. */
const DEAF_MS = 1000;

const NO_SOUND = excerptOf(0);

export type NightEnding = 'lastSong' | 'stopTime' | 'nothingPlays' | 'exit';

/** A step is held back while it is too `early` or the pumpkins are `asleep`. */
type Opening = 'early' | 'asleep' | 'performing';

export interface NightState {
  step: Step;
  /** The `pause` begins once they have bowed. */
  phase: Opening | 'pause' | 'over';
  /** How long the silence after the step's sound lasts, or the silence that holds it back. */
  silenceMs: number;
  ending?: NightEnding;
  nextShow?: Show;
  /** The shows whose songs wouldn't play when last tried. */
  skipped: Show[];
  microphoneDenied?: boolean;
}

export interface NightOptions {
  playlist: Pick<Playlist, 'loop' | 'startMinute' | 'stopMinute' | 'waitForVisitors'>;
  planRound(round: number): Step[];
  /** Also puts the step on stage. */
  openSound(step: Step): Promise<Wav>;
  /** Decodes a step's sound while the one before plays, so that it starts on time. */
  prepare?(step: Step): void;
  offsetMs(): number;
  onPlayed?(step: Step, ms: number): void;
}

export type NightServices = PlayerServices & VisitorServices;

export type Night = NonNullable<ReturnType<typeof startNight>>;

/** Follows the plan by the clock, like one long song. There is no night if the plan is empty. */
export function startNight(services: NightServices, options: NightOptions) {
  const { playlist, planRound } = options;
  const queue = createQueue(planRound, playlist.loop);
  const firstSong = queue.takeSong();
  if (!firstSong) return undefined;

  const { notify, subscribe } = createListeners();
  const { startAtMs, stopAtMs } = scheduleOf(playlist, Date.now());
  const isLate = () => Date.now() >= stopAtMs;
  const songOpening = () => (playlist.waitForVisitors && !isLate() ? 'asleep' : 'performing');
  let state: NightState = { step: firstSong, phase: 'early', silenceMs: Infinity, skipped: [] };
  let latestSong = firstSong;
  let player: Player | undefined;
  let stopPlayer = () => {};
  const status = () => player?.status() ?? 'paused';
  const positionMs = () => player?.positionMs() ?? 0;

  const watchTime = createSwitch(() => {
    const timer = setInterval(checkTime, CHECK_TIME_MS);
    // This hears of a return to the app before the player does, and keeps last night's song quiet.
    const stopWatching = services.system.onForegroundChange(checkTime);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  });

  const listenOut = createSwitch(() =>
    listenForVisitors(services, {
      isAsleep: () => state.phase === 'asleep' && status() === 'playing' && positionMs() >= DEAF_MS,
      onCall: wake,
      onStatus: (microphone) => update({ microphoneDenied: microphone === 'denied' }),
    }),
  );

  function update(changes: Partial<NightState>) {
    state = { ...state, ...changes };
    notify();
  }

  /** A wait is played as silence, so it outlasts a call and keeps the speaker's link open. */
  function begin(step: Step | undefined, phase: Opening) {
    if (!step) return end('lastSong');
    const performs = phase === 'performing';
    if (step.kind === 'song') latestSong = step;
    stopPlayer();
    watchTime(true);

    const started = createPlayer(services, {
      async openSound() {
        const sound = await options.openSound(step);
        const next = queue.next();
        if (performs && next) options.prepare?.(next);
        return sound;
      },
      excerpt: () => (performs ? step : NO_SOUND),
      silenceMs: () => state.silenceMs,
      offsetMs: () => (performs ? options.offsetMs() : 0),
      reclaimAfterMs: RECLAIM_AFTER_MS,
      onPlayed: (ms) => options.onPlayed?.(step, ms),
      onEnd: () => (performs ? goOn() : begin(step, 'performing')),
      onError: () => passOver(step, phase),
    });
    const unsubscribe = started.subscribe(onPlayerChange);
    player = started;
    stopPlayer = () => {
      unsubscribe();
      started.pause();
    };

    const pauseMs = isLate() ? SHORTEST_PAUSE_MS : step.pauseMs;
    const silenceMs = performs ? pauseMs : Infinity;
    update({ step, phase, silenceMs, nextShow: queue.nextSong()?.show, ending: undefined });
    started.play();
  }

  function onPlayerChange() {
    const { phase, step } = state;
    listenOut(playlist.waitForVisitors && phase !== 'early' && status() !== 'paused');
    const hasBowed = phase === 'performing' && positionMs() >= step.endMs + SHORTEST_PAUSE_MS;
    if (hasBowed) update({ phase: 'pause', skipped: skippedBesides(step.show) });
    else notify();
  }

  function goOn() {
    if (isLate()) return end('stopTime');
    const step = queue.take();
    begin(step, step?.kind === 'song' ? songOpening() : 'performing');
  }

  function passOver({ kind, show }: Step, phase: Opening) {
    if (kind !== 'joke') update({ skipped: [...skippedBesides(show), show] });
    const mayPlay = (step: Step) => step.kind === 'song' && !isSkipped(step.show);
    if (kind !== 'song') goOn();
    else if (planRound(0).some(mayPlay)) begin(queue.takeSong(), phase);
    else end('nothingPlays');
  }

  const isSkipped = (show: Show) => state.skipped.some(({ id }) => id === show.id);
  const skippedBesides = (show: Show) => state.skipped.filter(({ id }) => id !== show.id);

  /** At the stop time, what is being performed is finished, and anything else ends at once. */
  function checkTime() {
    if (!isLate()) {
      const starts = state.phase === 'early' && Date.now() >= startAtMs && status() === 'playing';
      if (starts) begin(state.step, songOpening());
    } else if (state.phase !== 'performing' || status() !== 'playing') {
      end('stopTime');
    } else if (state.silenceMs > SHORTEST_PAUSE_MS) {
      update({ silenceMs: SHORTEST_PAUSE_MS });
    }
  }

  function wake() {
    if (state.silenceMs === Infinity) update({ silenceMs: positionMs() + STIR_MS });
    player?.play();
  }

  function end(ending: NightEnding) {
    stopPlayer();
    player = undefined;
    watchTime(false);
    listenOut(false);
    update({ phase: 'over', ending });
  }

  /** After the stop time this gives one more song. */
  function playAgain() {
    if (!queue.nextSong()) queue.addRound();
    update({ skipped: [] });
    begin(queue.takeSong(), 'performing');
  }

  begin(firstSong, Date.now() < startAtMs ? 'early' : songOpening());

  return {
    play: () => (player ? player.play() : playAgain()),
    pause: () => player?.pause(),
    seek: (toMs: number) => player?.seek(toMs),
    /** In a pause, a joke or a greeting too, this goes back to the song. */
    restart: () => begin(latestSong, 'performing'),
    skip: () => begin(queue.takeSong(), 'performing'),
    /** Ends a wait for a visitor or for the start time. */
    wake,
    exit: () => end('exit'),
    positionMs,
    status,
    reading: () => player?.reading() ?? stoppedAt(0),
    state: () => state,
    subscribe,
  };
}
