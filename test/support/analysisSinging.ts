import { PHONE_RATE_HZ, PHONES } from '../../src/analysis/phones';
import { wordsOf } from '../../src/lyrics/lines';
import { loadPronouncer } from '../../src/lyrics/pronouncing/pronounceLyrics';
import { nodeAssets } from '../../tools/node/assets';
import { madeUpAnalysis } from '../../tools/node/madeUpAnalysis';

const UNLIKELY = 160;

/** An analysis in which these lines are sung clearly, from 1 to 3 s, 4 to 6 s and so on. '' is a rest. */
export async function analysisSinging(lines) {
  const analysis = madeUpAnalysis(3000 * lines.length + 1000);
  const pronounce = await loadPronouncer(nodeAssets, [{ text: lines.join(' ') }]);
  const frameAt = (ms) => Math.round((ms * PHONE_RATE_HZ) / 1000);
  const sung = Array(frameAt(analysis.durationMs)).fill('sil');
  analysis.phrases.forEach(({ startMs, endMs }, line) => {
    pronounce(lines[line])
      .flatMap(wordsOf)
      .forEach((phone, index, { length }) => {
        sung.fill(phone, frameAt(startMs + ((endMs - startMs) * index) / length), frameAt(endMs));
      });
  });
  const rows = sung.flatMap((phone) => [
    ...PHONES.map((other) => (other === phone ? 0 : UNLIKELY)),
    phone === 'sil' ? 0 : 255,
  ]);
  const phrases = analysis.phrases.filter((_, line) => lines[line] !== '');
  return { ...analysis, phrases, phones: Uint8Array.from(rows) };
}
