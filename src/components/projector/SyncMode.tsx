import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { PROJECTOR_HELP } from './help';
import { Toolbar } from './Toolbar';
import { useHelp } from './useHelp';
import type { Staging } from '../../stage/staging';
import { useNotice } from '../../ui/Notices';
import { useApp } from '../app/useApp';
import { ClickStage } from '../playback/ClickStage';
import { useOffset } from '../playback/useOffset';
import { usePlayback } from '../playback/usePlayback';

/** 20 ms is about the least change that people can tell, and a wireless speaker can lag by 2,000. */
const VERDICTS = [
  { icon: 'chevron-double-left', label: 'Way early', waitMs: 200 },
  { icon: 'chevron-left', label: 'Too early', waitMs: 20 },
  { icon: 'chevron-right', label: 'Too late', waitMs: -20 },
  { icon: 'chevron-double-right', label: 'Way late', waitMs: -200 },
];

/** The aligned faces mouth a click. Whatever was playing waits, and carries on afterward. */
export function SyncMode({ staging, onClose }: { staging: Staging; onClose: () => void }) {
  const { performance } = useApp();
  const { clock, playing, play, pause } = usePlayback(performance.clickPlayer);
  const { offsetMs, setOffset } = useOffset();
  const help = useHelp(PROJECTOR_HELP.sync);
  const notice = useNotice();
  const [wasPlaying] = useState(() => performance.status() !== 'paused');

  useEffect(() => {
    performance.pause();
    play();
  }, [performance, play]);

  function close() {
    pause();
    if (wasPlaying) performance.play();
    onClose();
  }

  // Android's Back leaves Sync, and not the projector.
  usePreventRemove(true, close);

  const actions = [
    playing
      ? { icon: 'stop', label: 'Stop', spoken: 'Stop the click', onPress: pause }
      : { icon: 'play', label: 'Click', spoken: 'Play the click', onPress: play },
    ...VERDICTS.map(({ waitMs, ...verdict }) => ({
      ...verdict,
      repeats: true,
      onPress: () => setOffset(offsetMs + waitMs),
    })),
    help.action,
    { icon: 'check', label: 'Done', main: true, onPress: close },
  ];
  const prompt = help.text ?? 'Do the mouths open right on the click?';

  return (
    <>
      <ClickStage fill clock={clock} faces={staging.faces} layout={staging.layout} />
      <Toolbar
        layout={staging.layout}
        actions={actions}
        lines={[notice, prompt, `Offset: ${offsetMs} ms`]}
      />
    </>
  );
}
