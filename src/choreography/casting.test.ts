import fc from 'fast-check';

import { castSong, singersDuring } from './casting';
import { overlapping } from '../lib/spans';
import { sungLines } from '../lyrics/lines';
import { readLrc } from '../lyrics/readLrc';
import { SHARE_MODES } from '../show/show';

/** Phrases run from 1 to 3 s, 4 to 6 s, and so on. */
function cast({
  shareMode = 'turns',
  pumpkinCount = 3,
  voices = [1, 1, 1, 1],
  lrc,
  shiftMs = 0,
  edits = [],
}) {
  const phrases = voices.map((voiceCount, index) => ({
    startMs: 1000 + index * 3000,
    endMs: 3000 + index * 3000,
    voiceCount,
  }));
  const direction = {
    id: 'show',
    lyrics: lrc ? { sourceName: 'song.lrc', lines: readLrc(lrc), shiftMs } : null,
    phraseEdits: edits.map((edit, index) => ({
      endMs: edits[index + 1]?.startMs ?? edit.startMs + 2000,
      singers: [],
      muted: false,
      ...edit,
    })),
  };
  return castSong({ phrases, shareMode, pumpkinCount, direction });
}

const singersOf = (show) => cast(show).map((cue) => cue.singers);

describe('sharing modes', () => {
  test('turns mode hands each phrase to the next pumpkin, and starts over after the last', () => {
    expect(singersOf({ shareMode: 'turns', voices: [1, 2, 1, 1] })).toEqual([[1], [2], [3], [1]]);
  });

  test('auto mode gives several voices to all pumpkins, at the cost of nobody’s turn', () => {
    expect(singersOf({ shareMode: 'auto', voices: [1, 2, 1] })).toEqual([[1], [1, 2, 3], [2]]);
  });

  test('together mode gives every phrase to all pumpkins', () => {
    expect(singersOf({ shareMode: 'together' })).toEqual(Array(4).fill([1, 2, 3]));
  });

  test('solo mode gives every phrase to pumpkin 1', () => {
    expect(singersOf({ shareMode: 'solo', voices: [1, 2, 1] })).toEqual([[1], [1], [1]]);
  });
});

describe('lyrics', () => {
  test('a line’s singers override the mode until the next line', () => {
    expect(singersOf({ shareMode: 'solo', lrc: '[00:04]v3: Mine\n[00:10]Anyone' })).toEqual([
      [1],
      [3],
      [3],
      [1],
    ]);
  });

  test('a line that starts inside a phrase takes over at its timestamp', () => {
    expect(cast({ voices: [1], lrc: '[00:02]v2: Mine' })).toEqual([
      { startMs: 1000, endMs: 2000, singers: [1] },
      { startMs: 2000, endMs: 3000, singers: [2] },
    ]);
  });

  test('no other pumpkin twitches before a line that is stamped a moment late', () => {
    expect(cast({ voices: [1], lrc: '[00:01.05]v2: Mine' })).toEqual([
      { startMs: 1050, endMs: 3000, singers: [2] },
    ]);
  });

  test('the last singer stops at a line that is stamped a moment early', () => {
    expect(cast({ voices: [1], lrc: '[00:02.85]v3: Mine' })).toEqual([
      { startMs: 1000, endMs: 2850, singers: [1] },
    ]);
  });

  test('a pumpkin who sings on both sides of a late stamp misses nothing', () => {
    expect(cast({ shareMode: 'together', voices: [1], lrc: '[00:01.05]v2: Mine' })).toEqual([
      { startMs: 1000, endMs: 1050, singers: [2] },
      { startMs: 1050, endMs: 3000, singers: [2] },
    ]);
  });

  test('shifted lyrics take over that much later', () => {
    expect(cast({ voices: [1], lrc: '[00:02]v2: Mine', shiftMs: 300 })[1].startMs).toBe(2300);
  });

  test('two singers stamped 2 ms apart both sing', () => {
    const lrc = '[00:01.000]v2: Light the candle\n[00:01.002]v3: Hold it steady';
    expect(singersOf({ voices: [1], lrc })).toEqual([[2, 3]]);
  });

  test('singers above the pumpkin count are ignored', () => {
    expect(singersOf({ voices: [1], lrc: '[00:00]v2,5: Ours' })).toEqual([[2]]);
  });

  test('a line whose singers are all off stage follows the mode', () => {
    expect(cast({ lrc: '[00:00]v5: Mine' })).toEqual(cast({ lrc: '[00:00]Mine' }));
  });

  test('a line’s singers outrank a phrase’s', () => {
    const edits = [{ startMs: 1000, singers: [3] }];
    expect(singersOf({ voices: [1], lrc: '[00:00]v2: Mine', edits })).toEqual([[2]]);
  });

  test('a muted phrase stays muted under a line that names singers', () => {
    const edits = [{ startMs: 1000, muted: true }];
    expect(singersOf({ voices: [1], lrc: '[00:00]v2: Mine', edits })).toEqual([[]]);
  });
});

