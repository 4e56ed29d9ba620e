import type { ProjectorAction } from './ToolButton';
import type { Playback } from '../playback/usePlayback';

export function transportActions({ playing, play, pause, seek }: Playback): ProjectorAction[] {
  function restart() {
    seek(0);
    play();
  }

  return [
    playing
      ? { icon: 'pause', label: 'Pause', main: true, onPress: pause }
      : { icon: 'play', label: 'Play', main: true, onPress: play },
    { icon: 'replay', label: 'Restart', onPress: restart },
  ];
}
