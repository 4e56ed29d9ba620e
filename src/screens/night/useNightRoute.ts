import type { NavigationState } from '@react-navigation/native';

import { useApp } from '../../components/app/useApp';

const AT_THE_NIGHT = { routes: [{ name: 'Library' }, { name: 'Playlist' }, { name: 'Night' }] };

/**
 * The navigation container's props that tie the night to its route. The screen itself can't,
 * since Android may unmount the whole app and mount it again while the night plays on.
 */
export function useNightRoute() {
  const { night } = useApp().performance;
  const isOn = () => (night()?.state().phase ?? 'over') !== 'over';

  function onStateChange(state: NavigationState | undefined) {
    if (!state || !isOn()) return;
    const names = state.routes.map(({ name }) => name);
    if (!names.includes('Night')) night()?.exit();
    else if (names.at(-1) !== 'Night') night()?.pause();
  }

  return { initialState: isOn() ? AT_THE_NIGHT : undefined, onStateChange };
}
