import { ReadyShow } from '../../components/show/ReadyShow';
import type { ScreenProps } from '../routes';
import { LyricsViews } from './LyricsViews';

export function LyricsScreen({ route }: ScreenProps<'Lyrics'>) {
  return (
    <ReadyShow whole showId={route.params.showId} title="Lyrics">
      {(scored) => <LyricsViews scored={scored} />}
    </ReadyShow>
  );
}
