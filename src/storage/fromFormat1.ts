import type { Store } from 'tinybase';
import { z } from 'zod';

import { trackPath } from './paths';
import { migratePorch } from './porchFromFormat1';
import { readRecord, writeRecord } from './table';
import { decodeAnalysis } from '../analysis/trackFile';
import type { Span } from '../lib/spans';
import type { Files } from '../services/files';
import { SHORTEST_PAUSE_SECONDS } from '../show/playlist';
import { DEFAULT_SETTINGS } from '../show/settings';

/** In format 1, an edit this near to a phrase's start was that phrase's own. Any other split it. */
const NEAR_START_MS = 100;

/** How far an edit reaches if its song's phrases can no longer be read. */
const USUAL_PHRASE_MS = 3000;

const editAtStart = z.looseObject({ startMs: z.number() });
type EditAtStart = z.infer<typeof editAtStart>;

/** Changes the store in memory, so it is saved whole or not at all. It skips unreadable records. */
export async function migrateFromFormat1(store: Store, files: Files): Promise<void> {
  async function rewrite<Old>(
    table: string,
    schema: z.ZodType<Old>,
    change: (old: Old) => unknown,
  ) {
    for (const id of store.getRowIds(table)) {
      const old = readRecord(store, table, id, schema);
      if (old) writeRecord(store, table, id, await change(old));
    }
  }

  async function phrasesOf(showId: string): Promise<Span[] | undefined> {
    const show = readRecord(store, 'shows', showId, z.object({ songId: z.string() }));
    try {
      return show && decodeAnalysis(await files.read(trackPath(show.songId))).phrases;
    } catch {
      return undefined;
    }
  }

  movePlaylistOutOfPorch(store);
  migratePorch(store);
  await rewrite('settings', z.looseObject({ offsetMs: z.number() }), (settings) => ({
    ...settings,
    recordingDelayMs: DEFAULT_SETTINGS.recordingDelayMs + Math.max(0, settings.offsetMs),
  }));
  const edited = z.looseObject({ id: z.string(), phraseEdits: z.array(editAtStart).nonempty() });
  await rewrite('directions', edited, async (direction) => ({
    ...direction,
    phraseEdits: asSpans(direction.phraseEdits, await phrasesOf(direction.id)),
  }));
  await rewrite('songs', z.looseObject({ analysisState: z.literal('analyzing') }), (song) => ({
    ...song,
    analysisState: 'pending',
  }));
  await rewrite('renders', z.looseObject({ shape: z.string() }), ({ shape, ...render }) => ({
    ...render,
    aspect: shape,
  }));
  await files.remove('cache/decoded').catch(console.warn);
}

function movePlaylistOutOfPorch(store: Store) {
  const withPlaylist = z.object({ playlist: z.looseObject({ pauseSeconds: z.number() }) });
  const playlist = readRecord(store, 'porch', 'porch', withPlaylist)?.playlist;
  if (!playlist) return;
  const pauseSeconds = Math.max(SHORTEST_PAUSE_SECONDS, playlist.pauseSeconds);
  writeRecord(store, 'playlist', 'playlist', { ...playlist, pauseSeconds });
}

/** An edit lasted until the next one, or the end of its phrase. */
function asSpans(edits: EditAtStart[], phrases: Span[] | undefined) {
  return edits.flatMap((edit, index) => {
    const { startMs } = edit;
    const phrase = phrases
      ? phrases.find((each) => each.startMs - NEAR_START_MS < startMs && startMs < each.endMs)
      : { endMs: startMs + USUAL_PHRASE_MS };
    if (!phrase) return [];
    return { ...edit, endMs: Math.min(phrase.endMs, edits[index + 1]?.startMs ?? Infinity) };
  });
}
