import { createShowOnStage } from './showOnStage';
import { analysisSinging } from '../../test/support/analysisSinging';
import { appWithShow } from '../../test/support/appWithShow';
import { VISEMES } from '../analysis/types';
import { emptyDirection } from '../show/direction';

const MOVE = { tMs: 1000, text: 'Move', pronunciations: ['m uw v'], singers: [] };

async function putOn() {
  const { library, shows, showId } = await appWithShow();
  const direct = (line) =>
    shows.direct({
      ...emptyDirection(showId),
      lyrics: { sourceName: 'song.lrc', lines: [line], shiftMs: 0 },
    });
  direct(MOVE);
  const onStage = createShowOnStage(library, { analysisOf: () => analysisSinging(['Move']) });
  onStage.open(showId);
  await onStage.whenRead();

  const closesLips = () => onStage.get().getScore().visemes.includes(VISEMES.indexOf('mbp'));
  const closedLipsAtOnce = closesLips();
  await new Promise(onStage.subscribe);
  return { direct, closesLips, closedLipsAtOnce };
}

test('a show is on stage before its lines have been heard', async () => {
  expect((await putOn()).closedLipsAtOnce).toBe(false);
});

test('its words then shape the mouth', async () => {
  expect((await putOn()).closesLips()).toBe(true);
});

test('they keep shaping it through a change of singers', async () => {
  const { direct, closesLips } = await putOn();

  direct({ ...MOVE, singers: [1] });

  expect(closesLips()).toBe(true);
});
