import type { ScreenProps } from '../routes';
import { ReadyShow } from '../common/ReadyShow';
import { Director } from './Director';

export function LyricsScreen({ route }: ScreenProps<'Lyrics'>) {
  return (
    <ReadyShow showId={route.params.showId} title="Lyrics">
      {(show, analysis) => <Director show={show} analysis={analysis} />}
    </ReadyShow>
  );
}
