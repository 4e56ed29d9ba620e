import { CarvingFields } from './CarvingFields';
import { PlacingFields } from './PlacingFields';
import { PorchPumpkinFields } from './PorchPumpkinFields';
import { RehearsalStage } from './RehearsalStage';
import { useApp } from '../../components/app/useApp';
import { useRecord } from '../../components/app/useStored';
import { usePorchPumpkins } from '../../components/stage/useStaging';
import type { Pumpkin } from '../../show/pumpkin';
import { stagingOf } from '../../stage/staging';
import { Screen } from '../../ui/Screen';
import type { ScreenProps } from '../routes';

/** Edits the pumpkin that is on stage: the porch's if there is a porch, or else the show's own. */
export function FaceEditorScreen({ navigation, route }: ScreenProps<'FaceEditor'>) {
  const { showId, pumpkin: number } = route.params;
  const { library, shows } = useApp();
  const show = useRecord(library.shows, showId);
  const porch = usePorchPumpkins();
  const pumpkin = show?.pumpkins[number - 1];
  if (!show || !pumpkin) return null;

  const edit = (changes: Partial<Pumpkin>) => shows.changePumpkin(show, number, changes);

  const stage = (
    <RehearsalStage
      staging={stagingOf(show, porch)}
      singer={number}
      onPressFace={(other) => navigation.setParams({ pumpkin: other })}
    />
  );
  return (
    <Screen title={`Carve pumpkin ${number}`} stage={stage}>
      {porch ? (
        <PorchPumpkinFields key={number} pumpkins={porch} number={number} />
      ) : (
        <>
          <CarvingFields face={pumpkin.face} onChange={(face) => edit({ face })} />
          <PlacingFields placing={pumpkin} onChange={edit} />
        </>
      )}
    </Screen>
  );
}
