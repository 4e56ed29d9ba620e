import type { Analyses } from './analyses';
import { copyIn } from './copyIn';
import { findSameSong } from './findSameSong';
import { alreadyHereMessage, cutShortMessage, LINK_MESSAGE } from './importMessages';
import {
  createImportQueue,
  type ImportJob,
  type ImportResult,
  type NamedResult,
  refusalOf,
} from './importQueue';
import type { Replacement } from './replaceSong';
import { ImportError } from './songErrors';
import { DEMO_TITLE, isDemo, type SongImporter } from './songImporter';
import type { SongReader } from './songReader';
import { createListeners } from '../lib/listeners';
import type { Services } from '../services';
import type { IncomingFile, PickedFile, SongSource } from '../services/picker';
import type { Show } from '../show/show';
import type { Song } from '../show/song';
import type { Library } from '../storage/library';

interface Parts {
  services: Pick<Services, 'files' | 'picker' | 'system'>;
  library: Library;
  songs: SongImporter &
    Pick<SongReader, 'isMissing'> & { replace(replacement: Replacement): Promise<void> };
  analyses: Pick<Analyses, 'analyze'>;
  performance: { afterNight(work: () => void): void };
  backups: {
    isZip(picked: PickedFile): Promise<boolean>;
    open: Take;
    bringBackOldLibrary(job: ImportJob): Promise<ImportResult>;
  };
}

export interface ImportsState {
  /** The system's picker is open, or is fetching what was picked. */
  isPicking: boolean;
  /** The results whose messages the user hasn't dismissed. */
  unread: NamedResult[];
  /** Waits for the user's yes or no. */
  replacement: Replacement | null;
}

type Take = (picked: PickedFile, job: ImportJob) => Promise<ImportResult>;

/** Every way in which a file joins the library. It works whatever screen is open. */
export function startImports({ services, library, songs, analyses, performance, backups }: Parts) {
  const { files, picker, system } = services;
  const changes = createListeners();
  const finishes = createListeners<NamedResult[]>();
  let state: ImportsState = { isPicking: false, unread: [], replacement: null };

  function update(changed: Partial<ImportsState>) {
    state = { ...state, ...changed };
    changes.notify();
  }

  function tell(results: NamedResult[]) {
    update({ unread: [...state.unread, ...results.filter(({ message }) => message)] });
  }

  const queue = createImportQueue(system, (results, canceled) => {
    tell(results);
    if (!canceled) finishes.notify(results);
  });

  function enqueue(file: IncomingFile, take: Take) {
    queue.add(file.name, (job) =>
      copyIn(files, file, job)
        .then((picked) => take(picked, job))
        .finally(() => files.remove(file.path)),
    );
  }

  async function pick(source: SongSource, take: Take) {
    if (state.isPicking) return;
    update({ isPicking: true });
    try {
      for (const file of await picker.pickSongs(source)) enqueue(file, take);
    } catch (cause) {
      tell([{ name: '', ...refusalOf(new ImportError('unreachable', { cause })) }]);
    }
    update({ isPicking: false });
  }

  function analyze(show: Show, { isNew = true } = {}): ImportResult {
    // An analysis takes the cores that the show on the porch needs.
    performance.afterNight(() => void analyses.analyze(show.songId));
    return { analysis: { show, isNew } };
  }

  async function showWithSame(song: Song): Promise<Show | undefined> {
    const same = await findSameSong(files, song, library.songs.all());
    return library.shows.all().find(({ songId }) => songId === same?.id);
  }

  async function takeFile(
    picked: PickedFile,
    job: ImportJob,
    wasShared = false,
  ): Promise<ImportResult> {
    if (await backups.isZip(picked)) return backups.open(picked, job);
    const song = await songs.storePickedFile(picked, job);
    // Android hands a share over again when it brings back an app that it had closed.
    const twin = wasShared && (await showWithSame(song));
    if (twin) {
      await songs.discard(song);
      return { message: alreadyHereMessage(twin) };
    }
    const message = song.isCutShort ? cutShortMessage(song) : undefined;
    return { ...analyze(await songs.addWithShow(song)), message };
  }

  async function offerReplacement(show: Show, picked: PickedFile, job: ImportJob) {
    const song = await songs.storePickedFile(picked, job);
    const oldIsMissing = await songs.isMissing(show.songId);
    await declineReplacement();
    // The show may have been deleted while the file was on its way.
    if (library.shows.get(show.id)) update({ replacement: { show, song, oldIsMissing } });
    else await songs.discard(song);
    return {};
  }

  async function declineReplacement() {
    const { replacement } = state;
    update({ replacement: null });
    // What won't go now goes at the next launch.
    if (replacement) await songs.discard(replacement.song).catch(() => {});
  }

  function acceptReplacement() {
    const { replacement } = state;
    if (!replacement) return;
    update({ replacement: null });
    const { show, song } = replacement;
    queue.add(song.title, async () => {
      await songs.replace(replacement);
      return analyze({ ...show, songId: song.id }, { isNew: false });
    });
  }

  picker.onShared((shared) => {
    if (shared.kind === 'text') tell([{ name: '', message: LINK_MESSAGE }]);
    else
      for (const file of shared.files) enqueue(file, (picked, job) => takeFile(picked, job, true));
  });

  return {
    pickSongs: (source: SongSource) => void pick(source, takeFile),
    pickBackups: () => void pick('backups', takeFile),
    bringBackOldLibrary: () => queue.add('Your old library', backups.bringBackOldLibrary),

    addDemo() {
      queue.add(DEMO_TITLE, async ({ signal }) =>
        signal.aborted || library.songs.all().some(isDemo) ? {} : analyze(await songs.importDemo()),
      );
    },

    pickReplacement: (show: Show) =>
      void pick('oneFile', (picked, job) => offerReplacement(show, picked, job)),
    acceptReplacement,
    declineReplacement: () => void declineReplacement(),

    dismissMessages: () => update({ unread: [] }),
    state: () => state,
    subscribe: changes.subscribe,

    /** Songs that are in already stay. */
    cancel: queue.cancel,
    progress: queue.progress,
    onProgress: queue.subscribe,
    /** Reports the results of all that ran together, unless they were canceled. */
    onFinish: finishes.subscribe,
  };
}
