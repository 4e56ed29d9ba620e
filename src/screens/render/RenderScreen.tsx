import { ReadyShow } from '../../components/show/ReadyShow';
import type { ScreenProps } from '../routes';
import { RenderForm } from './RenderForm';

export function RenderScreen({ route }: ScreenProps<'Render'>) {
  return (
    <ReadyShow showId={route.params.showId} title="Render">
      {(scored) => <RenderForm {...scored} />}
    </ReadyShow>
  );
}
