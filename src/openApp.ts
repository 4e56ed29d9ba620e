import { createBackups } from './backup/backups';
import { createExporter } from './backup/exporter';
import { createJokeReader } from './jokes/jokes';
import { createParty } from './karaoke/party/party';
import { keepLyricsPronounced } from './lyrics/pronouncing/keepLyricsPronounced';
import { createPerformance } from './playback/performance';
import type { Services } from './services';
import { createPlaylistEdits } from './show/playlistEdits';
import { createPorchEdits } from './show/porchEdits';
import { createSettingsEdits } from './show/settingsEdits';
import type { Show } from './show/show';
import { createShowEdits } from './show/showEdits';
import { startAnalyses } from './songs/analyses';
import { startImports } from './songs/imports';
import { type Replacement, replaceSong } from './songs/replaceSong';
import { createSongImporter } from './songs/songImporter';
import { createSongReader } from './songs/songReader';
import { createCache } from './storage/cache';
import { openLibrary } from './storage/library';
import { recover } from './storage/recover';
import { removeShow } from './storage/removeShow';
import { startCheckout } from './unlock/checkout';
import { createVideoChoiceEdits } from './video/choices';
import { openRenders } from './video/renders';

/** What lives as long as the app does. Screens reach it with `useApp`. */
export type OpenApp = Awaited<ReturnType<typeof openApp>>;

export async function openApp(services: Services) {
  const { files, system } = services;
  const library = await openLibrary(services);
  await recover(services, library);
  keepLyricsPronounced(services.assets, library);

  const reader = createSongReader(services, library);
  const analyses = startAnalyses(services, library, reader);
  const songs = {
    ...reader,
    ...createSongImporter(services, library),
    replace: (replacement: Replacement) => replaceSong(files, library, analyses, replacement),
  };
  const jokes = createJokeReader(services);
  const unlock = startCheckout(services, library);
  const renders = await openRenders({ services, library, songs, jokes }, unlock);
  const performance = createPerformance({ services, library, songs, analyses, jokes });
  const { freeMinutes } = performance;
  freeMinutes.onNearlyUsedUp(unlock.check);
  const shows = createShowEdits(library, system.newId);
  const backups = createBackups(services, library);

  return {
    services,
    library,
    songs,
    analyses,
    imports: startImports({ services, library, songs, analyses, performance, backups }),
    backups,
    exporter: createExporter({ services, library, songs, analyses }),
    jokes,
    renders,
    videoChoices: createVideoChoiceEdits(services, library),
    shows: {
      ...shows,
      remove: (show: Show) => removeShow(files, library, { renders, analyses }, show),
    },
    porch: createPorchEdits(library),
    playlist: createPlaylistEdits(library),
    settings: createSettingsEdits(library),
    performance,
    party: createParty({ services, library, songs, shows, analyses, freeMinutes }),
    unlock,
    cache: createCache(files, analyses.betweenJobs),
  };
}
