import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { Stage, StageInFront } from './Stage';
import { idlePoseAt } from '../../choreography/plainPoseAt';
import { CHARACTERS, DEFAULT_PUMPKINS } from '../../show/characters';
import { DEFAULT_SETTINGS } from '../../show/settings';
import { lineUp } from '../../stage/layout';

const letFramesPass = () => act(() => jest.advanceTimersByTimeAsync(200));

async function showStage({ inFront = true } = {}) {
  const onRender = jest.fn();
  const posesAt = jest.fn((nowMs) => idlePoseAt(1, DEFAULT_SETTINGS, nowMs));
  const stage = (
    <Profiler id="stage" onRender={onRender}>
      <Stage faces={[CHARACTERS.Jack]} layout={lineUp(DEFAULT_PUMPKINS, 1)} posesAt={posesAt} />
    </Profiler>
  );
  render(<StageInFront value={inFront}>{stage}</StageInFront>);
  const nativeEvent = { layout: { width: 320, height: 180 } };
  fireEvent(screen.getByTestId('stage'), 'layout', { nativeEvent });
  await letFramesPass();
  return { onRender, posesAt };
}

beforeEach(() => jest.useFakeTimers());

test('a stage draws frame after frame', async () => {
  const { posesAt } = await showStage();

  expect(posesAt.mock.calls.length).toBeGreaterThan(5);
});

test('React renders nothing for a frame', async () => {
  const { onRender } = await showStage();
  onRender.mockClear();

  await letFramesPass();

  expect(onRender).not.toHaveBeenCalled();
});

test('a stage behind another screen draws nothing', async () => {
  const { posesAt } = await showStage({ inFront: false });

  expect(posesAt).not.toHaveBeenCalled();
});
