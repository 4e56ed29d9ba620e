import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { FacesField } from './FacesField';
import { EDITOR_HELP } from './help';
import { Preview } from './Preview';
import { useApp } from '../../components/app/useApp';
import { CastFields, MoreCastFields } from '../../components/cast/CastFields';
import { FreeTimeLeft } from '../../components/playback/FreeTimeLeft';
import { ReadyShow } from '../../components/show/ReadyShow';
import { RenamePrompt } from '../../components/show/RenamePrompt';
import { formatTime } from '../../lib/formatTime';
import { excerptOf } from '../../playback/excerpt';
import type { StagedShow } from '../../playback/showOnStage';
import type { Cast } from '../../show/newShow';
import { ActionButton } from '../../ui/ActionButton';
import { ActionRow } from '../../ui/ActionRow';
import { ButtonRow } from '../../ui/ButtonRow';
import { More } from '../../ui/More';
import { Note } from '../../ui/Note';
import { Screen } from '../../ui/Screen';
import type { Navigation, ScreenProps } from '../routes';
import { TRIM_HELP } from '../trim/help';

export function ShowEditorScreen({ route }: ScreenProps<'ShowEditor'>) {
  return (
    <ReadyShow showId={route.params.showId} title="Show">
      {(staged) => <ShowEditor staged={staged} />}
    </ReadyShow>
  );
}

function ShowEditor({ staged }: { staged: StagedShow }) {
  const { show, analysis } = staged;
  const { performance, shows } = useApp();
  const { navigate } = useNavigation<Navigation>();
  const range = excerptOf(analysis.durationMs, show.range);
  const [renaming, setRenaming] = useState(false);
  const showId = show.id;
  const changeCast = (changes: Partial<Cast>) => shows.changeCast(show, changes);
  const editFace = (pumpkin: number) => navigate('FaceEditor', { showId, pumpkin });

  function project() {
    performance.seek(0);
    navigate('Projector', { showId });
  }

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
      stage={<Preview staged={staged} onPressFace={editFace} />}
      footer={footer}
    >
      {analysis.phrases.length === 0 && (
        <Note icon="microphone-off">No singing found. The pumpkins sway to the music instead.</Note>
      )}
      {/* With no gaps, Faces peeks into a small phone's view and shows that there is more. */}
      <View>
        <CastFields cast={show} onChange={changeCast} />
        <ActionRow help={EDITOR_HELP.lyrics} onPress={() => navigate('Lyrics', { showId })} />
        <FacesField show={show} onPressFace={editFace} />
      </View>
      <More help={EDITOR_HELP.more} detail="Energy, karaoke, name…">
        <MoreCastFields cast={show} onChange={changeCast} />
        <ActionRow
          help={TRIM_HELP.trim}
          detail={
            show.range ? `${formatTime(range.startMs)} to ${formatTime(range.endMs)}` : 'Whole song'
          }
          onPress={() => navigate('Trim', { showId })}
        />
        <ActionRow help={EDITOR_HELP.singThis} onPress={() => navigate('Karaoke', { showId })} />
        <ActionRow
          help={EDITOR_HELP.rename}
          icon="pencil-outline"
          onPress={() => setRenaming(true)}
        />
      </More>
      {renaming && <RenamePrompt show={show} onDismiss={() => setRenaming(false)} />}
    </Screen>
  );
}