describe('lines as turns', () => {
  test('a breath inside a line hands nothing over', () => {
    expect(singersOf({ lrc: '[00:01]One\n[00:07]Two' })).toEqual([[1], [1], [2], [2]]);
  });

  test('a line that starts without a breath goes to the next pumpkin', () => {
    expect(cast({ voices: [1], lrc: '[00:01]One\n[00:02]Two' })).toEqual([
      { startMs: 1000, endMs: 2000, singers: [1] },
      { startMs: 2000, endMs: 3000, singers: [2] },
    ]);
  });

  test('a line that is stamped a moment late is sung from its first sound', () => {
    expect(cast({ voices: [1, 1], lrc: '[00:01.1]One\n[00:04.1]Two' })).toEqual(
      cast({ voices: [1, 1] }),
    );
  });

  test('a line in which nobody sings takes no turn', () => {
    const lrc = '[00:01]One\n[00:03.2]Unsung\n[00:04]Two';
    expect(singersOf({ voices: [1, 1], lrc })).toEqual([[1], [2]]);
  });

  test('phrases under no words take turns of their own', () => {
    expect(singersOf({ lrc: '[00:04]One\n[00:06]' })).toEqual([[1], [2], [3], [1]]);
  });

  test('auto mode gives a line of mostly several voices to all pumpkins', () => {
    const show = { shareMode: 'auto', voices: [2, 1, 2], lrc: '[00:01]Chorus' };
    expect(singersOf(show)).toEqual(Array(3).fill([1, 2, 3]));
  });

  test('auto mode gives a line of mostly one voice to one pumpkin', () => {
    const show = { shareMode: 'auto', voices: [1, 2, 1], lrc: '[00:01]Verse' };
    expect(singersOf(show)).toEqual([[1], [1], [1]]);
  });
});

describe('phrase edits', () => {
  test('giving a phrase away leaves the other turns as they were', () => {
    expect(singersOf({ edits: [{ startMs: 4000, singers: [1, 3] }] })).toEqual([
      [1],
      [1, 3],
      [3],
      [1],
    ]);
  });

  test('a muted phrase takes no turn', () => {
    expect(singersOf({ edits: [{ startMs: 4000, muted: true }] })).toEqual([[1], [], [2], [3]]);
  });

  test('turns mode hands over at a split', () => {
    expect(singersOf({ voices: [1], edits: [{ startMs: 2000 }] })).toEqual([[1], [2]]);
  });
});

test('a line’s singers leave out a neighbor who spills a moment into it', () => {
  expect(singersDuring(cast({}), { startMs: 2900, endMs: 7100 })).toEqual([2]);
});

describe('however a song is directed', () => {
  const seconds = fc
    .uniqueArray(fc.nat(130), { minLength: 1 })
    .map((tenths) => tenths.sort((a, b) => a - b).map((tenth) => tenth / 10));
  const shows = fc.record({
    shareMode: fc.constantFrom(...SHARE_MODES),
    lrc: seconds.map((times) =>
      times
        .map((time, index) => `[00:${time}]v${(index % 3) + 1}:${index % 4 ? 'Boo' : ''}`)
        .join('\n'),
    ),
    edits: seconds.map((times) =>
      times.map((time, index) => ({ startMs: Math.round(time * 1000), muted: index % 3 === 0 })),
    ),
  });
  const forAnyShow = (check) => fc.assert(fc.property(shows, check), { seed: 31 });

  test('its cues are in order', () => {
    forAnyShow((show) => {
      const edges = cast(show).flatMap((cue) => [cue.startMs, cue.endMs]);
      expect(edges).toEqual([...edges].sort((a, b) => a - b));
    });
  });

  test('only a line’s singers sing from its timestamp until the next line', () => {
    forAnyShow((show) => {
      const cues = cast(show);
      for (const line of sungLines({ lines: readLrc(show.lrc), shiftMs: 0 })) {
        const singing = overlapping(cues, line).flatMap((cue) => cue.singers);
        expect(line.singers).toEqual(expect.arrayContaining(singing));
      }
    });
  });
});
