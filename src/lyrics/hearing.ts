import memoizeOne from 'memoize-one';

import { hearLine, isHeard } from './hearLine';
import { sungLines } from './lines';
import { runInSlices, type Work } from './timing/work';
import type { PhoneTrack } from '../analysis/phones';
import type { Watch } from '../lib/watch';
import type { Lyrics } from '../show/direction';

/** Its function says whether lyrics have been heard. If not, it hears them and calls `onHeard`. */
export function createHearing(onHeard: () => void) {
  let latest: AbortController | undefined;

  const start = memoizeOne((lyrics: Lyrics, track: PhoneTrack) => {
    latest?.abort();
    const hearing = {
      isDone: sungLines(lyrics).every(({ lead, endMs }) => !lead || isHeard(lead, endMs, track)),
    };
    if (hearing.isDone) return hearing;

    latest = new AbortController();
    hearLyrics(lyrics, track, { signal: latest.signal }).then(
      () => {
        hearing.isDone = true;
        onHeard();
      },
      () => {}, // Other lyrics have taken their place.
    );
    return hearing;
  });

  return (lyrics: Lyrics, track: PhoneTrack) => start(lyrics, track).isDone;
}

/** Hearing a whole song's lines at once would hold up taps, so this takes rests. */
export function hearLyrics(lyrics: Lyrics, track: PhoneTrack, watch: Watch): Promise<void> {
  return runInSlices(hearEachLine(lyrics, track), watch);
}

function* hearEachLine(lyrics: Lyrics, track: PhoneTrack): Work<void> {
  const lines = sungLines(lyrics);
  for (const [index, { lead, endMs }] of lines.entries()) {
    if (lead) hearLine(lead, endMs, track);
    yield index / lines.length;
  }
}
