import { render } from '@testing-library/react-native';
import { Profiler } from 'react';
import { makeMutable } from 'react-native-reanimated';

import { ShowStage } from './ShowStage';
import { appWithShow } from '../../../test/support/appWithShow';
import { stoppedAt } from '../../playback/clock';
import { AppContext } from '../app/useApp';

test('a stage is on screen before its score is planned', async () => {
  const app = await appWithShow();
  const { openShow, onStage } = app.performance;
  openShow(app.showId);
  await onStage.whenRead();
  const getScore = jest.fn(onStage.get().getScore);
  const hadScore = [];

  render(
    <AppContext value={app}>
      <Profiler id="stage" onRender={() => hadScore.push(getScore.mock.calls.length > 0)}>
        <ShowStage show={app.show} getScore={getScore} clock={makeMutable(stoppedAt(0))} />
      </Profiler>
    </AppContext>,
  );

  expect(hadScore).toEqual([false, true]);
});
