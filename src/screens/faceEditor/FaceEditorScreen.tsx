import { CarvingFields } from './CarvingFields';
import { PlacingFields } from './PlacingFields';
import { RehearsalStage } from './RehearsalStage';
import { useApp } from '../../components/app/useApp';
import { useRecord } from '../../components/app/useStored';
import type { Pumpkin } from '../../show/pumpkin';
import { Screen } from '../../ui/Screen';
import type { ScreenProps } from '../routes';

export function FaceEditorScreen({ navigation, route }: ScreenProps<'FaceEditor'>) {
  const { showId, pumpkin: number } = route.params;
  const { library, shows } = useApp();
  const show = useRecord(library.shows, showId);
  const pumpkin = show?.pumpkins[number - 1];
  if (!show || !pumpkin) return null;

  const edit = (changes: Partial<Pumpkin>) => shows.changePumpkin(show, number, changes);

  const stage = (
    <RehearsalStage
      show={show}
      singer={number}
      onPressFace={(other) => navigation.setParams({ pumpkin: other })}
    />
  );
  return (
    <Screen title={`Carve pumpkin ${number}`} stage={stage}>
      <CarvingFields face={pumpkin.face} onChange={(face) => edit({ face })} />
      <PlacingFields pumpkin={pumpkin} onChange={edit} />
    </Screen>
  );
}
