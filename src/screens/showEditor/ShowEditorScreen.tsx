import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { FacesField } from './FacesField';
import { EDITOR_HELP } from './help';
import { Preview } from './Preview';
import { useApp } from '../../components/app/useApp';
import { useRecord } from '../../components/app/useStored';
import { CastFields, MoreCastFields } from '../../components/cast/CastFields';
import { FreeTimeLeft } from '../../components/playback/FreeTimeLeft';
import { CannotOpenShow } from '../../components/show/CannotOpenShow';
import { RenamePrompt } from '../../components/show/RenamePrompt';
import { useOpenShow, useStagedShow } from '../../components/show/useStagedShow';
import { formatTime } from '../../lib/formatTime';
import { excerptOf } from '../../playback/excerpt';
import type { Cast } from '../../show/newShow';
import type { Show } from '../../show/show';
import { ActionButton } from '../../ui/ActionButton';
import { ActionRow } from '../../ui/ActionRow';
import { ButtonRow } from '../../ui/ButtonRow';
import { More } from '../../ui/More';
import { Note } from '../../ui/Note';
import { Screen } from '../../ui/Screen';
import type { Navigation, ScreenProps } from '../routes';
import { TRIM_HELP } from '../trim/help';

/** It appears at once, from the show's record, while the song's analysis is read. */
export function ShowEditorScreen({ route }: ScreenProps<'ShowEditor'>) {
  const { showId } = route.params;
  useOpenShow(showId, 'trimmed');
  const show = useRecord(useApp().library.shows, showId);
  const hasFailed = useStagedShow(showId, (staged) => staged === 'failed');

  if (!show) return null;
  return hasFailed ? <CannotOpenShow title={show.name} /> : <ShowEditor show={show} />;
}

function ShowEditor({ show }: { show: Show }) {
  const { library, performance, shows } = useApp();
  const { navigate } = useNavigation<Navigation>();
  const range = excerptOf(useRecord(library.songs, show.songId)?.durationMs ?? 0, show.range);
  const isUnsung = useStagedShow(
    show.id,
    (staged) => typeof staged === 'object' && staged.analysis.phrases.length === 0,
  );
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
      stage={<Preview show={show} onPressFace={editFace} />}
      footer={footer}
    >
      {isUnsung && (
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
