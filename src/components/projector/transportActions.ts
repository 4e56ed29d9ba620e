import type { ProjectorAction } from './ToolButton';
import type { Playback } from '../playback/usePlayback';

export function playOrPause({ playing, play, pause }: Playback): ProjectorAction {
  return playing
    ? { icon: 'pause', label: 'Pause', main: true, onPress: pause }
    : { icon: 'play', label: 'Play', main: true, onPress: play };
}

export function restartAction(onPress: () => void): ProjectorAction {
  return { icon: 'replay', label: 'Restart', onPress };
}
