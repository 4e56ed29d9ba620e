import { useNavigation } from '@react-navigation/native';

import { FacesField } from './FacesField';
import { EDITOR_HELP } from './help';
import { NameField } from './NameField';
import type { Analysis } from '../../analysis/types';
import { useApp } from '../../components/app/useApp';
import { CastFields } from '../../components/cast/CastFields';
import { FreeTimeLeft } from '../../components/playback/FreeTimeLeft';
import { useShowPlayback } from '../../components/playback/useShowPlayback';
import { ShowStage } from '../../components/stage/ShowStage';
import { useScore } from '../../components/stage/useScore';
import { Transport } from '../../components/timeline/Transport';
import { useCues } from '../../components/timeline/useCues';
import { editShow } from '../../show/editShow';
import type { Show } from '../../show/show';
import { ActionButton } from '../../ui/ActionButton';
import { ButtonRow } from '../../ui/ButtonRow';
import { Field } from '../../ui/Field';
import { Note } from '../../ui/Note';
import { Screen } from '../../ui/Screen';
import type { Navigation } from '../routes';

export function ShowEditor({ show, analysis }: { show: Show; analysis: Analysis }) {
  const { library } = useApp();
  const { navigate } = useNavigation<Navigation>();
  const playback = useShowPlayback(show);
  const score = useScore(show, analysis);
  const cues = useCues(show, analysis);
  const showId = show.id;
  const editFace = (pumpkin: number) => navigate('FaceEditor', { showId, pumpkin });

  const stage = (
    <>
      <ShowStage show={show} score={score} clock={playback.clock} onPressFace={editFace} />
      <Transport playback={playback} analysis={analysis} cues={cues} />
    </>
  );
  const footer = (
    <ButtonRow>
      <ActionButton
        label="Render"
        help={EDITOR_HELP.render}
        onPress={() => navigate('Render', { showId })}
      />
      <ActionButton
        label="Projector"
        help={EDITOR_HELP.projector}
        onPress={() => navigate('Projector', { showId })}
      />
    </ButtonRow>
  );

  return (
    <Screen
      title={show.name}
      actions={<FreeTimeLeft compact meterKey={showId} />}
      stage={stage}
      footer={footer}
    >
      {analysis.phrases.length === 0 && (
        <Note icon="microphone-off">No singing found. The pumpkins sway to the music instead.</Note>
      )}
      <CastFields cast={show} onChange={(changes) => editShow(library, showId, changes)} />
      <Field
        help={EDITOR_HELP.lyrics}
        trailing={
          <ActionButton label="Lyrics" icon="text" onPress={() => navigate('Lyrics', { showId })} />
        }
      />
      <FacesField show={show} onPressFace={editFace} />
      <NameField show={show} />
    </Screen>
  );
}
