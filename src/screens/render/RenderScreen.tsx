import { useEffect } from 'react';

import { useApp } from '../../components/app/useApp';
import { ReadyShow } from '../../components/show/ReadyShow';
import type { ScreenProps } from '../routes';
import { RenderForm } from './RenderForm';

export function RenderScreen({ route }: ScreenProps<'Render'>) {
  const { unlock } = useApp();
  // So that a buyer who has just paid isn't offered the free limits.
  useEffect(() => void unlock.check(), [unlock]);

  return (
    <ReadyShow whole showId={route.params.showId} title="Render">
      {(scored) => <RenderForm {...scored} />}
    </ReadyShow>
  );
}
