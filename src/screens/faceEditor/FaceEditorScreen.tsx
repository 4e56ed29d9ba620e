import { CarvingFields } from './CarvingFields';
import { PlacingFields } from './PlacingFields';
import { PorchPumpkinFields } from './PorchPumpkinFields';
import { VowelLoopStage } from './VowelLoopStage';
import { useApp } from '../../components/app/useApp';
import { useRecord } from '../../components/app/useStored';
import { usePorchFor, usePorchPumpkins, useStaging } from '../../components/stage/useStaging';
import type { Pumpkin } from '../../show/pumpkin';
import type { Show } from '../../show/show';
import { Note } from '../../ui/Note';
import { Screen } from '../../ui/Screen';
import type { ScreenProps } from '../routes';

export function FaceEditorScreen({ navigation, route }: ScreenProps<'FaceEditor'>) {
  const { showId, pumpkin } = route.params;
  const show = useRecord(useApp().library.shows, showId);
  const choose = (other: number) => navigation.setParams({ pumpkin: other });
  return show && <FaceEditor show={show} number={pumpkin} onPressFace={choose} />;
}

interface Props {
  show: Show;
  number: number;
  onPressFace: (pumpkin: number) => void;
}

/** Edits the pumpkin that is on stage: the porch's, or the show's own. */
function FaceEditor({ show, number, onPressFace }: Props) {
  const { shows } = useApp();
  const hasPorch = usePorchPumpkins() !== null;
  const porch = usePorchFor(show);
  const staging = useStaging(show);
  const pumpkin = show.pumpkins[number - 1];
  if (!pumpkin) return null;

  const edit = (changes: Partial<Pumpkin>) => shows.changePumpkin(show, number, changes);

  return (
    <Screen
      title={`Carve pumpkin ${number}`}
      stage={<VowelLoopStage staging={staging} singer={number} onPressFace={onPressFace} />}
    >
      {porch ? (
        <PorchPumpkinFields key={number} pumpkins={porch} number={number} />
      ) : (
        <>
          {hasPorch && (
            <Note icon="movie-open-outline">
              This face is only for videos. To carve your porch, go back and turn off “Own faces for
              videos”, under More.
            </Note>
          )}
          <CarvingFields face={pumpkin.face} onChange={(face) => edit({ face })} />
          <PlacingFields placing={pumpkin} onChange={edit} />
        </>
      )}
    </Screen>
  );
}
