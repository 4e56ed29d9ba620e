import { ReadyShow } from '../../components/show/ReadyShow';
import type { ScreenProps } from '../routes';
import { ShowEditor } from './ShowEditor';

export function ShowEditorScreen({ route }: ScreenProps<'ShowEditor'>) {
  return (
    <ReadyShow showId={route.params.showId} title="Show">
      {(scored) => <ShowEditor {...scored} />}
    </ReadyShow>
  );
}
