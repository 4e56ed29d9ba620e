import { screen } from '@testing-library/react-native';

import { listenFor } from './listenFor';
import { Stage } from '../../src/components/stage/Stage';
import { clockNow } from '../../src/playback/clock';

/** The `faces`, `layout` and `posesAt` of the stage on the screen in front. */
export function stageScene() {
  let element = screen.getAllByTestId('stage').at(-1);
  while (element.type !== Stage) element = element.parent;
  return element.props;
}

/** The poses that the stage in front is drawing now. */
export function stagePoses() {
  return stageScene().posesAt(clockNow());
}

/** The poses after this much sound. The wall clock stands still, however slowly the test runs. */
export async function posesAfter(services, ms) {
  const nowMs = Date.now();
  const wallClock = jest.spyOn(Date, 'now').mockReturnValue(nowMs);
  try {
    await listenFor(services, ms);
    return stagePoses();
  } finally {
    wallClock.mockRestore();
  }
}
