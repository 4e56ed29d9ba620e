import { useNavigation } from '@react-navigation/native';

import { FacesField } from './FacesField';
import { EDITOR_HELP } from './help';
import { NameField } from './NameField';
import { useApp } from '../../components/app/useApp';
import { CastFields } from '../../components/cast/CastFields';
import { FreeTimeLeft } from '../../components/playback/FreeTimeLeft';
import { usePlayback } from '../../components/playback/usePlayback';
import { useShowRange } from '../../components/playback/useShowRange';
import { ShowStage } from '../../components/stage/ShowStage';
import { Transport } from '../../components/timeline/Transport';
import { formatTime } from '../../lib/formatTime';
import type { ScoredShow } from '../../playback/showOnStage';
import { ActionButton } from '../../ui/ActionButton';
import { ActionRow } from '../../ui/ActionRow';
import { ButtonRow } from '../../ui/ButtonRow';
import { Field } from '../../ui/Field';
import { Note } from '../../ui/Note';
import { Screen } from '../../ui/Screen';
import type { Navigation } from '../routes';
import { TRIM_HELP } from '../trim/help';

export function ShowEditor({ show, analysis, cues, score }: ScoredShow) {
  const { performance, shows } = useApp();
  const { navigate } = useNavigation<Navigation>();
  const playback = usePlayback(performance);
  const range = useShowRange({ show, analysis });
  const showId = show.id;
  const editFace = (pumpkin: number) => navigate('FaceEditor', { showId, pumpkin });

  function project() {
    performance.seek(0);
    navigate('Projector', { showId });
  }

  const stage = (
    <>
      <ShowStage show={show} score={score} clock={playback.clock} onPressFace={editFace} />
      <Transport
        main
        playback={playback}
        analysis={analysis}
        cues={cues}
        range={show.range ? range : undefined}
      />
    </>
  );
  const footer = (
    <ButtonRow>
      <ActionButton
        label="Render"
        help={EDITOR_HELP.render}
        onPress={() => navigate('Render', { showId })}
      />
      <ActionButton label="Projector" help={EDITOR_HELP.projector} onPress={project} />
    </ButtonRow>
  );

  return (
    <Screen
      title={show.name}
      actions={<FreeTimeLeft minuteId={showId} />}
      stage={stage}
      footer={footer}
    >
      {analysis.phrases.length === 0 && (
        <Note icon="microphone-off">No singing found. The pumpkins sway to the music instead.</Note>
      )}
      <CastFields cast={show} onChange={(changes) => shows.changeCast(show, changes)} />
      <Field
        help={EDITOR_HELP.lyrics}
        trailing={
          <ActionButton label="Lyrics" icon="text" onPress={() => navigate('Lyrics', { showId })} />
        }
      />
      <Field
        help={EDITOR_HELP.karaoke}
        trailing={
          <ActionButton
            label="Sing this"
            icon="microphone"
            onPress={() => navigate('Karaoke', { showId })}
          />
        }
      />
      <FacesField show={show} onPressFace={editFace} />
      <ActionRow
        help={TRIM_HELP.trim}
        detail={
          show.range ? `${formatTime(range.startMs)} to ${formatTime(range.endMs)}` : 'Whole song'
        }
        onPress={() => navigate('Trim', { showId })}
      />
      <NameField show={show} />
    </Screen>
  );
}
