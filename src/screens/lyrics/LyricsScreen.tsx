import { ReadyShow } from '../../components/show/ReadyShow';
import type { ScreenProps } from '../routes';
import { Director } from './Director';

export function LyricsScreen({ route }: ScreenProps<'Lyrics'>) {
  return (
    <ReadyShow whole showId={route.params.showId} title="Lyrics">
      {(scored) => <Director {...scored} />}
    </ReadyShow>
  );
}
